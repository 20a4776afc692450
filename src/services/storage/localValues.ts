import type { Db } from './tables';

/** The account that this store belongs to. Absent until its first sign-in. */
export const OWNER_KEY = 'ownerId';

export async function readLocalValue<Value>(db: Db, key: string): Promise<Value | null> {
  const row = await db.selectFrom('localValues').select('value').where('key', '=', key).executeTakeFirst();
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** Null removes the value. */
export async function writeLocalValue(trx: Db, key: string, value: unknown): Promise<void> {
  await (value === null
    ? trx.deleteFrom('localValues').where('key', '=', key).execute()
    : trx
        .replaceInto('localValues')
        .values({ key, value: JSON.stringify(value) })
        .execute());
}
