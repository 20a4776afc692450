import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/shared/ListCard';
import { Pill } from '@/components/shared/Pill';
import { roundsSinceCleaning } from '@/core/inventory/maintenance';
import { FIREARM_TYPES } from '@/core/inventory/typeNames';
import { joinParts, plural } from '@/core/records/names';
import { useTaskStatuses } from '@/hooks/gear/useTaskStatuses';
import type { Firearm } from '@/types/gear.types';

export function FirearmCard({ firearm }: { firearm: Firearm }): ReactElement {
  const navigation = useNavigation();
  const statuses = useTaskStatuses()?.filter(({ task }) => task.firearmId === firearm.id) ?? [];
  const sinceCleaning = roundsSinceCleaning(statuses);
  const badges = [
    ...(firearm.archivedAt ? [<Pill key="archived" tone="accent" text="Archived" />] : []),
    ...statuses
      .filter(({ due }) => due)
      .map(({ task }) => <Pill key={task.id} tone="bad" text={`Due: ${task.title}`} />),
  ];
  return (
    <ListCard
      testID="gear"
      title={firearm.name}
      detail={joinParts(
        firearm.caliber,
        `${firearm.make} ${firearm.model}`.trim() || FIREARM_TYPES[firearm.type],
      )}
      accent={joinParts(
        plural(firearm.totalRounds, 'round'),
        sinceCleaning !== null && `${sinceCleaning.toLocaleString('en-US')} since cleaning`,
      )}
      badges={badges.length > 0 && badges}
      onPress={() => navigation.navigate('Firearm', { firearmId: firearm.id })}
    />
  );
}
