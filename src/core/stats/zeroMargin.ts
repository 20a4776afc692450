import tQuantile from '@stdlib/stats-base-dists-t-quantile';
import type { Point } from '@/types/geometry.types';
import { UPPER_TAIL } from './confidence';
import { degreesOfFreedom, rawSigma, sumsOf } from './pool';

/** The 95% half-width, per axis, of a group's centre, in the offsets' unit. Null for one shot. */
export function zeroMargin(offsets: readonly Point[]): number | null {
  if (offsets.length < 2) return null;
  const sums = sumsOf(offsets);
  return (tQuantile(UPPER_TAIL, degreesOfFreedom(sums)) * rawSigma(sums)) / Math.sqrt(sums.shots);
}
