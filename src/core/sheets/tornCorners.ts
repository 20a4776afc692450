import type { Point } from '@/types/geometry.types';

/** In printed inches: just outside the grids and bulls. */
const NOTCH = { x: 2.75, y: 3.25 };

/**
 * A square that is gone has usually been torn off with its corner, which bares the backer's holes.
 * `outline` runs clockwise from the top left, and all points are printed inches from the centre.
 */
export function withoutTornCorners(outline: readonly Point[], missingSquares: readonly Point[]): Point[] {
  return outline.flatMap((corner, index) => {
    if (!missingSquares.some(({ x, y }) => x * corner.x > 0 && y * corner.y > 0)) return [corner];
    const inner = { x: Math.sign(corner.x) * NOTCH.x, y: Math.sign(corner.y) * NOTCH.y };
    const notch = [{ x: corner.x, y: inner.y }, inner, { x: inner.x, y: corner.y }];
    return index % 2 === 0 ? notch : notch.reverse();
  });
}
