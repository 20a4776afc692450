import { endOfDay, parseISO, setHours } from 'date-fns';
import { dayOf } from '@/core/records/fields';
import type { Db } from '../tables';
import { stampNow } from './stampNow';

/** On an earlier day, one buys before shooting, and counts and cleans afterwards. */
const MOMENTS = {
  purchase: (day: Date) => day,
  fired: (day: Date) => setHours(day, 12),
  count: endOfDay,
  maintenance: endOfDay,
};

/** The time of something that the user dates by its day alone. `held` is kept while its day is the same. */
export async function stampDay(
  db: Db,
  day: string,
  what: keyof typeof MOMENTS,
  held?: string,
): Promise<string> {
  if (held && dayOf(held) === day) return held;
  return day >= dayOf(new Date()) ? stampNow(db) : MOMENTS[what](parseISO(day)).toISOString();
}
