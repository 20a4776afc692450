import fCdf from '@stdlib/stats-base-dists-f-cdf';
import fQuantile from '@stdlib/stats-base-dists-f-quantile';
import type { Interval, Stratum } from '@/types/stats.types';
import { sumBy } from '@/utils/sumBy';
import { fromLog, LOWER_TAIL, tMargin, tProbability, UPPER_TAIL } from './confidence';
import { degreesOfFreedom, rawSigma } from './pool';
import { logSigma } from './sigma';

/** Side A's σ over side B's. */
export interface Ratio {
  value: number;
  p: number;
  /** Quantiles are slow, and most of a large comparison's intervals are never shown. */
  interval: () => Interval;
}

/** The exact F test. */
function withinOne([a, b]: Stratum): Ratio {
  const [dfA, dfB] = [degreesOfFreedom(a), degreesOfFreedom(b)];
  const value = rawSigma(a) / rawSigma(b);
  const limit = (tail: number): number => value / Math.sqrt(fQuantile(tail, dfA, dfB));
  return {
    value,
    p: 2 * Math.min(fCdf(value ** 2, dfA, dfB), fCdf(value ** -2, dfB, dfA)),
    interval: () => [limit(UPPER_TAIL), limit(LOWER_TAIL)],
  };
}

/** The inverse-variance mean of the log ratios. Plain pooling would favour the side with more of the better rifle. */
function acrossSeveral(strata: readonly Stratum[]): Ratio {
  const logs = strata.map(([sumsA, sumsB]) => {
    const [a, b] = [logSigma(sumsA), logSigma(sumsB)];
    return { log: a.value - b.value, weight: 1 / (a.variance + b.variance) };
  });
  const weight = sumBy(logs, (part) => part.weight);
  const log = sumBy(logs, (part) => part.weight * part.log) / weight;
  const error = 1 / Math.sqrt(weight);
  const df = sumBy(strata.flat(), degreesOfFreedom);
  return {
    value: Math.exp(log),
    p: tProbability(log / error, df),
    interval: () => fromLog(log, tMargin(df) * error).interval,
  };
}

export function sigmaRatio(strata: readonly Stratum[]): Ratio {
  const [first, second] = strata;
  return first && !second ? withinOne(first) : acrossSeveral(strata);
}
