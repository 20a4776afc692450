import { create } from 'zustand';
import { isSample, SAMPLE_ID, sampleWorksheet } from '@/core/worksheet/sample';
import { keepWorksheet, loadWorksheet } from '@/services/analysis/worksheetStorage';
import type { StoredSheet } from '@/services/analysis/worksheetStorage';
import { store, transact } from '@/services/storage/store';
import { notify } from '@/stores/promptStore';
import type { Worksheet } from '@/types/target.types';
import { describeError } from '@/utils/errors';
import { releasePhoto } from './sheetPhotos';

export interface OpenSheet extends StoredSheet {
  past: Worksheet[];
  future: Worksheet[];
  /** The share of the search for holes that is done, or null when none runs. */
  searching: number | null;
  /** Why the last search failed. */
  problem: string | null;
}

/** The sheets that screens are showing, by photo id. Null is one that no longer exists. */
export const useOpenSheets = create<Record<string, OpenSheet | null>>(() => ({}));

const holders = new Map<string, number>();

export const openSheet = (id: string): OpenSheet | null | undefined => useOpenSheets.getState()[id];

export function patchOpenSheet(id: string, patch: Partial<OpenSheet>): void {
  const open = openSheet(id);
  if (open) useOpenSheets.setState({ [id]: { ...open, ...patch } });
}

export function showSheet(id: string, stored: StoredSheet | null): void {
  useOpenSheets.setState({
    [id]: stored && { ...stored, past: [], future: [], searching: null, problem: null },
  });
}

/** Reads a sheet afresh, unless there is work on it that only memory is sure to have. */
export async function refreshSheet(id: string): Promise<void> {
  if (openSheet(id)?.unsaved) return;
  const stored =
    id === SAMPLE_ID ? { sheet: sampleWorksheet(), unsaved: true } : await loadWorksheet(store(), id);
  if (holders.has(id) && !openSheet(id)?.unsaved) showSheet(id, stored);
}

/** Keeps a sheet in memory until the returned function is called. */
export function holdSheet(id: string): () => void {
  holders.set(id, (holders.get(id) ?? 0) + 1);
  // Deferred, because a screen that replaces this one takes its hold just afterwards.
  return () =>
    void setTimeout(() => {
      const left = (holders.get(id) ?? 1) - 1;
      if (left > 0) return void holders.set(id, left);
      holders.delete(id);
      releasePhoto(id);
      useOpenSheets.setState(({ [id]: _closed, ...others }) => others, true);
    });
}

function keep(id: string, sheet: Worksheet, history: Partial<OpenSheet>): void {
  patchOpenSheet(id, { ...history, sheet, unsaved: true });
  if (isSample(sheet)) return;
  transact((trx) => keepWorksheet(trx, sheet)).catch((error: unknown) =>
    notify({ message: `This step was not stored. ${describeError(error)}` }),
  );
}

export type SheetChange = (sheet: Worksheet) => Worksheet;

/** Shows a change at once and stores it, so that closing the app loses nothing. */
export function changeSheet(id: string, change: SheetChange, { undoable = false } = {}): void {
  const open = openSheet(id);
  const sheet = open && change(open.sheet);
  if (!sheet || JSON.stringify(sheet) === JSON.stringify(open.sheet)) return;
  keep(
    id,
    sheet,
    undoable ? { past: [...open.past, open.sheet], future: [] } : { past: [], future: [], problem: null },
  );
}

export function undo(id: string): void {
  const open = openSheet(id);
  const earlier = open?.past.at(-1);
  if (open && earlier)
    keep(id, earlier, { past: open.past.slice(0, -1), future: [open.sheet, ...open.future] });
}

export function redo(id: string): void {
  const open = openSheet(id);
  const [later, ...future] = open?.future ?? [];
  if (open && later) keep(id, later, { past: [...open.past, open.sheet], future });
}
