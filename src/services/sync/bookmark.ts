import { readLocalValue, writeLocalValue } from '@/services/storage/localValues';
import type { Db } from '@/services/storage/tables';
import type { Cursor } from '@/types/api.types';

/** How far a store has come with its server. */
export interface Bookmark extends Cursor {
  server?: string;
  /** The version that read up to `since`. A newer one understands more, so it reads everything again. */
  appVersion?: string;
  /** Records that this version could not read. */
  unreadable?: string[];
  lastSyncedAt?: string;
}

const KEY = 'sync';

export const readBookmark = async (db: Db): Promise<Bookmark> =>
  (await readLocalValue<Bookmark>(db, KEY)) ?? {};

export const moveBookmark = async (trx: Db, changes: Bookmark): Promise<void> =>
  writeLocalValue(trx, KEY, { ...(await readBookmark(trx)), ...changes });

export async function readCursor(db: Db): Promise<Cursor> {
  const { since, seen } = await readBookmark(db);
  return { since, seen };
}
