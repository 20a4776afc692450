import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { eachSize } from '@/core/history/sides';
import { MOST_DOTS, timelineOf } from '@/core/history/timeline';
import type { Timeline } from '@/core/history/timeline';
import { NO_SUMS } from '@/core/stats/pool';
import type {
  Cell,
  Condition,
  Pooled,
  Scope,
  SessionSums,
  SizedDay,
  SizedTarget,
  SizeMetric,
} from '@/types/history.types';
import type { Target } from '@/types/target.types';
import { sumBy } from '@/utils/sumBy';
import { selectTargets } from '../liveTargets';
import type { Db } from '../tables';
import { readCatalog } from './catalog';
import { matching } from './matching';

const METRICS: SizeMetric[] = ['groupMoa', 'esMoa', 'meanRadiusMoa'];

const forEach = (columns: string[], select: (column: string) => string): RawBuilder<unknown> =>
  sql.raw(columns.map(select).join(', '));

const SUMS = forEach(Object.keys(NO_SUMS), (column) => `sum(t.${column}) as "${column}"`);
const DAY = sql`coalesce(s.day, t.shotDay) as day`;

const groupsIn = ({ filter, flyers }: Scope): RawBuilder<unknown> =>
  sql`groupSums t left join liveSessions s on s.id = t.sessionId
    where t.flyers != ${flyers ? 'without' : 'with'} and ${matching(filter)}`;

type CellRow = Omit<Cell, 'total' | 'best'> & Record<`${'total' | 'best'}_${SizeMetric}`, number>;

export async function readCells(db: Db, scope: Scope, condition: Condition | null): Promise<Pooled> {
  const keys = sql.raw(`t.firearmId, t.ammoId, t.distanceYd, t.doubt${condition ? `, s.${condition}` : ''}`);
  const sizes = forEach(METRICS, (size) => `sum(t.${size}) as total_${size}, min(t.${size}) as best_${size}`);
  const { rows } = await sql<CellRow>`
    select ${keys}, ${SUMS}, ${sizes} from ${groupsIn(scope)} group by ${keys}`.execute(db);
  const catalog = await readCatalog(db);
  const linked = (id: string | null, live: Map<string, unknown>): string | null =>
    id && live.has(id) ? id : null;
  const cells = rows.map((row) => ({
    ...row,
    firearmId: linked(row.firearmId, catalog.firearms),
    ammoId: linked(row.ammoId, catalog.ammunition),
    total: eachSize((metric) => row[`total_${metric}`]),
    best: eachSize((metric) => row[`best_${metric}`]),
  }));
  return { cells, catalog };
}

export async function readSessionSums(db: Db, scope: Scope): Promise<SessionSums[]> {
  const { rows } = await sql<SessionSums>`
    select s.id as sessionId, ${DAY}, t.distanceYd, t.doubt, ${SUMS}
    from ${groupsIn(scope)} group by 1, 2, 3, 4`.execute(db);
  return rows;
}

export async function readTimeline(db: Db, scope: Scope): Promise<Timeline> {
  const sized = sql`${groupsIn(scope)} and t.sizedGroups > 0`;
  const { rows: days } = await sql<SizedDay>`
    select ${DAY}, count(*) as "groups", ${forEach(METRICS, (size) => `avg(t.${size}) as ${size}`)}
    from ${sized} group by 1 order by 1`.execute(db);
  if (sumBy(days, ({ groups }) => groups) > MOST_DOTS) return timelineOf(days, null);
  const { rows } = await sql<SizedTarget>`
    select t.id, ${DAY}, ${forEach(METRICS, (size) => `t.${size}`)} from ${sized}`.execute(db);
  return timelineOf(days, rows);
}

/** The newest targets that have a size, whole. */
export async function latestGroups(db: Db, scope: Scope, count: number): Promise<Target[]> {
  const ids = sql`select t.id from ${groupsIn(scope)} and t.sizedGroups > 0 order by t.shotAt desc limit ${count}`;
  return selectTargets(db, (query) => query.where(sql<boolean>`liveTargets.id in (${ids})`));
}
