import { distance, nearestIndex } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import { sumBy } from '@/utils/sumBy';
import { addAnswer, type AnswerMap } from '../answerMap';
import { INSPECTOR, SUM_PER_SHOT } from '../network';
import { openingsIn, type Opening } from '../openings';

const { bulletPx, cellPx, peakWidthPx } = INSPECTOR;

/** A shot as the inspector sees it. What is left out is as for a plain, certain one. */
interface Seen extends Point {
  cover?: number;
  radius?: number;
  /** How much of a shot the inspector expects there. */
  share?: number;
}

/** The openings that flawless networks would find in an area of 400 by 160 px. */
export function openingsOf(shots: Seen[]): Opening[] {
  const map: AnswerMap = new Map();
  for (let y = cellPx / 2; y < 160; y += cellPx)
    for (let x = cellPx / 2; x < 400; x += cellPx) {
      const away = (shot: Point): number => distance(shot, { x, y });
      const peak = (shot: Seen): number =>
        (shot.share ?? 1) * Math.exp(-0.5 * (away(shot) / peakWidthPx) ** 2);
      const cover = (shot: Seen): number =>
        Math.min(shot.cover ?? 0.999, 0.5 + ((shot.radius ?? bulletPx / 2) - away(shot)) / cellPx);
      addAnswer(map, {
        x,
        y,
        share: sumBy(shots, peak) / SUM_PER_SHOT,
        cover: Math.max(0, ...shots.map(cover)),
        nearestShot: { ...shots[nearestIndex(shots, { x, y })]! },
        precision: 1,
        weight: 1,
      });
    }
  return openingsIn(
    map,
    shots.map(({ x, y }) => ({ x, y, heat: 0.85 })),
  );
}
