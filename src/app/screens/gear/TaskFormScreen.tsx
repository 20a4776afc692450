import type { ReactElement } from 'react';
import { TaskForm } from '@/components/gear/forms/TaskForm';
import { Missing } from '@/components/gear/Missing';
import { blankTask } from '@/core/records/blanks';
import { useSnapshot } from '@/hooks/gear/useSnapshot';
import { newId } from '@/services/ids/newId';
import { readTaskStatuses } from '@/services/storage/inventory/tasks';
import type { ScreenProps } from '@/types/navigation.types';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactElement {
  const { firearmId, taskId } = route.params;
  const found = useSnapshot(async (db) => {
    const statuses = (await readTaskStatuses(db)).filter(({ firearm }) => firearm.id === firearmId);
    if (taskId) return statuses.find(({ task }) => task.id === taskId) ?? null;
    const blank = blankTask(newId(), firearmId, new Date().toISOString());
    const hasCleaning = statuses.some(({ task }) => task.cleaning);
    return { task: hasCleaning ? { ...blank, title: '', cleaning: false } : blank, rounds: null };
  });
  return found ? (
    <TaskForm task={found.task} roundsSince={found.rounds} />
  ) : (
    <Missing ground="light" title="Task" record={found} />
  );
}
