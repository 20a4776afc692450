import gammaln from '@stdlib/math-base-special-gammaln';
import digamma from '@stdlib/math-base-special-digamma';
import trigamma from '@stdlib/math-base-special-trigamma';
import chiSquareQuantile from '@stdlib/stats-base-dists-chisquare-quantile';
import type { Estimate, Sums } from '@/types/stats.types';
import { LOWER_TAIL, UPPER_TAIL } from './confidence';
import { degreesOfFreedom, rawSigma } from './pool';

/** Multiples of σ, for shots that fall in a circular normal pattern. */
export const PER_SIGMA = {
  meanRadius: Math.sqrt(Math.PI / 2),
  cep50: Math.sqrt(-2 * Math.log(0.5)),
  r95: Math.sqrt(-2 * Math.log(0.05)),
  fiveShotSpread: 3.066,
};

/** The Rayleigh σ, unbiased, with its exact χ² interval. Null when no group has two shots. */
export function estimateSigma(sums: Sums): Estimate | null {
  const df = degreesOfFreedom(sums);
  if (df === 0) return null;
  const bias = Math.sqrt(2 / df) * Math.exp(gammaln((df + 1) / 2) - gammaln(df / 2));
  const limit = (tail: number): number => Math.sqrt(sums.rSquared / chiSquareQuantile(tail, df));
  return { value: rawSigma(sums) / bias, interval: [limit(UPPER_TAIL), limit(LOWER_TAIL)] };
}

export const scaled = ({ value, interval: [low, high] }: Estimate, factor: number): Estimate => ({
  value: value * factor,
  interval: [low * factor, high * factor],
});

/** ln σ without bias at any number of shots, so that few and many can be averaged together. */
export function logSigma(sums: Sums): { value: number; variance: number } {
  const half = degreesOfFreedom(sums) / 2;
  return {
    value: Math.log(rawSigma(sums)) - (digamma(half) - Math.log(half)) / 2,
    variance: trigamma(half) / 4,
  };
}
