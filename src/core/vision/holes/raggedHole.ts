import { distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import { answerAt, cellAt, CENTRE, COVER, middleOf, type AnswerMap } from './answerMap';
import { BULLET_AT_NETWORK, CELL_PX } from './network';
import { CLOSEST_SHOTS_PX } from './peaks';

const RADIUS_PX = BULLET_AT_NETWORK / 2;
const DISC_CELLS = Math.PI * (RADIUS_PX / CELL_PX) ** 2;
/** How much of a disc must lie within the outline. */
const LEAST_INSIDE = 0.8;
/** How much the network's sense of a centre counts beside the outline. */
const CENTRE_WEIGHT = 0.5;
/** A single round hole scores under this, even when the stated bullet is a quarter too small. */
const LEAST_SUPPORT = 0.1;

export interface FittedShot extends Point {
  support: number;
}

/** The cells within a radius of a point, each with its share inside that circle. */
function forDisc(
  centre: Point,
  radius: number,
  visit: (column: number, row: number, share: number) => void,
): void {
  const first = (at: number): number => Math.floor((at - radius) / CELL_PX);
  const last = (at: number): number => Math.floor((at + radius) / CELL_PX);
  for (let row = first(centre.y); row <= last(centre.y); row++)
    for (let column = first(centre.x); column <= last(centre.x); column++) {
      const away = Math.hypot((column + 0.5) * CELL_PX - centre.x, (row + 0.5) * CELL_PX - centre.y);
      const share = Math.min(1, 0.5 + (radius - away) / CELL_PX);
      if (share > 0) visit(column, row, share);
    }
}

/**
 * The best place for one more bullet-sized disc within a bullet's width of a known shot: inside the outline, and
 * covering a part of it that the known shots leave unexplained. Null when the outline supports none.
 */
export function fitShotBeside(map: AnswerMap, shot: Point, known: Point[]): FittedShot | null {
  const neighbours = known.filter((other) => distance(other, shot) < 2 * BULLET_AT_NETWORK);
  const explained = new Map<number, number>();
  for (const other of neighbours)
    forDisc(other, RADIUS_PX, (column, row, share) => {
      const cell = row * map.columns + column;
      explained.set(cell, Math.max(share, explained.get(cell) ?? 0));
    });

  let best: FittedShot | null = null;
  forDisc(shot, BULLET_AT_NETWORK, (column, row) => {
    if (cellAt(map, column, row, COVER) < LEAST_INSIDE) return;
    const centre = middleOf(column, row);
    if (neighbours.some((other) => distance(other, centre) < CLOSEST_SHOTS_PX)) return;
    let inside = 0;
    let gained = 0;
    forDisc(centre, RADIUS_PX, (across, down, share) => {
      const cover = cellAt(map, across, down, COVER);
      inside += share * cover;
      gained += Math.max(0, share - (explained.get(down * map.columns + across) ?? 0)) * (2 * cover - 1);
    });
    const support = gained / DISC_CELLS + CENTRE_WEIGHT * answerAt(map, centre, CENTRE);
    if (inside / DISC_CELLS >= LEAST_INSIDE && support > (best?.support ?? LEAST_SUPPORT))
      best = { ...centre, support };
  });
  return best;
}
