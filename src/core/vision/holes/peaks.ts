import { distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import { answerAt, cellAt, CENTRE, COVER, middleOf, type AnswerMap } from './answerMap';
import { chanceOfHole, chanceOfOwnShot } from './confidence';
import { BULLET_AT_NETWORK, CELL_PX } from './network';

const LOWEST_PEAK = 0.2;
/** Two centres nearer than this cannot be told from one. */
const CLOSEST_SHOTS_PX = 0.33 * BULLET_AT_NETWORK;
/** Bounds the work on a photo of gravel or of a riddled backer. */
const MOST_PEAKS = 1500;

interface Summit extends Point {
  height: number;
}

export interface Peak extends Summit {
  confidence: number;
}

/** The top of a parabola through three cells: how far it is from the middle one, and how much higher. */
function parabolaTop(before: number, middle: number, after: number): { shift: number; rise: number } {
  const bend = 2 * middle - before - after;
  const shift = bend > 0 ? (after - before) / (2 * bend) : 0;
  return { shift, rise: (shift * (after - before)) / 4 };
}

function summitAt(map: AnswerMap, column: number, row: number): Summit | null {
  const near = (right: number, down: number): number => cellAt(map, column + right, row + down, CENTRE);
  const height = near(0, 0);
  for (let down = -1; down <= 1; down++)
    for (let right = -1; right <= 1; right++) if (near(right, down) > height) return null;
  const across = parabolaTop(near(-1, 0), height, near(1, 0));
  const down = parabolaTop(near(0, -1), height, near(0, 1));
  const { x, y } = middleOf(column, row);
  return {
    x: x + across.shift * CELL_PX,
    y: y + down.shift * CELL_PX,
    height: height + across.rise + down.rise,
  };
}

/** Likely centres of shots, most certain first. */
export function findPeaks(map: AnswerMap): Peak[] {
  const { columns, values } = map;
  const found: Summit[] = [];
  for (let at = 0, end = values.length; at < end; at += 2) {
    if ((values[at] as number) < LOWEST_PEAK) continue;
    const summit = summitAt(map, (at / 2) % columns, Math.floor(at / 2 / columns));
    if (summit) found.push(summit);
  }
  const kept: Peak[] = [];
  for (const summit of found.sort((a, b) => b.height - a.height).slice(0, MOST_PEAKS)) {
    const toHigher = Math.min(...kept.map((higher) => distance(higher, summit)));
    if (toHigher < CLOSEST_SHOTS_PX) continue;
    const ownShot = toHigher < BULLET_AT_NETWORK ? chanceOfOwnShot(summit.height) : 1;
    kept.push({ ...summit, confidence: ownShot * chanceOfHole(summit.height, answerAt(map, summit, COVER)) });
  }
  return kept.sort((a, b) => b.confidence - a.confidence);
}
