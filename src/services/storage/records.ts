import { timeAfter } from '@/core/records/fields';
import { recordSchema } from '@/types/record.types';
import type { AnyRecord } from '@/types/record.types';
import { chunks } from '@/utils/chunks';
import { changeOf } from './change';
import { refreshDerived } from './derived';
import { OWNER_KEY, readLocalValue } from './localValues';
import { putRows, recordsById, ROWS_PER_STATEMENT } from './rows';
import type { Db } from './tables';

const idsOf = (records: readonly AnyRecord[]): string[] => records.map(({ id }) => id);

async function write(trx: Db, records: readonly AnyRecord[], before: Map<string, AnyRecord>): Promise<void> {
  await putRows(trx, records);
  await refreshDerived(
    trx,
    records.map((record) => changeOf(record, before.get(record.id), record)),
  );
}

/** Keeps the records' own stamps, as for those that come from the server. */
export async function storeRecords(trx: Db, records: readonly AnyRecord[]): Promise<void> {
  await write(trx, records, await recordsById(trx, idsOf(records)));
}

/** An edit made on this device: checked, stamped later than what it replaces, and due to be pushed. */
export async function saveRecords(trx: Db, records: readonly AnyRecord[]): Promise<void> {
  const before = await recordsById(trx, idsOf(records));
  const ownerId = await readLocalValue<string>(trx, OWNER_KEY);
  const stamped = records.map((record) =>
    recordSchema.parse({
      ...record,
      ownerId,
      updatedAt: timeAfter(before.get(record.id)?.updatedAt),
      syncState: ownerId ? 'pending' : 'local',
    }),
  );
  await write(trx, stamped, before);
}

async function setDeletedAt(trx: Db, ids: readonly string[], deletedAt: string | null): Promise<void> {
  const records = [...(await recordsById(trx, ids)).values()];
  await saveRecords(
    trx,
    records.map((record) => ({ ...record, deletedAt })),
  );
}

/** Soft: `restoreRecords` undoes it until the record is purged. */
export const deleteRecords = (trx: Db, ids: readonly string[]): Promise<void> =>
  setDeletedAt(trx, ids, new Date().toISOString());

export const restoreRecords = (trx: Db, ids: readonly string[]): Promise<void> =>
  setDeletedAt(trx, ids, null);

/** Removes records for good. */
export async function purgeRecords(trx: Db, ids: readonly string[]): Promise<void> {
  const records = [...(await recordsById(trx, ids)).values()];
  for (const chunk of chunks(ids, ROWS_PER_STATEMENT)) {
    await trx.deleteFrom('records').where('id', 'in', chunk).execute();
  }
  await refreshDerived(
    trx,
    records.map((record) => changeOf(record, record)),
  );
}
