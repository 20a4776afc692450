import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { useSyncSummary } from '@/hooks/account/useSyncSummary';
import { useAccount } from '@/stores/accountStore';
import { SYNC_LOOKS } from './syncLooks';

export function AccountCard(): ReactElement {
  const navigation = useNavigation();
  const email = useAccount(({ open }) => open.owner?.email);
  const summary = useSyncSummary();
  const signedOut = email ? 'Signed out: changes are not backed up' : 'Sign in to back up and sync';
  return (
    <ListCard
      title="Account"
      detail={email}
      accent={summary?.text ?? signedOut}
      leading={
        summary ? <Icon {...SYNC_LOOKS[summary.state]} /> : <Icon name="account-circle" tone="accent" />
      }
      trailing={<Icon name="chevron-right" tone="muted" />}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
