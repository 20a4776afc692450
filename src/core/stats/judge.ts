import type { Stratum } from '@/types/stats.types';
import { ALPHA } from './confidence';
import { radiusTest } from './radiusTest';
import { sigmaRatio } from './ratio';
import type { Ratio } from './ratio';

export interface Judgement {
  ratio: Ratio;
  /** The larger of the two tests' p, or 1 when they point opposite ways. */
  p: number;
}

/** Both sides of every stratum must have some spread. */
export function judge(strata: readonly Stratum[]): Judgement {
  const ratio = sigmaRatio(strata);
  const radii = radiusTest(strata);
  return { ratio, p: radii.t < 0 === ratio.value < 1 ? Math.max(ratio.p, radii.p) : 1 };
}

/** Those that name a winner, under Holm's correction for having asked several questions. */
export function decisive<Asked extends { p: number }>(asked: readonly Asked[]): Asked[] {
  const ranked = [...asked].sort((a, b) => a.p - b.p);
  const firstMiss = ranked.findIndex(({ p }, rank) => !(p < ALPHA / (ranked.length - rank)));
  return firstMiss < 0 ? ranked : ranked.slice(0, firstMiss);
}
