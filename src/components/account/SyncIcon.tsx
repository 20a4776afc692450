import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useSyncSummary } from '@/hooks/account/useSyncSummary';
import { SYNC_LOOKS } from './syncLooks';

export function SyncIcon(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  if (!summary) return null;
  return (
    <Touchable
      aria-label={`Sync: ${summary.text}`}
      onPress={() => navigation.navigate('Account')}
      style={styles.button}
    >
      <Icon {...SYNC_LOOKS[summary.state]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
