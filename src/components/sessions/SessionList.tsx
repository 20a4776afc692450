import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListCard } from '@/components/shared/ListCard';
import { listContent } from '@/components/shared/Screen';
import { plural, sessionName } from '@/core/records/names';
import { conditionsText } from '@/core/sessions/conditions';
import { useRecords } from '@/hooks/useRecords';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useUnits } from '@/hooks/useUnits';
import { targetsPerSession } from '@/services/storage/inventory/linkedTargets';

export function SessionList(): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const sessions = useRecords('session');
  const counts = useStoreQuery(['targetsPerSession'], targetsPerSession);
  return (
    <FlatList
      contentContainerStyle={listContent}
      data={[...(sessions ?? [])].sort((a, b) => b.date.localeCompare(a.date))}
      renderItem={({ item }) => (
        <ListCard
          title={sessionName(item)}
          detail={conditionsText(item, units)}
          accent={counts && plural(counts.get(item.id) ?? 0, 'target')}
          onPress={() => navigation.navigate('Session', { sessionId: item.id })}
        />
      )}
      ListEmptyComponent={
        sessions && (
          <EmptyState
            icon="event"
            title="No sessions yet"
            message="A session is a day at the range, with its weather. Your first target starts one, or add it here."
          />
        )
      }
    />
  );
}
