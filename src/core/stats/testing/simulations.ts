import type { Stratum } from '@/types/stats.types';
import { ALPHA } from '../confidence';
import { decisive, judge } from '../judge';
import { pool, sumsOf } from '../pool';
import { moreShotsNeeded } from '../shotsNeeded';
import { fitTrend } from '../trend';
import { seededShooter } from './shooter';

type Shoot = (groups: number, sigma: number, shots?: number) => ReturnType<typeof pool>;

/** The percentage of seeded trials in which something happens. */
function percentOf(trials: number, wildShare: number, happens: (shoot: Shoot) => boolean): number {
  const { group } = seededShooter(7);
  const shoot: Shoot = (groups, sigma, shots = 5) =>
    pool(Array.from({ length: groups }, () => sumsOf(group(shots, sigma, wildShare))));
  return (100 * Array.from({ length: trials }).filter(() => happens(shoot)).length) / trials;
}

const named = (...strata: Stratum[]): boolean => decisive([judge(strata)]).length > 0;
const namesFirst = (...strata: Stratum[]): boolean => named(...strata) && judge(strata).ratio.value < 1;

function anyOfFive(shoot: Shoot): boolean {
  const loads = [1, 1, 1, 1, 1].map((sigma) => shoot(10, sigma));
  return decisive(loads.flatMap((a, index) => loads.slice(index + 1).map((b) => judge([[a, b]])))).length > 0;
}

function afterAdvice(shoot: Shoot): boolean {
  const first: Stratum = [shoot(2, 0.8), shoot(2, 1)];
  const groups = moreShotsNeeded([first], 0.8, 1)! / 5;
  return namesFirst([pool([first[0], shoot(groups, 0.8)]), pool([first[1], shoot(groups, 1)])]);
}

/** Twelve sessions of three groups. `session` gives each one's σ, shots in a group and distance. */
const trend = (shoot: Shoot, session: (index: number) => [number, number, number]) =>
  fitTrend(
    Array.from({ length: 12 }, (_, time) => {
      const [sigma, shots, distanceYd] = session(time);
      return { ...shoot(3, sigma, shots), time, distanceYd };
    }),
  )!.direction;

/** What is counted, the share of wild shots, the trial, and the least and most percent that is acceptable. */
const CASES: [string, number, (shoot: Shoot) => boolean, number, number][] = [
  ['Winner between equal loads', 0, (shoot) => named([shoot(10, 1), shoot(10, 1)]), 0, 5],
  ['The same, with wild shots', 0.05, (shoot) => named([shoot(10, 1), shoot(10, 1)]), 0, 5],
  [
    'The same, by the F test alone',
    0.05,
    (shoot) => judge([[shoot(10, 1), shoot(10, 1)]]).ratio.p < ALPHA,
    20,
    100,
  ],
  ['The same, 2 groups against 20', 0.05, (shoot) => named([shoot(2, 1), shoot(20, 1)]), 0, 8],
  ['Any winner among five equal loads, with wild shots', 0.05, anyOfFive, 0, 5],
  [
    'Winner between equal loads shared unevenly by two rifles',
    0,
    (shoot) => named([shoot(8, 1), shoot(2, 1)], [shoot(2, 3), shoot(8, 3)]),
    0,
    5,
  ],
  ['A load with 0.7 times the σ is named', 0, (shoot) => namesFirst([shoot(10, 0.7), shoot(10, 1)]), 75, 100],
  ['One with 0.8 times is named after the advised shots', 0, afterAdvice, 75, 90],
  [
    'Trend after a move from 3-shot to 10-shot groups',
    0,
    (shoot) => trend(shoot, (n) => [1, n < 6 ? 3 : 10, 100]) !== 'unclear',
    0,
    5,
  ],
  [
    'Trend after a move to a distance with twice the σ',
    0,
    (shoot) => trend(shoot, (n) => (n < 6 ? [1, 5, 100] : [2, 5, 600])) !== 'unclear',
    0,
    5,
  ],
  [
    '"Improving" when σ falls 40% over 12 sessions',
    0,
    (shoot) => trend(shoot, (n) => [0.6 ** (n / 11), 5, 100]) === 'improving',
    75,
    100,
  ],
];

export const SIMULATIONS = CASES.map(([what, wildShare, happens, least, most]) => ({
  what,
  least,
  most,
  run: (trials: number): number => percentOf(trials, wildShare, happens),
}));
