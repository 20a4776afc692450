import type { ReactElement } from 'react';
import { CompareBy } from '@/components/compare/CompareBy';
import type { ScreenProps } from '@/types/navigation.types';

export function CompareByScreen({ route }: ScreenProps<'CompareBy'>): ReactElement {
  return <CompareBy firstFilter={route.params.filter} />;
}
