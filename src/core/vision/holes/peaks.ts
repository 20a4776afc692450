import { distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import { cellAt, CENTRE, middleOf, type AnswerMap } from './answerMap';
import { BULLET_AT_NETWORK, CELL_PX } from './network';

const LOWEST_PEAK = 0.2;
/** Two centres nearer than this cannot be told from one. */
const CLOSEST_SHOTS_PX = 0.33 * BULLET_AT_NETWORK;
/** Bounds the work on a photo of gravel or of a riddled backer. */
const MOST_PEAKS = 1500;

export interface Peak extends Point {
  height: number;
}

/** The top of a parabola through three cells: how far it is from the middle one, and how much higher. */
function summit(before: number, middle: number, after: number): { shift: number; rise: number } {
  const bend = 2 * middle - before - after;
  const shift = bend > 0 ? (after - before) / (2 * bend) : 0;
  return { shift, rise: (shift * (after - before)) / 4 };
}

function peakAt(map: AnswerMap, column: number, row: number): Peak | null {
  const near = (right: number, down: number): number => cellAt(map, column + right, row + down, CENTRE);
  const height = near(0, 0);
  for (let down = -1; down <= 1; down++)
    for (let right = -1; right <= 1; right++) if (near(right, down) > height) return null;
  const across = summit(near(-1, 0), height, near(1, 0));
  const down = summit(near(0, -1), height, near(0, 1));
  const { x, y } = middleOf(column, row);
  return {
    x: x + across.shift * CELL_PX,
    y: y + down.shift * CELL_PX,
    height: height + across.rise + down.rise,
  };
}

/** Likely centres of shots, highest first. */
export function findPeaks(map: AnswerMap): Peak[] {
  const { columns, values } = map;
  const found: Peak[] = [];
  for (let at = 0, end = values.length; at < end; at += 2) {
    if ((values[at] as number) < LOWEST_PEAK) continue;
    const peak = peakAt(map, (at / 2) % columns, Math.floor(at / 2 / columns));
    if (peak) found.push(peak);
  }
  const kept: Peak[] = [];
  for (const peak of found.sort((a, b) => b.height - a.height).slice(0, MOST_PEAKS))
    if (kept.every((higher) => distance(higher, peak) >= CLOSEST_SHOTS_PX)) kept.push(peak);
  return kept;
}
