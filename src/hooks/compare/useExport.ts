import { csvOf } from '@/core/export/csv';
import type { CsvKind } from '@/core/export/csv';
import { dayOf } from '@/core/records/fields';
import { useAction } from '@/hooks/useAction';
import type { Action } from '@/hooks/useAction';
import { shareFile } from '@/services/share/shareFile';
import { exportedTargets } from '@/services/storage/history/exportedTargets';
import { store } from '@/services/storage/store';
import { ask } from '@/stores/promptStore';
import type { HistoryFilter } from '@/types/history.types';

/** Asks what a row should be, then shares the filtered targets as CSV. */
export function useExport(filter: HistoryFilter): Action<[]> {
  return useAction('Could not export', async () => {
    const kind = await ask<CsvKind>({
      title: 'Export as CSV',
      message: 'Every saved target in this list, for a spreadsheet. Drafts are left out.',
      answers: [
        { label: 'One row per target', value: 'targets' },
        { label: 'One row per shot', value: 'shots', look: 'secondary' },
      ],
    });
    if (!kind) return;
    const targets = await exportedTargets(store(), filter);
    if (targets.length === 0) throw new Error('This list holds only drafts. Save a target first.');
    const contents = csvOf(kind, targets);
    await shareFile({ name: `${kind}-${dayOf(new Date())}.csv`, mimeType: 'text/csv', contents });
  });
}
