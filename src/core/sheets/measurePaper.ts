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

/** For each side, the lines that could be its edge, innermost first. Tape and shadows make lines too. */
export type PaperEdges = Record<'left' | 'right' | 'top' | 'bottom', PaperEdge[]>;

type Sides = [left: PaperEdge, right: PaperEdge, top: PaperEdge, bottom: PaperEdge];

export interface MeasuredPaper {
  /** Clockwise from the top left, in printed inches. */
  outline: Point[];
  /** Null unless the edges form a whole Letter or A4 sheet. */
  printScale: number | null;
}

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

function printScaleOf([left, right, top, bottom]: Sides, madeFor: Paper | null): number | null {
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

function outlineOf([left, right, top, bottom]: Sides): Point[] {
  const corner = (side: PaperEdge, signX: number, end: PaperEdge, signY: number): Point => ({
    x: signX * (side.reach + side.slope * signY * end.reach - EDGE_INSET),
    y: signY * (end.reach + end.slope * signX * side.reach - EDGE_INSET),
  });
  return [
    corner(left, -1, top, -1),
    corner(right, 1, top, -1),
    corner(right, 1, bottom, 1),
    corner(left, -1, bottom, 1),
  ];
}

/** Where the paper ends and the size at which it was printed. `madeFor` is the PDF's paper, if known. */
export function measurePaper(edges: PaperEdges, madeFor: Paper | null): MeasuredPaper {
  const choices = edges.left.flatMap((left) =>
    edges.right.flatMap((right) =>
      edges.top.flatMap((top) => edges.bottom.map((bottom): Sides => [left, right, top, bottom])),
    ),
  );
  for (const sides of choices) {
    const printScale = printScaleOf(sides, madeFor);
    if (printScale) return { outline: outlineOf(sides), printScale };
  }

  // Without a whole sheet to go by, keep within what either paper would cover.
  const within = ([line]: PaperEdge[], reach: number): PaperEdge =>
    line && line.reach < reach ? line : { reach, slope: 0 };
  const [across, down] = [PAPER_SIZES.a4.width / 2, PAPER_SIZES.letter.height / 2];
  const { left, right, top, bottom } = edges;
  return {
    outline: outlineOf([
      within(left, across),
      within(right, across),
      within(top, down),
      within(bottom, down),
    ]),
    printScale: null,
  };
}
