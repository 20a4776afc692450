import type { ReactElement } from 'react';
import { Screen } from '@/components/shared/Screen';

export function MoreScreen(): ReactElement {
  return <Screen tab title="More" />;
}
