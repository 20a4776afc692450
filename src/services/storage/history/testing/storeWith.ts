import type { AnyRecord } from '@/types/record.types';
import { openDatabase } from '../../database';
import { storeRecords } from '../../records';
import { memoryConnection } from '../../testing/memoryConnection';

export async function storeWith(records: AnyRecord[]) {
  const db = await openDatabase(await memoryConnection());
  await db.transaction().execute((trx) => storeRecords(trx, records));
  return db;
}
