import type { Point } from '@/types/geometry.types';
import type { Paper } from '@/types/sheet.types';
import { PAPER_SIZES } from './layout';

/** An edge of the paper, in printed inches. */
export interface PaperEdge {
  /** From the middle of the print. */
  reach: number;
  /** How much the reach grows per inch to the right, or down. */
  slope: number;
}

/** Null where an edge does not show. */
export type PaperEdges = Record<'left' | 'right' | 'top' | 'bottom', PaperEdge | null>;

/**
 * Cutting or folding a sheet makes the print look larger on it, so no scale above 100% is believed.
 * "Fit to page" never goes under the lower limit.
 */
const BELIEVED_SCALES = { least: 0.85, most: 1.008 };
/** The scales given by the width and by the height must agree this well. Letter and A4 are 9% apart. */
const SHAPE_TOLERANCE = 0.012;
/** In inches. Printers centre a shrunken page between margins that are not quite equal. */
const MOST_OFF_CENTRE = 0.2;
/** The printer's own accuracy. Nearer to 100% than this, a print is taken as true size. */
const TRUE_SIZE_TOLERANCE = 0.005;

/**
 * The size at which a sheet was printed, from the size of the Letter or A4 paper round it. `madeFor` is the
 * paper that the PDF was made for, if known. Null unless the edges form a whole sheet.
 */
export function printScaleFrom(
  { left, right, top, bottom }: PaperEdges,
  madeFor: Paper | null,
): number | null {
  if (!left || !right || !top || !bottom) return null;
  const width = left.reach + right.reach;
  const height = top.reach + bottom.reach;

  for (const paper of Object.values(PAPER_SIZES)) {
    if (Math.abs(paper.width / width / (paper.height / height) - 1) > SHAPE_TOLERANCE) continue;
    const scale = (paper.width + paper.height) / (width + height);
    // A page of another size may be laid against a corner of the paper rather than centred on it.
    const page = madeFor ? PAPER_SIZES[madeFor] : paper;
    const slack = (side: 'width' | 'height'): number =>
      MOST_OFF_CENTRE + (page === paper ? 0 : Math.abs(paper[side] / scale - page[side]) / 2);
    const centred =
      Math.abs(left.reach - right.reach) / 2 < slack('width') &&
      Math.abs(top.reach - bottom.reach) / 2 < slack('height');
    if (!centred || scale < BELIEVED_SCALES.least || scale > BELIEVED_SCALES.most) return null;
    return scale > 1 - TRUE_SIZE_TOLERANCE ? 1 : Math.round(scale * 1000) / 1000;
  }
  return null;
}

/** Keeps the shadow under the paper's edge out of the search for holes. */
const EDGE_INSET = 0.06;

/** The paper's corners, clockwise from the top left. Where an edge does not show, the least that it can be. */
export function paperOutline(edges: PaperEdges): Point[] {
  const narrowest = { reach: PAPER_SIZES.a4.width / 2, slope: 0 };
  const shortest = { reach: PAPER_SIZES.letter.height / 2, slope: 0 };
  const corner = (side: PaperEdge | null, signX: number, end: PaperEdge | null, signY: number): Point => {
    const [upright, level] = [side ?? narrowest, end ?? shortest];
    return {
      x: signX * (upright.reach + upright.slope * signY * level.reach - EDGE_INSET),
      y: signY * (level.reach + level.slope * signX * upright.reach - EDGE_INSET),
    };
  };
  const { left, right, top, bottom } = edges;
  return [
    corner(left, -1, top, -1),
    corner(right, 1, top, -1),
    corner(right, 1, bottom, 1),
    corner(left, -1, bottom, 1),
  ];
}
