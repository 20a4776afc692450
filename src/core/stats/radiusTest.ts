import type { Stratum, Sums } from '@/types/stats.types';
import { sumBy } from '@/utils/sumBy';
import { tProbability } from './confidence';
import { freeShots, stratumWeight } from './pool';

const variance = (sum: number, squares: number, count: number): number =>
  count > 1 ? Math.max(0, squares - sum ** 2 / count) / (count - 1) : 0;

/** The mean radius and its variance: from the shots, or from the groups when those disagree more. */
function radii(sums: Sums): { mean: number; variance: number; df: number } {
  const { groups, shots, sizedGroups } = sums;
  const count = shots - (groups - sizedGroups);
  const df = freeShots(sums);
  const ofShots = variance(sums.u, sums.uSquared, count) / df;
  const ofGroups = variance(sums.meanU, sums.meanUSquared, sizedGroups) / sizedGroups;
  return { mean: sums.u / count, variance: Math.max(ofShots, ofGroups), df };
}

/** Rounding leaves about this much where there is no variance at all. */
const NO_VARIANCE = 1e-12;

/**
 * Welch's test on the radii, which a wild shot cannot sway as it sways the F test. `t` is negative when
 * side A is tighter. Each stratum is measured against its own mean radius.
 */
export function radiusTest(strata: readonly Stratum[]): { t: number; p: number } {
  const totalWeight = sumBy(strata, stratumWeight);
  const terms = strata.flatMap((stratum) => {
    const [a, b] = [radii(stratum[0]), radii(stratum[1])];
    const scale = stratumWeight(stratum) / totalWeight / ((a.mean + b.mean) / 2);
    return [
      { mean: a.mean * scale, variance: a.variance * scale ** 2, df: a.df },
      { mean: -b.mean * scale, variance: b.variance * scale ** 2, df: b.df },
    ];
  });
  const total = sumBy(terms, (term) => term.variance);
  if (total < NO_VARIANCE) return { t: 0, p: 1 };
  const t = sumBy(terms, (term) => term.mean) / Math.sqrt(total);
  return { t, p: tProbability(t, total ** 2 / sumBy(terms, (term) => term.variance ** 2 / term.df)) };
}
