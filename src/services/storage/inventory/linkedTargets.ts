import type { Db } from '../tables';

export type TargetLink = 'firearmId' | 'ammoId' | 'sessionId';

/** Drafts too. */
export async function countTargets(db: Db, link: TargetLink, id: string): Promise<number> {
  const { count } = await db
    .selectFrom('liveTargets')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(link, '=', id)
    .executeTakeFirstOrThrow();
  return count;
}

export async function targetsPerSession(db: Db): Promise<Map<string | null, number>> {
  const rows = await db
    .selectFrom('liveTargets')
    .select(({ fn }) => ['sessionId', fn.countAll<number>().as('count')])
    .groupBy('sessionId')
    .execute();
  return new Map(rows.map(({ sessionId, count }) => [sessionId, count]));
}
