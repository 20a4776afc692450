import type { ReactElement } from 'react';
import { AccountCard } from '@/components/account/AccountCard';
import { DeleteDataButton } from '@/components/account/DeleteDataButton';
import { MoreLinks } from '@/components/account/MoreLinks';
import { Preferences } from '@/components/account/Preferences';
import { Screen } from '@/components/shared/Screen';

export function MoreScreen(): ReactElement {
  return (
    <Screen tab title="More">
      <AccountCard />
      <MoreLinks />
      <Preferences />
      <DeleteDataButton />
    </Screen>
  );
}
