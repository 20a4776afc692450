import { decisive, judge } from '@/core/stats/judge';
import type { Judgement } from '@/core/stats/judge';
import type { Stratum } from '@/types/stats.types';
import { sharedStrata } from './sides';
import type { Side } from './sides';

/** Two sides on the circumstances that they share. The ratio is the tighter's σ over the wider's. */
export interface Matchup extends Judgement {
  tighter: Side;
  wider: Side;
  strata: Stratum[];
  decided: boolean;
}

function matchupOf(a: Side, b: Side, mayTurn: boolean = true): Matchup[] {
  const strata = sharedStrata(a, b);
  if (strata.length === 0) return [];
  const judgement = judge(strata);
  if (mayTurn && judgement.ratio.value > 1) return matchupOf(b, a, false);
  return [{ tighter: a, wider: b, strata, decided: false, ...judgement }];
}

/** Every two recorded sides that have something in common, the clearest first. */
export function matchupsOf(sides: readonly Side[]): Matchup[] {
  const rivals = sides.filter(({ recorded }) => recorded);
  const all = rivals.flatMap((a, index) => rivals.slice(index + 1).flatMap((b) => matchupOf(a, b)));
  for (const matchup of decisive(all)) matchup.decided = true;
  return all.sort((a, b) => a.p - b.p);
}

export const sidesIn = (matchups: readonly Matchup[]): Set<Side> =>
  new Set(matchups.flatMap(({ tighter, wider }) => [tighter, wider]));

/** Sets of sides that meet only each other, such as the loads of each rifle. The clearest comes first. */
export function contestsOf(matchups: readonly Matchup[]): Matchup[][] {
  const contests: Matchup[][] = [];
  let left = matchups;
  while (left.length > 0) {
    let contest = left.slice(0, 1);
    let size = 0;
    while (contest.length > size) {
      size = contest.length;
      const inside = sidesIn(contest);
      contest = left.filter(({ tighter, wider }) => inside.has(tighter) || inside.has(wider));
    }
    const taken = new Set(contest);
    left = left.filter((matchup) => !taken.has(matchup));
    contests.push(contest);
  }
  return contests;
}
