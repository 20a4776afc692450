import type { ReactElement } from 'react';
import { Guide } from '@/components/help/Guide';
import { Screen } from '@/components/shared/Screen';

export function HelpScreen(): ReactElement {
  return (
    <Screen title="Measuring a group">
      <Guide />
    </Screen>
  );
}
