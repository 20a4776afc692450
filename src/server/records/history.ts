import { CallError } from '@/core/sync/CallError';
import type { Cursor } from '@/types/api.types';
import type { Owner } from '../owner';

/**
 * Takes the account's next stamps, and returns the first. They follow the clock, in microseconds, so that
 * a database restored from a backup never hands out a stamp that a device has already seen.
 */
export async function takeStamps({ db, accountId }: Owner, after: number, count: number): Promise<number> {
  const firstStamp = Math.max(after + 1, Date.now() * 1000);
  const lastStamp = firstStamp + count - 1;
  await db.insertInto('pushes').values({ accountId, firstStamp, lastStamp }).execute();
  await db.updateTable('accounts').set({ lastStamp }).where('id', '=', accountId).execute();
  return firstStamp;
}

/** Refuses a device that has seen more than this database holds. History is one line, so the later stamp tells. */
export async function checkHistory({ db, accountId }: Owner, { since, seen }: Cursor): Promise<void> {
  const stamp = Math.max(Number(since ?? 0), Number(seen ?? 0));
  if (!stamp) return;
  const push = await db
    .selectFrom('pushes')
    .select('firstStamp')
    .where('accountId', '=', accountId)
    .where('lastStamp', '>=', stamp)
    .orderBy('lastStamp')
    .limit(1)
    .executeTakeFirst();
  if (!push || Number(push.firstStamp) > stamp)
    throw new CallError(409, 'The server does not have that history. Push and pull everything again.');
}
