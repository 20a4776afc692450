import { sql } from 'kysely';
import { photoIdOf } from '@/core/records/fields';
import { OWNER_KEY, readLocalValue, writeLocalValue } from '@/services/storage/localValues';
import { storeRecords } from '@/services/storage/records';
import { fromRow } from '@/services/storage/rows';
import type { Db } from '@/services/storage/tables';
import type { StoreOwner } from '@/types/sync.types';
import { moveBookmark, readBookmark } from './bookmark';
import type { Device } from './device';

/** Makes the next sync push and pull everything. */
export async function startOver(trx: Db): Promise<void> {
  await trx
    .updateTable('records')
    .set({ syncState: 'pending' })
    .where('syncState', 'in', ['synced', 'error'])
    .execute();
  await moveBookmark(trx, { since: undefined, seen: undefined, unreadable: [] });
}

/** Gives a store, with all that it holds, to an account. Does nothing if it is that account's already. */
export async function claimStore(trx: Db, { server, userId }: StoreOwner): Promise<void> {
  const sameUser = (await readLocalValue(trx, OWNER_KEY)) === userId;
  if (sameUser && (await readBookmark(trx)).server === server) return;
  await writeLocalValue(trx, OWNER_KEY, userId);
  // Rewriting a long history would hold up the sign-in, so live records stay 'local' until their first push.
  await trx
    .updateTable('records')
    .set({ syncState: 'pending' })
    .where('syncState', '=', 'local')
    .where('deletedAt', '>', '')
    .execute();
  await moveBookmark(trx, { server, lastSyncedAt: undefined });
  await startOver(trx);
}

/** Adds what was made with no account to an account's own store. */
export async function copyRecords(from: Db, to: Db, ownerId: string): Promise<void> {
  const rows = await from.selectFrom('records').selectAll().execute();
  const records = rows.map((row) => fromRow({ ...row, ownerId, syncState: 'pending' }));
  await to.transaction().execute((trx) => storeRecords(trx, records));
}

/** Leaves a store as new, with no owner. */
export async function emptyStore(db: Db): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const tables = await sql<{ name: string }>`select name from sqlite_master where type = 'table'`.execute(
      trx,
    );
    for (const { name } of tables.rows) await sql`delete from ${sql.table(name)}`.execute(trx);
  });
  // Deleted rows stay readable in the file until it is rebuilt.
  await sql`pragma temp_store = memory`.execute(db);
  await sql`vacuum`.execute(db);
}

export async function wipeDevice(device: Device): Promise<void> {
  const rows = await device.db.selectFrom('records').selectAll().where('kind', '=', 'target').execute();
  const photoIds = new Set(rows.map((row) => photoIdOf(fromRow<'target'>(row))));
  for (const photoId of photoIds) await device.removePhoto(photoId);
  await emptyStore(device.db);
  device.announce();
}
