import type { ReactElement } from 'react';
import { Screen } from '@/components/shared/Screen';

export function TargetsScreen(): ReactElement {
  return <Screen tab title="Targets" />;
}
