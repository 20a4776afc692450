import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { Txt } from '@/components/shared/Txt';
import { roundsSinceCleaning } from '@/core/inventory/maintenance';
import { useTaskStatuses } from '@/hooks/gear/useTaskStatuses';
import type { Firearm } from '@/types/gear.types';
import { Figures } from './Figures';
import { TaskCard } from './TaskCard';

export function FirearmUpkeep({ firearm }: { firearm: Firearm }): ReactElement {
  const navigation = useNavigation();
  const statuses = useTaskStatuses()?.filter(({ task }) => task.firearmId === firearm.id);
  // In a fixed order, so that a card does not move away from under the thumb that marked it done.
  statuses?.sort((a, b) => a.task.createdAt.localeCompare(b.task.createdAt));
  const add = (): void => navigation.navigate('TaskForm', { firearmId: firearm.id });
  return (
    <>
      <Figures
        figures={{
          'Total rounds': firearm.totalRounds,
          'Since cleaning': roundsSinceCleaning(statuses ?? []),
        }}
      />
      <Section title="Maintenance" action={<Button look="link" icon="add" label="Add task" onPress={add} />}>
        {statuses?.length === 0 && <Txt tone="muted">Add a task to see when cleaning or service is due.</Txt>}
        {statuses?.map((status) => (
          <TaskCard key={status.task.id} status={status} />
        ))}
      </Section>
    </>
  );
}
