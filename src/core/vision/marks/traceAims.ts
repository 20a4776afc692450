import { chain, invert, translation } from '@/core/geometry/transform';
import { BULLS, diamondAt } from '@/core/sheets/layout';
import type { Matrix, Point } from '@/types/geometry.types';
import type { SheetFormat } from '@/types/sheet.types';
import type { Picture } from './picture';
import { median } from './quantile';
import { missOf, traceEdges, type Edge, type Tracing } from './traceEdges';

/** Paper bowed by a quarter of an inch and seen from the side moves the aim by about 0.2 in. */
const ROUGH: Tracing = { probesPerSide: 5, reach: 0.25, leastContrast: 1.1 };
const FINE = { reach: 0.07, leastContrast: 1.1 };
const PROBES_PER_SHEET_SIDE = 16;
const LEAST_PROBES_PER_SIDE = 6;
const ON_LINE = 0.03;
/** The diamond may seem this many inches larger or smaller than it is printed, at each side. */
const MOST_SPREAD = 0.05;
const LEAST_SHARE_FOUND = 0.55;

/** Where the diamond is, from how far each pair of opposite sides has moved. */
function shiftOf(sides: Edge[][], photoToSheet: Matrix): Point | null {
  const shift = { x: 0, y: 0 };
  for (const side of [0, 1]) {
    const normal = (sides[side]![0] ?? sides[side + 2]![0])?.normal;
    if (!normal) return null;
    const move = median(
      [...sides[side]!, ...sides[side + 2]!].map(
        (edge) => missOf(edge, photoToSheet) * (edge.normal.x * normal.x + edge.normal.y * normal.y),
      ),
    );
    shift.x += normal.x * move;
    shift.y += normal.y * move;
  }
  return shift;
}

function traceAim(picture: Picture, sheetToPhoto: Matrix, outline: Point[], probesPerSide: number): Edge[] {
  const shift = shiftOf(traceEdges(picture, sheetToPhoto, outline, ROUGH), invert(sheetToPhoto));
  if (!shift) return [];
  const shifted = chain(translation(shift.x, shift.y), sheetToPhoto);
  const photoToSheet = invert(shifted);
  const sides = traceEdges(picture, shifted, outline, { ...FINE, probesPerSide }).map((edges) => {
    const misses = edges.map((edge) => missOf(edge, photoToSheet));
    const usual = median(misses);
    return { usual, edges: edges.filter((_, index) => Math.abs(misses[index]! - usual) < ON_LINE) };
  });
  const edges = sides.flatMap((side) => side.edges);
  const rightSize = [0, 1].every(
    (side) => Math.abs(sides[side]!.usual + sides[side + 2]!.usual) < 2 * MOST_SPREAD,
  );
  const whole = sides.every((side) => side.edges.length >= probesPerSide / 4);
  return rightSize && whole && edges.length >= LEAST_SHARE_FOUND * 4 * probesPerSide ? edges : [];
}

/** The outer edges of a format's aims, less any that are shot away. None unless most of the aims are there. */
export function traceAims(picture: Picture, sheetToPhoto: Matrix, format: SheetFormat): Edge[] {
  const { centres, outerRadius } = BULLS[format];
  const probes = Math.max(LEAST_PROBES_PER_SIDE, Math.round(PROBES_PER_SHEET_SIDE / centres.length));
  const aims = centres.map((centre) =>
    traceAim(picture, sheetToPhoto, diamondAt(centre, outerRadius), probes),
  );
  return aims.filter((edges) => edges.length > 0).length > centres.length / 2 ? aims.flat() : [];
}
