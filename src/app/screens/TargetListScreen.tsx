import type { ReactElement } from 'react';
import { TargetBrowser } from '@/components/targets/TargetBrowser';
import type { ScreenProps } from '@/types/navigation.types';

export function TargetListScreen({ route: { params } }: ScreenProps<'TargetList'>): ReactElement {
  return <TargetBrowser title={params.title} fixed={params.filter} compareWith={params.compareWith} />;
}
