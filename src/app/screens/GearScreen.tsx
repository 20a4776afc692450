import type { ReactElement } from 'react';
import { Screen } from '@/components/shared/Screen';

export function GearScreen(): ReactElement {
  return <Screen tab title="Gear" />;
}
