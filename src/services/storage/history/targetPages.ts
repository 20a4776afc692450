import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import { dayOf, shotAt } from '@/core/records/fields';
import type { HistoryFilter } from '@/types/history.types';
import type { Target } from '@/types/target.types';
import { fromRow } from '../rows';
import type { Db, Tables } from '../tables';
import { matching, needsSessions } from './matching';

const PAGE_SIZE = 30;

/** Times can be equal, so the id breaks ties. */
export type Cursor = Pick<Target, 'createdAt' | 'id'>;

export interface ListedTarget {
  target: Target;
  /** Its session's day, or else the day on which it was shot. */
  day: string;
}

interface TargetPage {
  items: ListedTarget[];
  next: Cursor | null;
}

type Listing = SelectQueryBuilder<
  Tables & { t: Tables['liveTargets']; s: Tables['liveSessions'] },
  't' | 's',
  object
>;

const listing = (db: Db, filter: HistoryFilter): Listing =>
  db
    .selectFrom('liveTargets as t')
    .leftJoin('liveSessions as s', 's.id', 't.sessionId')
    .where(matching(filter)) as Listing;

async function readListed(query: Listing): Promise<ListedTarget[]> {
  const rows = await query
    .innerJoin('records', 'records.id', 't.id')
    .selectAll('records')
    .select(sql<string | null>`s.day`.as('day'))
    .execute();
  return rows.map(({ day, ...row }) => {
    const target = fromRow<'target'>(row);
    return { target, day: day ?? dayOf(shotAt(target)) };
  });
}

/** Newest first. */
export async function targetPage(
  db: Db,
  filter: HistoryFilter,
  after: Cursor | null,
  size: number = PAGE_SIZE,
): Promise<TargetPage> {
  const all = listing(db, filter);
  const rest = after ? all.where(sql<boolean>`(t.createdAt, t.id) < (${after.createdAt}, ${after.id})`) : all;
  const listed = await readListed(
    rest
      .orderBy('t.createdAt', 'desc')
      .orderBy('t.id', 'desc')
      .limit(size + 1),
  );
  const items = listed.slice(0, size);
  const last = listed.length > size && items.at(-1)?.target;
  return { items, next: last ? { createdAt: last.createdAt, id: last.id } : null };
}

export const listedTargets = (db: Db, ids: readonly string[]): Promise<ListedTarget[]> =>
  readListed(listing(db, {}).where('t.id', 'in', ids));

export async function countTargets(db: Db, filter: HistoryFilter): Promise<number> {
  // Without the join, SQLite counts from an index and leaves the table unread.
  const from = needsSessions(filter)
    ? listing(db, filter)
    : (db.selectFrom('liveTargets as t').where(matching(filter)) as Listing);
  const { count } = await from.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  return count;
}
