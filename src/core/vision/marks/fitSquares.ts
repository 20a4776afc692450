import { invert } from '@/core/geometry/transform';
import { SQUARE_CENTRES, squareAt } from '@/core/sheets/layout';
import type { Matrix, Point } from '@/types/geometry.types';
import type { Photo } from '@/types/vision.types';
import { fitEdges, type EdgeFit } from './fitEdges';
import { closeUpOf, type Picture } from './picture';
import type { Placement } from './placements';
import { median } from './quantile';
import { squareEvidence, type SquareEvidence } from './squareEvidence';
import { facing, missOf, traceEdges, type Edge, type Tracing } from './traceEdges';

/** A sheet placed by the edges of three or four squares. It may be upside down or mirrored. */
export interface SquareFit {
  sheetToPhoto: Matrix;
  edges: Edge[];
  /** The centres of squares of which not even a remnant shows. */
  missing: Point[];
  /**
   * How much the squares prove by themselves.
   * `certain`: four whole squares, or three that fit exactly.
   * `likely`: three whole squares. Perspective can nearly fit those to a sheet lying on its side.
   * `doubtful`: two whole squares and the remnant of a third.
   */
  standing: 'certain' | 'likely' | 'doubtful';
}

/** About what the hole finder uses, so that both are drawn from one decoding of the photo. */
const CLOSE_UP_PX_PER_INCH = 56;
const CLOSE_UP_REACH = 0.65;

const ROUGH: Tracing = { probesPerSide: 4, reach: 0.15, leastContrast: 1.3 };
const FINE: Tracing = { probesPerSide: 8, reach: 0.08, leastContrast: 1.3 };

/** In inches. Paper bowed by a quarter of an inch puts edges about 0.02 off their lines. */
const ON_LINE = 0.03;
const MOST_TYPICAL_MISS = 0.014;
/** Squares this much too large or small for their spacing are someone else's. Blur is allowed for on top. */
const MOST_SPREAD = 0.02;
/** Taking the sheet's top for its side makes four squares oblong by 0.067 in at each edge. */
const MOST_OBLONG = 0.025;
/** Three squares fit exactly when this share of their probes is this many inches from its line. */
const EXACT = { share: 0.8, miss: 0.008 };

interface Square {
  centre: Point;
  picture: Picture;
}

async function lookAt(photo: Photo, centre: Point, sheetToPhoto: Matrix): Promise<Square> {
  const side = 2 * CLOSE_UP_REACH;
  const area = { x: centre.x - CLOSE_UP_REACH, y: centre.y - CLOSE_UP_REACH, width: side, height: side };
  return { centre, picture: await closeUpOf(photo, sheetToPhoto, area, CLOSE_UP_PX_PER_INCH) };
}

const trace = (squares: Square[], sheetToPhoto: Matrix, tracing: Tracing): Edge[][][] =>
  squares.map(({ centre, picture }) => traceEdges(picture, sheetToPhoto, squareAt(centre), tracing));

const count = (squares: SquareEvidence[], state: SquareEvidence['state']): number =>
  squares.filter((square) => square.state === state).length;

function judge(fit: EdgeFit, traced: Edge[][][], near: Edge[], looked: Square[]): SquareFit | null {
  const squares = traced.map((sides) => squareEvidence(sides, FINE.probesPerSide, fit, ON_LINE));
  const whole = count(squares, 'whole');
  if (whole < 2 || whole + count(squares, 'remnant') < 3) return null;

  const edges = squares.flatMap((square) => (whole < 3 || square.state === 'whole' ? square.edges : []));
  const photoToSheet = invert(fit.sheetToPhoto);
  const spread = fit.spreads[0]!;
  const misses = edges.map((edge) => Math.abs(missOf(edge, photoToSheet) - spread));
  const missAlong = (axis: 'x' | 'y'): number =>
    median(facing(near, axis).map((edge) => missOf(edge, photoToSheet)));
  const good =
    median(misses) < MOST_TYPICAL_MISS &&
    Math.abs(spread) < MOST_SPREAD + median(edges.map((edge) => edge.blur)) / 2 &&
    Math.abs(missAlong('x') - missAlong('y')) < MOST_OBLONG;
  if (!good) return null;

  const exact = misses.filter((miss) => miss < EXACT.miss).length >= EXACT.share * 3 * 4 * FINE.probesPerSide;
  const standing = whole < 3 ? 'doubtful' : whole === 4 || exact ? 'certain' : 'likely';
  const missing = looked.filter((_, index) => squares[index]?.state === 'absent').map(({ centre }) => centre);
  return { sheetToPhoto: fit.sheetToPhoto, edges, missing, standing };
}

/** Fits the perspective to the squares of a placement. Null when they are not our squares, well fitted. */
export async function fitSquares(photo: Photo, placement: Placement): Promise<SquareFit | null> {
  const squares = await Promise.all(
    placement.squares.map((centre) => lookAt(photo, centre, placement.sheetToPhoto)),
  );
  const roughEdges = trace(squares, placement.sheetToPhoto, ROUGH);
  const rough = fitEdges(placement.sheetToPhoto, [{ edges: roughEdges.flat(2), weight: 1 }]);
  if (!rough) return null;
  const roughly = roughEdges.map((sides) => squareEvidence(sides, ROUGH.probesPerSide, rough, ON_LINE * 1.5));
  if (count(roughly, 'whole') < 2) return null;

  // A square too damaged to be noticed in the overview can still be traced, now that its place is known.
  for (const centre of SQUARE_CENTRES)
    if (!placement.squares.includes(centre)) squares.push(await lookAt(photo, centre, rough.sheetToPhoto));
  const traced = trace(squares, rough.sheetToPhoto, FINE);
  const nearly = traced.map((sides) => squareEvidence(sides, FINE.probesPerSide, rough, ON_LINE * 2));
  const needRemnants = count(nearly, 'whole') < 3;
  const near = nearly.flatMap(({ edges, state }) => (needRemnants || state === 'whole' ? edges : []));
  const fit = fitEdges(rough.sheetToPhoto, [{ edges: near, weight: 1 }]);
  return fit && judge(fit, traced, near, squares);
}
