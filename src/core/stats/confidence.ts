import tCdf from '@stdlib/stats-base-dists-t-cdf';
import tQuantile from '@stdlib/stats-base-dists-t-quantile';
import type { Estimate } from '@/types/stats.types';

/** Every interval is a 95% one, and every test is two-sided at this level. */
export const ALPHA = 0.05;
export const LOWER_TAIL = ALPHA / 2;
export const UPPER_TAIL = 1 - ALPHA / 2;

/** Standard errors either side of an estimate. */
export const tMargin = (df: number): number => tQuantile(UPPER_TAIL, df);

export const tProbability = (t: number, df: number): number => 2 * tCdf(-Math.abs(t), df);

/** A ratio, from its logarithm and that logarithm's margin. */
export const fromLog = (log: number, margin: number): Estimate => ({
  value: Math.exp(log),
  interval: [Math.exp(log - margin), Math.exp(log + margin)],
});
