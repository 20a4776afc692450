import { invert } from '@/core/geometry/transform';
import { SQUARE_CENTRES, squareAt } from '@/core/sheets/layout';
import type { Matrix, Point } from '@/types/geometry.types';
import type { Photo } from '@/types/vision.types';
import { fitEdges, type EdgeFit } from './fitEdges';
import { closeUpOf, type Picture } from './picture';
import type { Placement } from './placements';
import { median } from './quantile';
import { facing, missOf, traceEdges, type Edge, type Tracing } from './traceEdges';

/** A sheet placed by the edges of three or four squares. It may be upside down or mirrored. */
export interface SquareFit {
  sheetToPhoto: Matrix;
  edges: Edge[];
}

/** About what the hole finder uses, so that both are drawn from one decoding of the photo. */
export const CLOSE_UP_PX_PER_INCH = 56;
const CLOSE_UP_REACH = 0.65;

const ROUGH: Tracing = { probesPerSide: 4, reach: 0.15, leastContrast: 1.3 };
const FINE: Tracing = { probesPerSide: 8, reach: 0.08, leastContrast: 1.3 };

/** In inches. Paper bowed by a quarter of an inch puts edges about 0.02 off their lines. */
const ON_LINE = 0.03;
const MOST_TYPICAL_MISS = 0.014;
/** Squares this much too large or small for their spacing are someone else's. Blur is allowed for on top. */
const MOST_SPREAD = 0.02;
/** Taking the sheet's top for its side makes the squares oblong by 0.067 in at each edge. */
const MOST_OBLONG = 0.025;

interface Square {
  centre: Point;
  picture: Picture;
}

/** The edges of each square that has enough of them on their lines to count as found. */
function soundSquares(traced: Edge[][][], fit: EdgeFit, tracing: Tracing, tolerance: number): Edge[][] {
  const photoToSheet = invert(fit.sheetToPhoto);
  return traced.flatMap((sides) => {
    const sound = sides.map((side) =>
      side.filter((edge) => Math.abs(missOf(edge, photoToSheet) - fit.spreads[0]!) < tolerance),
    );
    const edges = sound.flat();
    // A round hole can match the middles of the sides or their ends, but not both.
    const ends = edges.filter(({ outward }) => outward > 0.7).length;
    const middles = edges.filter(({ outward }) => outward < 0.3).length;
    const square = ends >= 3 && middles >= 3 && sound.filter((side) => side.length > 1).length >= 3;
    return square && edges.length >= tracing.probesPerSide * 2 ? [edges] : [];
  });
}

/** Fits the perspective to the squares of a placement. Null when they are not our squares, well fitted. */
export async function fitSquares(photo: Photo, placement: Placement): Promise<SquareFit | null> {
  const lookAt = async (centre: Point, sheetToPhoto: Matrix): Promise<Square> => {
    const side = 2 * CLOSE_UP_REACH;
    const area = { x: centre.x - CLOSE_UP_REACH, y: centre.y - CLOSE_UP_REACH, width: side, height: side };
    return { centre, picture: await closeUpOf(photo, sheetToPhoto, area, CLOSE_UP_PX_PER_INCH) };
  };
  const trace = (squares: Square[], sheetToPhoto: Matrix, tracing: Tracing): Edge[][][] =>
    squares.map(({ centre, picture }) => traceEdges(picture, sheetToPhoto, squareAt(centre), tracing));

  const squares = await Promise.all(
    placement.squares.map((centre) => lookAt(centre, placement.sheetToPhoto)),
  );
  const roughEdges = trace(squares, placement.sheetToPhoto, ROUGH);
  const rough = fitEdges(placement.sheetToPhoto, [{ edges: roughEdges.flat(2), weight: 1 }]);
  if (!rough || soundSquares(roughEdges, rough, ROUGH, ON_LINE * 1.5).length < 3) return null;

  // A square too damaged to be noticed in the overview can still be traced, now that its place is known.
  for (const centre of SQUARE_CENTRES)
    if (!placement.squares.includes(centre)) squares.push(await lookAt(centre, rough.sheetToPhoto));
  const traced = trace(squares, rough.sheetToPhoto, FINE);
  const near = soundSquares(traced, rough, FINE, ON_LINE * 2);
  const fit = fitEdges(rough.sheetToPhoto, [{ edges: near.flat(), weight: 1 }]);
  if (!fit) return null;

  const sound = soundSquares(traced, fit, FINE, ON_LINE);
  const edges = sound.flat();
  const photoToSheet = invert(fit.sheetToPhoto);
  const spread = fit.spreads[0]!;
  const typicalMiss = median(edges.map((edge) => Math.abs(missOf(edge, photoToSheet) - spread)));
  const missAlong = (axis: 'x' | 'y'): number =>
    median(facing(near.flat(), axis).map((edge) => missOf(edge, photoToSheet)));
  const blur = median(edges.map((edge) => edge.blur));
  const good =
    sound.length >= 3 &&
    typicalMiss < MOST_TYPICAL_MISS &&
    Math.abs(spread) < MOST_SPREAD + blur / 2 &&
    Math.abs(missAlong('x') - missAlong('y')) < MOST_OBLONG;
  return good ? { sheetToPhoto: fit.sheetToPhoto, edges } : null;
}
