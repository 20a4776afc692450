import type { Estimate, Sums } from '@/types/stats.types';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/sumBy';
import { fromLog, tMargin } from './confidence';
import { hasSpread } from './pool';
import { logSigma } from './sigma';

/** One session's shots at one distance. */
interface Outing extends Sums {
  /** In any unit. */
  time: number;
  distanceYd: number;
}

export interface Trend {
  direction: 'improving' | 'worse' | 'unclear';
  /** The line's σ at the last outing over its σ at the first. */
  change: Estimate;
}

interface Observation {
  x: number;
  y: number;
  weight: number;
}

/** Measured from the weighted mean of these outings, which takes out their distance's own level. */
function centred(outings: readonly Outing[]): Observation[] {
  const points = outings.map((outing) => {
    const { value, variance } = logSigma(outing);
    return { x: outing.time, y: value, weight: 1 / variance };
  });
  const total = sumBy(points, ({ weight }) => weight);
  const meanX = sumBy(points, ({ x, weight }) => x * weight) / total;
  const meanY = sumBy(points, ({ y, weight }) => y * weight) / total;
  return points.map(({ x, y, weight }) => ({ x: x - meanX, y: y - meanY, weight }));
}

function span(outings: readonly Outing[]): number {
  const times = outings.map(({ time }) => time);
  return Math.max(...times) - Math.min(...times);
}

/** A weighted line through ln σ, with one slope and a level for each distance. Null with too few outings. */
export function fitTrend(outings: readonly Outing[]): Trend | null {
  const byDistance = groupBy(outings.filter(hasSpread), ({ distanceYd }) => distanceYd);
  const runs = [...byDistance.values()].filter((run) => span(run) > 0);
  const points = runs.flatMap(centred);
  const df = points.length - runs.length - 1;
  if (df < 1) return null;

  const spread = sumBy(points, ({ x, weight }) => weight * x * x);
  const slope = sumBy(points, ({ x, y, weight }) => weight * x * y) / spread;
  // Days differ by more than chance explains, so the scatter about the line widens the margin.
  const scatter = sumBy(points, ({ x, y, weight }) => weight * (y - slope * x) ** 2) / df;
  const margin = tMargin(df) * Math.sqrt(Math.max(1, scatter) / spread);
  const length = span(runs.flat());
  const clear = slope < 0 ? 'improving' : 'worse';
  return {
    direction: Math.abs(slope) > margin ? clear : 'unclear',
    change: fromLog(slope * length, margin * length),
  };
}
