import type { Point } from '@/types/geometry.types';
import { sumBy } from '@/utils/sumBy';
import type { Cell } from './answerMap';
import { INSPECTOR } from './network';

const { bulletPx, peakWidthPx } = INSPECTOR;
const ROUNDS = 12;
/** Cells with less than this part of the highest share change nothing but the time. */
const LEAST_SHARE = 0.02;
const STARTS_APART_PX = 0.4 * bulletPx;
const FOCUS_WIDTH_PX = 2.5;

export interface PlacedShot extends Point {
  /** How sharply the inspector's answers gather on it. A lone, certain shot has 1. */
  focus: number;
}

interface Claimant extends Point {
  pull: number;
  won: Point & { share: number };
}

const squaredDistance = (a: Point, b: Point): number => (a.x - b.x) ** 2 + (a.y - b.y) ** 2;

const nearness = (a: Point, b: Point, widthPx: number): number =>
  Math.exp(squaredDistance(a, b) / (-2 * widthPx * widthPx));

/** Each shot starts on the cell that the earlier ones leave most unexplained. */
function startsIn(cells: Cell[], count: number): Claimant[] {
  const left = cells.map(({ x, y, share }) => ({ x, y, share }));
  return Array.from({ length: count }, () => {
    const start = left.reduce((best, cell) => (cell.share > best.share ? cell : best));
    for (const cell of left) cell.share *= 1 - nearness(start, cell, STARTS_APART_PX);
    return { x: start.x, y: start.y, pull: 1, won: { x: 0, y: 0, share: 0 } };
  });
}

/** Leaving out the far ones keeps a long chain of shots quick. */
function rivalsFor(cell: Cell, shots: Claimant[]): Claimant[] {
  const squares = shots.map((shot) => squaredDistance(shot, cell));
  const farthest = Math.min(...squares) + bulletPx ** 2;
  return shots.filter((_, index) => squares[index]! <= farthest);
}

function shareOut(cell: Cell, rivals: Claimant[]): void {
  const claims = rivals.map((shot) => shot.pull * nearness(shot, cell, peakWidthPx) + 1e-200);
  const claimed = claims.reduce((sum, claim) => sum + claim);
  rivals.forEach(({ won }, index) => {
    const share = (cell.share * claims[index]!) / claimed;
    won.x += share * cell.x;
    won.y += share * cell.y;
    won.share += share;
  });
}

/** Where so many shots lie in an opening if each is to explain an equal part of it. The plainest is first. */
export function arrange(opening: Cell[], count: number): PlacedShot[] {
  const highest = opening.reduce((most, { share }) => Math.max(most, share), 0);
  const cells = opening.filter(({ share }) => share >= LEAST_SHARE * highest);
  const shots = startsIn(cells, count);
  const rivals = cells.map((cell) => rivalsFor(cell, shots));
  for (let round = 0; round < (count > 1 ? ROUNDS : 1); round++) {
    cells.forEach((cell, index) => shareOut(cell, rivals[index]!));
    for (const shot of shots) {
      const { x, y, share } = shot.won;
      shot.x = x / share;
      shot.y = y / share;
      shot.pull /= Math.sqrt(share);
      shot.won = { x: 0, y: 0, share: 0 };
    }
  }
  const gain = 1 + (peakWidthPx / FOCUS_WIDTH_PX) ** 2;
  const focusOn = (shot: Point): number =>
    gain * sumBy(cells, (cell) => cell.share * nearness(shot, cell, FOCUS_WIDTH_PX));
  return shots
    .map((shot) => ({ x: shot.x, y: shot.y, focus: focusOn(shot) }))
    .sort((a, b) => b.focus - a.focus);
}

const AGREEING_PX = 2;
const WEIGHT_OF_ARRANGED = 0.7;

/**
 * Moves a shot to where the cells that point near it agree. Arranging draws outer shots inward, towards their
 * uncertain neighbours, while the cells along the rim know of one shot only.
 */
export function pinpoint(opening: Cell[], shot: Point): Point {
  let weight = WEIGHT_OF_ARRANGED;
  let [x, y] = [weight * shot.x, weight * shot.y];
  for (const { cover, precision, nearestShot } of opening) {
    const vote = cover * precision * nearness(shot, nearestShot, AGREEING_PX);
    x += vote * nearestShot.x;
    y += vote * nearestShot.y;
    weight += vote;
  }
  return { x: x / weight, y: y / weight };
}
