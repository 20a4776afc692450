import { distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import { arrange } from './arrange';
import { chanceOfOwnShot, PLAUSIBLE_FROM } from './confidence';
import { INSPECTOR } from './network';
import type { Opening } from './openings';

/** In bullet widths. Two centres nearer than this cannot be told from one. */
const CLOSEST_SHOTS = 0.28;
/** The inspector can miss this share of an opening's shots. */
const UNDERCOUNT = 0.3;
/** The chance of a shot that shows no peak, where the inspector expects exactly that many. */
const CHANCE_OF_HIDDEN = 0.25;

/** From each shot to the nearest one before it, in bullet widths. */
const gapsIn = (shots: Point[]): number[] =>
  shots.map((a, index) => Math.min(...shots.slice(0, index).map((b) => distance(a, b))) / INSPECTOR.bulletPx);

/** The chance that an opening holds a first shot, a second, and so on while it has room. */
export function shotChancesIn({ cells, chance, shots }: Opening): number[] {
  if (chance < PLAUSIBLE_FROM) return [];
  const seen = arrange(cells, Math.max(1, Math.round(shots)));
  const gaps = gapsIn(seen);
  const chances = [chance];
  for (let rank = 2; ; rank++) {
    const surplus = shots - rank;
    const room = Math.min(1, 1 + surplus / (UNDERCOUNT * rank));
    if (room <= 0) return chances;
    const apart = gaps[rank - 1] ?? Math.min(...gapsIn(arrange(cells, rank)));
    if (apart < CLOSEST_SHOTS && rank >= seen.length) return chances;
    const focus = seen[rank - 1]?.focus;
    const ownPeak = focus === undefined ? 0 : chanceOfOwnShot({ rank, surplus, apart, focus });
    chances.push(Math.min(chances.at(-1)!, Math.max(ownPeak, chance * room * CHANCE_OF_HIDDEN)));
  }
}
