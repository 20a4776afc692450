import type { LedgerEntry } from '@/types/gear.types';
import { saveRecords } from '../records';
import { findRecord } from '../rows';
import type { Db } from '../tables';
import { shortfallOf } from './shortfall';
import { stampDay } from './stampDay';

export type EntryInput = Partial<LedgerEntry> & { day: string };

/** Returns by how many rounds the stock was short. */
export async function saveEntry(
  trx: Db,
  entry: LedgerEntry,
  { day, ...fields }: EntryInput,
): Promise<number> {
  const held = await findRecord(trx, 'ledgerEntry', entry.id);
  const happenedAt = await stampDay(trx, day, entry.type, held?.happenedAt);
  const saved = { ...(held ?? entry), ...fields, happenedAt };
  const short = saved.type === 'fired' ? await shortfallOf(trx, saved) : 0;
  await saveRecords(trx, [saved]);
  return short;
}
