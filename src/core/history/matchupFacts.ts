import { sumBy } from '@/utils/sumBy';
import type { Matchup } from './matchups';
import { rangeWords } from './percent';

const pText = (p: number): string => (p < 0.001 ? 'under 0.001' : p.toFixed(3));

/** The evidence behind a matchup, as labels and values. */
export function matchupFacts({ decided, ratio, p, strata }: Matchup): [string, string][] {
  const shots = (side: 0 | 1): string =>
    sumBy(strata, (stratum) => stratum[side].shots).toLocaleString('en-US');
  return [
    ['Result', decided ? 'Tighter' : 'Too close to call'],
    ['95% range', rangeWords(ratio.interval())],
    ['Shots used', `${shots(0)} and ${shots(1)}`],
    ['Ratio of spread', ratio.value.toFixed(2)],
    ['p, weaker test', pText(p)],
  ];
}
