import type { ReactElement } from 'react';
import { MoreLinks } from '@/components/account/MoreLinks';
import { Preferences } from '@/components/account/Preferences';
import { Screen } from '@/components/shared/Screen';

export function MoreScreen(): ReactElement {
  return (
    <Screen tab title="More">
      <MoreLinks />
      <Preferences />
    </Screen>
  );
}
