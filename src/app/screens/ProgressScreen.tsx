import type { ReactElement } from 'react';
import { Screen } from '@/components/shared/Screen';

export function ProgressScreen(): ReactElement {
  return <Screen tab title="Progress" />;
}
