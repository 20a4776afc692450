import type { Ratio } from '@/core/stats/ratio';
import { moreShotsNeeded } from '@/core/stats/shotsNeeded';
import type { Stratum } from '@/types/stats.types';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/sumBy';
import { conditionOf, dimensionTitle, matchedWords, sideNoun } from './dimensions';
import type { Dimension } from './dimensions';
import { doubtedGroups, leftOutText } from './leftOut';
import type { Omission } from './leftOut';
import { contestsOf, matchupsOf, sidesIn } from './matchups';
import type { Matchup } from './matchups';
import { changeWords, percentOff } from './percent';
import type { Side } from './sides';

interface Finding {
  outcome: 'winner' | 'close' | 'none';
  sentence: string;
}

export interface Verdict {
  /** One for each set of sides that can be compared with each other. */
  findings: Finding[];
  leftOut: string | null;
  caveat: string | null;
  /** What two sides had to share, in words. */
  matchedOn: string;
  matchups: Matchup[];
}

const NOT_A_CAUSE = 'This is what happened on those days, which may have differed in other ways too.';

/** What follows "Too close to call". The ratio is the tighter side's σ over the wider's. */
export function closeCallAdvice(strata: readonly Stratum[], ratio: Ratio, questions: number): string {
  const more = moreShotsNeeded(strata, ratio.value, questions);
  return more
    ? `about ${more} more shots of each would tell`
    : `they are likely within ${percentOff(ratio.interval()[0])}% of each other`;
}

function tooClose({ tighter, wider, strata, ratio }: Matchup, questions: number, duel: boolean): string {
  const between = duel ? '' : ` between ${tighter.name} and ${wider.name}`;
  return `Too close to call${between}: ${closeCallAdvice(strata, ratio, questions)}`;
}

/** The narrowest win of the side that has lost least and won most. */
function leadingWin(decided: readonly Matchup[]): Matchup | undefined {
  const losses = groupBy(decided, ({ wider }) => wider);
  const lossCount = (side: Side): number => losses.get(side)?.length ?? 0;
  const [leader] = [...groupBy(decided, ({ tighter }) => tighter)].sort(
    ([a, winsA], [b, winsB]) => lossCount(a) - lossCount(b) || winsB.length - winsA.length,
  );
  return leader?.[1].sort((a, b) => b.ratio.value - a.ratio.value)[0];
}

function winning(win: Matchup, contest: readonly Matchup[], duel: boolean): string {
  const { tighter: leader, wider, ratio } = win;
  const { change, range } = changeWords({ value: ratio.value, interval: ratio.interval() });
  if (duel) return `${leader.name} is ${change} (${range})`;
  const lead = `${change} than ${wider.name} (${range})`;
  const wins = contest.filter(({ decided, tighter }) => decided && tighter === leader).length;
  const size = sidesIn(contest).size;
  if (size > 2 && wins === size - 1) return `${leader.name} is the tightest of ${size}: ${lead}`;
  const undecided = contest.filter((other) => !other.decided && sidesIn([other]).has(leader));
  const [rival, ...others] = [...sidesIn(undecided)].filter((side) => side !== leader);
  const against = rival && (others.length > 0 ? `${others.length + 1} others` : rival.name);
  return `${leader.name} is ${lead}${against ? `, but too close to call against ${against}` : ''}`;
}

function whyNone(rivals: readonly Side[], dimension: Dimension): string {
  if (rivals.length < 2)
    return `Nothing to compare yet: a verdict needs groups from two ${sideNoun(dimension)}`;
  return rivals.filter(({ usable }) => usable.size > 0).length < 2
    ? 'No verdict yet: two sides each need a reviewed group of two shots or more, all placed'
    : `No verdict: no two sides were shot with the same ${matchedWords(dimension, 'and')}`;
}

function omissions(sides: readonly Side[], matchups: readonly Matchup[], dimension: Dimension): Omission[] {
  const rivals = sides.filter(({ recorded }) => recorded);
  const used = new Set(matchups.flatMap(({ strata }) => strata.flat()));
  const unmatched = rivals.flatMap(({ usable }) => [...usable.values()].filter((sums) => !used.has(sums)));
  const subject = dimension === 'pair' ? 'firearm or ammunition' : dimensionTitle(dimension).toLowerCase();
  return [
    ...doubtedGroups(rivals.flatMap(({ cells }) => cells)),
    [
      matchups.length > 0 ? sumBy(unmatched, ({ groups }) => groups) : 0,
      `whose ${matchedWords(dimension, 'or')} no other side shares`,
    ],
    [sumBy(sides, ({ recorded, sums }) => (recorded ? 0 : sums.groups)), `with no ${subject} recorded`],
  ];
}

export function verdictOn(sides: readonly Side[], dimension: Dimension, flyers: boolean): Verdict {
  const rivals = sides.filter(({ recorded }) => recorded);
  // With only two sides on the screen, the other one needs no naming.
  const duel = rivals.length === 2;
  const matchups = matchupsOf(sides);
  const findings = contestsOf(matchups).flatMap((contest): Finding[] => {
    const win = leadingWin(contest.filter(({ decided }) => decided));
    if (win) return [{ outcome: 'winner', sentence: winning(win, contest, duel) }];
    return contest
      .slice(0, 1)
      .map((clearest) => ({ outcome: 'close', sentence: tooClose(clearest, matchups.length, duel) }));
  });
  return {
    findings: findings.length > 0 ? findings : [{ outcome: 'none', sentence: whyNone(rivals, dimension) }],
    leftOut: leftOutText(omissions(sides, matchups, dimension), flyers),
    caveat: conditionOf(dimension) && matchups.some(({ decided }) => decided) ? NOT_A_CAUSE : null,
    matchedOn: matchedWords(dimension, 'and'),
    matchups,
  };
}
