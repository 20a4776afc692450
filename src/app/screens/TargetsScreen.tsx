import type { ReactElement } from 'react';
import { TargetBrowser } from '@/components/targets/TargetBrowser';

export function TargetsScreen(): ReactElement {
  return <TargetBrowser tab title="Targets" />;
}
