import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { HistoryRow } from '@/components/gear/HistoryRow';
import { Missing } from '@/components/gear/Missing';
import { listContent, Screen } from '@/components/shared/Screen';
import { useGearHistory } from '@/hooks/gear/useGearHistory';
import { useGearNames } from '@/hooks/useGearNames';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/types/navigation.types';

export function GearHistoryScreen({ route }: ScreenProps<'GearHistory'>): ReactElement {
  const { kind, gearId } = route.params;
  const gear = useRecord(kind, gearId);
  const lines = useGearHistory({ kind, id: gearId })?.lines;
  const names = useGearNames();
  if (!gear) return <Missing title="History" record={gear} />;
  return (
    <Screen list title={`History: ${gear.name}`}>
      <FlatList
        contentContainerStyle={listContent}
        data={lines}
        keyExtractor={({ movement }) => movement?.id ?? 'opening'}
        renderItem={({ item }) => <HistoryRow gear={gear} line={item} names={names} />}
      />
    </Screen>
  );
}
