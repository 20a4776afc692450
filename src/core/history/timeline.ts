import { endOfMonth, parseISO } from 'date-fns';
import { dayOf } from '@/core/records/fields';
import type { SizedDay, SizedTarget, Sizes } from '@/types/history.types';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/sumBy';
import { eachSize } from './sides';

/** More dots than this cannot be told apart, or tapped, on a phone. */
export const MOST_DOTS = 400;
const MOST_DAYS = 120;
const DAY_MS = 86_400_000;

export interface Dot extends Sizes {
  /** Days since 1970. */
  time: number;
  opens: { targetId: string } | { fromDay: string; toDay: string };
}

export interface Timeline {
  /** Averages, oldest first. */
  line: Dot[];
  lineBy: 'day' | 'month';
  /** Null when there are too many, and then the line's own points are the dots. */
  targets: Dot[] | null;
}

const timeOfDay = (day: string): number => Date.parse(day) / DAY_MS;

export const dayAtTime = (time: number): string =>
  new Date(Math.round(time) * DAY_MS).toISOString().slice(0, 10);

function averageOf(days: readonly SizedDay[], fromDay: string, toDay: string): Dot {
  const mean = (valueOf: (day: SizedDay) => number): number =>
    sumBy(days, (day) => day.groups * valueOf(day)) / sumBy(days, ({ groups }) => groups);
  return {
    ...eachSize((metric) => mean((day) => day[metric])),
    time: mean(({ day }) => timeOfDay(day)),
    opens: { fromDay, toDay },
  };
}

/** `days` come oldest first. */
export function timelineOf(days: readonly SizedDay[], targets: readonly SizedTarget[] | null): Timeline {
  const lineBy = days.length > MOST_DAYS ? 'month' : 'day';
  const line =
    lineBy === 'day'
      ? days.map((sized) => averageOf([sized], sized.day, sized.day))
      : [...groupBy(days, ({ day }) => day.slice(0, 7))].map(([month, own]) =>
          averageOf(own, `${month}-01`, dayOf(endOfMonth(parseISO(month)))),
        );
  const dots = targets?.map(({ id, day, ...sizes }) => ({
    ...sizes,
    time: timeOfDay(day),
    opens: { targetId: id },
  }));
  return { line, lineBy, targets: dots ?? null };
}
