import { cornersOf } from '@/core/geometry/points';
import { chain, project, scaling, translation } from '@/core/geometry/transform';
import { MM_PER_INCH } from '@/core/measure/units';
import type { Matrix, Point, Size } from '@/types/geometry.types';
import type { Paper, SheetFormat } from '@/types/sheet.types';

// Lengths are printed inches from the centre of the page, with y down, unless their name says pixels.
// Sheets outlive releases, so the marks and aims of a layout version never move: see docs/sheet-format.md.

export const LAYOUT_VERSION = 1;

export const FORMAT_NAMES: Record<SheetFormat, string> = {
  app_1in: '1" grid',
  app_5spot: '5-spot',
  app_sightin: '100 yd sight-in',
  app_diamond: 'Long-range diamond',
};

export const PAPER_NAMES: Record<Paper, string> = { letter: 'Letter', a4: 'A4' };

export const PAPER_SIZES: Record<Paper, Size> = {
  letter: { width: 8.5, height: 11 },
  a4: { width: 210 / MM_PER_INCH, height: 297 / MM_PER_INCH },
};

export const SQUARE_SIDE = 0.5;
/** Clockwise from the top left. */
export const SQUARE_CENTRES: Point[] = cornersOf({ x: -3.5, y: -4, width: 7, height: 8 });

export const CHECK_RULER_IN = 6;
export const CHECK_RULER_Y = 4.8;

/** An aim is a diamond-shaped band. Its radii run from the centre to a tip. */
export interface Bulls {
  /** In the order of their printed numbers. */
  centres: Point[];
  outerRadius: number;
  innerRadius: number;
}

const MIDDLE = { x: 0, y: 0 };

export const BULLS: Record<SheetFormat, Bulls> = {
  app_1in: { centres: [MIDDLE], outerRadius: 1, innerRadius: 0.5 },
  app_5spot: {
    centres: [{ x: -2, y: -2.25 }, { x: 2, y: -2.25 }, MIDDLE, { x: -2, y: 2.25 }, { x: 2, y: 2.25 }],
    outerRadius: 0.8,
    innerRadius: 0.45,
  },
  app_sightin: { centres: [MIDDLE], outerRadius: 1.75, innerRadius: 1.25 },
  app_diamond: { centres: [MIDDLE], outerRadius: 1.25, innerRadius: 0.75 },
};

/** Clockwise from the top left. */
export const squareAt = ({ x, y }: Point): Point[] =>
  cornersOf({ x: x - SQUARE_SIDE / 2, y: y - SQUARE_SIDE / 2, width: SQUARE_SIDE, height: SQUARE_SIDE });

/** Clockwise from the top. */
export const diamondAt = ({ x, y }: Point, radius: number): Point[] => [
  { x, y: y - radius },
  { x: x + radius, y },
  { x, y: y + radius },
  { x: x - radius, y },
];

/** Per printed inch. Divide by the print scale to get pixels per true inch. */
export const SHEET_PX_PER_INCH = 100;
/** In sheet pixels, far enough in that the paper round a shrunken print has no negative coordinates. */
export const SHEET_CENTRE: Point = { x: 550, y: 750 };

export const INCHES_TO_SHEET_PX: Matrix = chain(
  scaling(SHEET_PX_PER_INCH),
  translation(SHEET_CENTRE.x, SHEET_CENTRE.y),
);

/** In sheet pixels, in the order of the bulls' printed numbers. */
export const aimsOf = (format: SheetFormat): Point[] =>
  BULLS[format].centres.map((centre) => project(INCHES_TO_SHEET_PX, centre));
