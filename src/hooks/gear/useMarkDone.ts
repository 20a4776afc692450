import { useAction } from '@/hooks/useAction';
import { amendRecord } from '@/services/storage/inventory/amendRecord';
import { markDone } from '@/services/storage/inventory/tasks';
import { transact } from '@/services/storage/store';
import { notify } from '@/stores/promptStore';
import type { MaintenanceTask } from '@/types/gear.types';

export function useMarkDone(task: MaintenanceTask): () => void {
  const { lastDoneAt, lastDoneRoundCount, startRounds } = task;
  const undo = useAction('Could not undo', () =>
    transact((trx) => amendRecord(trx, task, { lastDoneAt, lastDoneRoundCount, startRounds })),
  );
  return useAction('Could not save', async () => {
    await transact((trx) => markDone(trx, task));
    notify({ message: `${task.title} marked done`, action: { label: 'Undo', run: undo.run } });
  }).run;
}
