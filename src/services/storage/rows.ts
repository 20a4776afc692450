import type { AnyRecord, RecordKind, RecordOf } from '@/types/record.types';
import { chunks } from '@/utils/chunks';
import type { Db, RecordRow } from './tables';

/** Keeps a statement well under SQLite's limit on parameters. */
export const ROWS_PER_STATEMENT = 500;

function toRow(record: AnyRecord): RecordRow {
  const { id, kind, ownerId, createdAt, updatedAt, deletedAt, syncState, ...body } = record;
  return { id, kind, ownerId, createdAt, updatedAt, deletedAt, syncState, body: JSON.stringify(body) };
}

export const fromRow = <Kind extends RecordKind = RecordKind>({
  body,
  ...columns
}: RecordRow): RecordOf<Kind> => ({ ...JSON.parse(body), ...columns }) as RecordOf<Kind>;

/** Writes rows as they are: no stamp, and nothing derived is refreshed. For caches. */
export async function putRows(trx: Db, records: readonly AnyRecord[]): Promise<void> {
  for (const chunk of chunks(records, ROWS_PER_STATEMENT)) {
    await trx.replaceInto('records').values(chunk.map(toRow)).execute();
  }
}

/** Deleted records too. */
export async function recordsById(db: Db, ids: readonly string[]): Promise<Map<string, AnyRecord>> {
  const found = new Map<string, AnyRecord>();
  for (const chunk of chunks(ids, ROWS_PER_STATEMENT)) {
    const rows = await db.selectFrom('records').selectAll().where('id', 'in', chunk).execute();
    for (const row of rows) found.set(row.id, fromRow(row));
  }
  return found;
}

/** Null when it is missing or deleted. */
export async function findRecord<Kind extends RecordKind>(
  db: Db,
  kind: Kind,
  id: string | null,
): Promise<RecordOf<Kind> | null> {
  const record = id ? (await recordsById(db, [id])).get(id) : undefined;
  return record?.kind === kind && !record.deletedAt ? (record as RecordOf<Kind>) : null;
}

/** Every record of a kind that is not deleted, newest first. */
export async function listRecords<Kind extends RecordKind>(db: Db, kind: Kind): Promise<RecordOf<Kind>[]> {
  const rows = await db
    .selectFrom('records')
    .selectAll()
    .where('kind', '=', kind as RecordKind)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(fromRow<Kind>);
}
