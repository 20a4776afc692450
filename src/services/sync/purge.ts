import { photoIdOf } from '@/core/records/fields';
import { canBeLinkedTo, unlinked } from '@/core/sync/links';
import { discardEdit } from '@/services/analysis/worksheetStorage';
import { purgeRecords, storeRecords } from '@/services/storage/records';
import { fromRow, ROWS_PER_STATEMENT } from '@/services/storage/rows';
import type { Db } from '@/services/storage/tables';
import type { AnyRecord } from '@/types/record.types';
import { chunks } from '@/utils/chunks';
import type { Device } from './device';

const photosOf = (records: AnyRecord[]): string[] =>
  records.flatMap((record) => (record.kind === 'target' ? [photoIdOf(record)] : []));

async function deletedRecords(db: Db, states: AnyRecord['syncState'][]): Promise<AnyRecord[]> {
  const query = db.selectFrom('records').selectAll().where('syncState', 'in', states);
  // As a range, this is answered from the index.
  return (await query.where('deletedAt', '>', '').execute()).map((row) => fromRow(row));
}

/** With no account there is no server to do this. Returns what cannot stand without the gear. */
async function unlinkFrom(trx: Db, gone: Set<string>): Promise<AnyRecord[]> {
  const changed = new Map<string, AnyRecord>();
  for (const id of gone) {
    const naming = trx.selectFrom('records').selectAll().where('body', 'like', `%${id}%`);
    for (const row of await naming.where('deletedAt', 'is', null).execute()) {
      changed.set(row.id, unlinked(fromRow(row), gone));
    }
  }
  await storeRecords(trx, [...changed.values()]);
  return [...changed.values()].filter(({ deletedAt }) => deletedAt);
}

async function unusedPhotos(trx: Db, photoIds: string[]): Promise<string[]> {
  const unused = new Set(photoIds);
  for (const chunk of chunks([...unused], ROWS_PER_STATEMENT)) {
    const live = await trx
      .selectFrom('liveTargets')
      .select('photoId')
      .where('photoId', 'in', chunk)
      .execute();
    for (const { photoId } of live) unused.delete(photoId);
  }
  for (const photoId of photosOf(await deletedRecords(trx, ['pending', 'error']))) unused.delete(photoId);
  return [...unused];
}

/** Removes what was deleted, once the server knows or if it never will. A photo goes with its last target. */
export async function purgeDeleted(device: Device): Promise<void> {
  const due = (db: Db): Promise<AnyRecord[]> => deletedRecords(db, ['local', 'synced']);
  if (device.undoOffered() || !(await due(device.db)).length) return;
  await device.db.transaction().execute(async (trx) => {
    const records = await due(trx);
    if (device.undoOffered()) return;
    const gear = records.filter((record) => record.syncState === 'local' && canBeLinkedTo(record));
    const orphans = await unlinkFrom(trx, new Set(gear.map(({ id }) => id)));
    await purgeRecords(
      trx,
      [...records, ...orphans].map(({ id }) => id),
    );
    // Before the commit, so that a purge that is cut short runs again and leaves no photo behind.
    for (const photoId of await unusedPhotos(trx, photosOf(records))) {
      await discardEdit(trx, photoId);
      await device.removePhoto(photoId);
    }
  });
  device.announce();
}
