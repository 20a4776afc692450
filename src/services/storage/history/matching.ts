import { endOfDay, parseISO } from 'date-fns';
import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import { CONDITIONS } from '@/core/history/bands';
import type { HistoryFilter } from '@/types/history.types';

type Test = RawBuilder<SqlBool>;

const GEAR = [
  ['firearmId', 'firearm'],
  ['ammoId', 'ammunition'],
] as const;

/** Also true when the record was deleted, or never reached this device. */
const unlinked = (column: string, kind: string): Test =>
  sql`coalesce(${sql.ref(column)}, '') not in (select id from records where kind = ${kind} and deletedAt is null)`;

/** A target's day is its session's, or else the day on which it was shot. */
function dayTests({ fromDay, toDay }: HistoryFilter): Test[] {
  const tests: Test[] = [];
  if (fromDay) tests.push(sql`coalesce(s.day >= ${fromDay}, t.shotAt >= ${parseISO(fromDay).toISOString()})`);
  if (toDay) {
    tests.push(sql`coalesce(s.day <= ${toDay}, t.shotAt <= ${endOfDay(parseISO(toDay)).toISOString()})`);
  }
  return tests;
}

export const needsSessions = (filter: HistoryFilter): boolean =>
  dayTests(filter).length > 0 || CONDITIONS.some((condition) => filter[condition] !== undefined);

/** The filter, for a query of `liveTargets` or `groupSums` as `t`, left-joined to `liveSessions` as `s`. */
export function matching(filter: HistoryFilter): Test {
  const tests: Test[] = dayTests(filter);
  const add = (column: string, value: string | number | null | undefined): void => {
    if (value !== undefined) tests.push(sql`${sql.ref(column)} is ${value}`);
  };
  for (const [facet, kind] of GEAR) {
    if (filter[facet] === null) tests.push(unlinked(`t.${facet}`, kind));
    else add(`t.${facet}`, filter[facet]);
  }
  add('t.sessionId', filter.sessionId);
  add('t.distanceYd', filter.distanceYd);
  for (const condition of CONDITIONS) add(`s.${condition}`, filter[condition]);
  return tests.length > 0 ? sql`${sql.join(tests, sql` and `)}` : sql`1`;
}
