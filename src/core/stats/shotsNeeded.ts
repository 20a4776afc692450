import normalQuantile from '@stdlib/stats-base-dists-normal-quantile';
import type { Stratum } from '@/types/stats.types';
import { sumBy } from '@/utils/sumBy';
import { LOWER_TAIL } from './confidence';
import { freeShots, pool, stratumWeight } from './pool';

const POWER = 0.8;
/** Needing two tests to agree costs this many times the shots of the F test alone, by simulation. */
const COST_OF_AGREEMENT = 1.3;
const STEP = 10;
const MOST_WORTH_FIRING = 300;

/**
 * More shots a side, in groups like those so far, for a true σ ratio to be named four times in five
 * among so many questions. Null when that is more than anyone would fire.
 */
export function moreShotsNeeded(strata: readonly Stratum[], ratio: number, questions: number): number | null {
  const z = normalQuantile(1 - LOWER_TAIL / questions, 0, 1) + normalQuantile(POWER, 0, 1);
  const weightNeeded = COST_OF_AGREEMENT * (z / (2 * Math.log(ratio))) ** 2;
  const all = pool(strata.flat());
  for (let more = STEP; more <= MOST_WORTH_FIRING; more += STEP) {
    const added = {
      shots: more / strata.length,
      groups: (more / strata.length) * (1 - freeShots(all) / all.shots),
    };
    const grown = strata.map(
      (stratum) => stratum.map((side) => pool([side, { ...side, ...added }])) as Stratum,
    );
    if (sumBy(grown, stratumWeight) >= weightNeeded) return more;
  }
  return null;
}
