import { deleteRecords, restoreRecords } from '@/services/storage/records';
import { transact } from '@/services/storage/store';
import { notify, showError } from './promptStore';

export async function deleteWithUndo(ids: readonly string[], message: string): Promise<void> {
  await transact((trx) => deleteRecords(trx, ids));
  const run = (): void =>
    void transact((trx) => restoreRecords(trx, ids)).catch((error: unknown) =>
      showError('Could not undo', error),
    );
  notify({ message, action: { label: 'Undo', run } });
}
