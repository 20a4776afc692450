import type { ReactElement } from 'react';
import { Screen } from '@/components/shared/Screen';

export function AnalyzeScreen(): ReactElement {
  return <Screen tab title="Analyze" />;
}
