import type { Point } from '@/types/geometry.types';
import { tMargin } from './confidence';
import { degreesOfFreedom, rawSigma, sumsOf } from './pool';

/** The 95% half-width, per axis, of a group's centre, in the offsets' unit. Null for one shot. */
export function zeroMargin(offsets: readonly Point[]): number | null {
  if (offsets.length < 2) return null;
  const sums = sumsOf(offsets);
  return (tMargin(degreesOfFreedom(sums)) * rawSigma(sums)) / Math.sqrt(sums.shots);
}
