import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { Screen } from '@/components/shared/Screen';
import { Txt } from '@/components/shared/Txt';
import type { SyncSummary } from '@/core/sync/summary';
import { useAction } from '@/hooks/useAction';
import { signOut } from '@/stores/accountActions';
import { useAccount } from '@/stores/accountStore';
import { syncNow } from '@/stores/syncSession';
import { useSync } from '@/stores/syncStore';
import { SYNC_LOOKS } from './syncLooks';
import { SyncProblems } from './SyncProblems';

export function SignedInView({ summary }: { summary: SyncSummary }): ReactElement {
  const owner = useAccount(({ open }) => open.owner);
  const lastSyncedAt = useSync((status) => status.lastSyncedAt);
  const leave = useAction('Could not sign out', signOut);
  return (
    <Screen ground="light" title="Account" footer={<Button label="Sync now" icon="sync" onPress={syncNow} />}>
      <ListCard
        title={summary.text}
        detail={
          lastSyncedAt
            ? `Last synced ${format(parseISO(lastSyncedAt), 'd MMM yyyy, HH:mm')}`
            : 'Not synced yet'
        }
        leading={<Icon {...SYNC_LOOKS[summary.state]} size={32} />}
      />
      <SyncProblems />
      <Card>
        <Txt look="strong">Signed in as {owner?.email}</Txt>
        <Txt look="secondary" tone="muted">
          {owner?.server}
        </Txt>
      </Card>
      <Button label="Sign out" look="secondary" icon="logout" busy={leave.busy} onPress={leave.run} />
      <Txt look="secondary" tone="muted" centred>
        Your records stay on this device after you sign out.
      </Txt>
    </Screen>
  );
}
