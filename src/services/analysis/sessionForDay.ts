import { blankSession } from '@/core/records/blanks';
import { dayOf, shotAt } from '@/core/records/fields';
import { newId } from '@/services/ids/newId';
import { saveRecords } from '@/services/storage/records';
import { findRecord } from '@/services/storage/rows';
import type { Db } from '@/services/storage/tables';
import type { Target } from '@/types/target.types';

/** The newest session of a calendar day. */
export async function sessionOn(db: Db, day: string): Promise<string | null> {
  const newest = await db
    .selectFrom('liveSessions')
    .innerJoin('records', 'records.id', 'liveSessions.id')
    .select('records.id')
    .where('day', '=', day)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  return newest?.id ?? null;
}

export async function addSession(trx: Db, day: string): Promise<string> {
  const session = blankSession(newId(), day);
  await saveRecords(trx, [session]);
  return session.id;
}

/** The target's own session, or else that of the day it was shot, which is made if need be. */
export async function sessionFor(trx: Db, target: Target): Promise<string> {
  const day = dayOf(shotAt(target));
  const own = await findRecord(trx, 'session', target.sessionId);
  return own?.id ?? (await sessionOn(trx, day)) ?? addSession(trx, day);
}
