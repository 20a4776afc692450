import { plural } from '@/core/records/names';
import { fitTrend } from '@/core/stats/trend';
import type { Trend } from '@/core/stats/trend';
import type { SessionSums } from '@/types/history.types';
import { doubtedGroups, leftOutText } from './leftOut';
import { changeWords, rangeWords } from './percent';

export interface TrendVerdict {
  direction: Trend['direction'];
  headline: string;
  detail: string;
  leftOut: string | null;
}

const HEADLINES = { improving: 'Improving', worse: 'Getting worse', unclear: 'No clear change' };

function detailOf(trend: Trend | null, sessions: number): string {
  if (!trend) return 'A trend needs three sessions at one distance, on different days.';
  const over = `Over ${plural(sessions, 'session')}`;
  if (trend.direction === 'unclear')
    return `${over}, the shots fit anything from ${rangeWords(trend.change.interval)}.`;
  const { change, range } = changeWords(trend.change);
  return `${over}, groups have become ${change} (${range}).`;
}

/** For the sessions of one firearm and ammunition pair. */
export function trendVerdict(sessions: readonly SessionSums[], flyers: boolean): TrendVerdict {
  const usable = sessions.filter(({ doubt, sizedGroups }) => !doubt && sizedGroups > 0);
  const trend = fitTrend(usable.map((sums) => ({ ...sums, time: Date.parse(sums.day) })));
  const direction = trend?.direction ?? 'unclear';
  return {
    direction,
    headline: HEADLINES[direction],
    detail: detailOf(trend, new Set(usable.map(({ sessionId, day }) => sessionId ?? day)).size),
    leftOut: leftOutText(doubtedGroups(sessions), flyers),
  };
}
