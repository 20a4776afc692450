import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldRow } from '@/components/forms/Field';
import { FormDay } from '@/components/forms/FormDay';
import { FormText } from '@/components/forms/FormText';
import { Toggle } from '@/components/shared/Toggle';
import { taskForm } from '@/core/inventory/forms/taskForm';
import { useRecordForm } from '@/hooks/gear/useRecordForm';
import { saveTask } from '@/services/storage/inventory/tasks';
import type { MaintenanceTask } from '@/types/gear.types';
import { FormScreen } from './FormScreen';

interface Props {
  task: MaintenanceTask;
  /** Null for a new task. */
  roundsSince: number | null;
}

export function TaskForm({ task, roundsSince }: Props): ReactElement {
  const form = useRecordForm(taskForm(task, roundsSince), (trx, typed) => saveTask(trx, task, typed));
  const { control } = form;
  const cleaning = useController({ control, name: 'cleaning' }).field;
  const isNew = roundsSince === null;
  return (
    <FormScreen
      title={isNew ? 'New task' : 'Edit task'}
      form={form}
      deletes={!isNew && { id: task.id, noun: 'task' }}
    >
      <FormText control={control} name="title" label="Task" />
      <Toggle
        label="Counts as cleaning"
        detail="Marking it done restarts the rounds since cleaning."
        value={cleaning.value}
        onChange={cleaning.onChange}
      />
      <FieldRow>
        <FormText control={control} name="intervalRounds" grow label="Every (rounds)" inputMode="numeric" />
        <FormText control={control} name="intervalDays" grow label="Every (days)" inputMode="numeric" />
      </FieldRow>
      <FormDay control={control} name="day" label="Last done" />
      <FormText
        control={control}
        name="roundsSince"
        label="Rounds since then"
        inputMode="numeric"
        hint="Leave empty to count them from the history."
      />
    </FormScreen>
  );
}
