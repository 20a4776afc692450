import type { Point, Rect, Size } from '@/types/geometry.types';
import { SCOUT } from './network';

const { cellPx, sidePx } = SCOUT;

/** The scout needs to see this far around a hole, so neighbouring tiles overlap by twice as much. */
const MARGIN_PX = 8;

export interface Tile {
  origin: Point;
  /** The part of the area for which this tile's answers are used. */
  keep: Rect;
}

const onCell = (length: number): number => cellPx * Math.round(length / cellPx);

function spansOf(length: number): { origin: number; from: number; to: number }[] {
  const count = Math.max(1, Math.ceil((length - 2 * MARGIN_PX) / (sidePx - 2 * MARGIN_PX)));
  // Any room to spare goes first to the two ends, so that holes at the area's edge are seen whole.
  const spare = count * sidePx - (count - 1) * 2 * MARGIN_PX - length;
  const overhang = count === 1 ? spare / 2 : Math.min(MARGIN_PX, spare / 2);
  const stride = count === 1 ? 0 : (length + 2 * overhang - sidePx) / (count - 1);
  const seam = (index: number): number => onCell((index - 0.5) * stride - overhang + sidePx / 2);
  return Array.from({ length: count }, (_, index) => ({
    origin: onCell(index * stride - overhang),
    from: index === 0 ? 0 : seam(index),
    to: index === count - 1 ? length : seam(index + 1),
  }));
}

/** The fewest tiles that cover an area whose sides are whole cells. */
export const tilesOver = ({ width, height }: Size): Tile[] =>
  spansOf(height).flatMap((down) =>
    spansOf(width).map((across) => ({
      origin: { x: across.origin, y: down.origin },
      keep: { x: across.from, y: down.from, width: across.to - across.from, height: down.to - down.from },
    })),
  );
