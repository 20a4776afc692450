import { distance } from '@/core/geometry/points';
import { project } from '@/core/geometry/transform';
import type { Matrix, Point } from '@/types/geometry.types';
import { NOISE_FLOOR, samplerOf, type Picture, type Sampler } from './picture';

/** A point seen on the edge of some ink, and the line of the sheet that it should lie on: normal · p = offset. */
export interface Edge {
  inPhoto: Point;
  /** Out of the ink. */
  normal: Point;
  offset: number;
  /** 0 in the middle of its side and 1 at a corner. */
  outward: number;
  /** The edge's blur as a standard deviation, in inches. */
  blur: number;
  paperLevel: number;
}

export interface Tracing {
  probesPerSide: number;
  /** How far from its expected place an edge may be, in inches. */
  reach: number;
  /** How much lighter than the ink the paper must be. */
  leastContrast: number;
}

const STEP = 1 / 60;
/** Samples beyond the reach, which let a blurred edge level out. */
const RUN_OUT = 6;
/** The edge is where the slope is above this share of its peak. */
const SHOULDER = 0.25;
/** For a Gaussian, the slopes above the shoulder sum to this many peaks per standard deviation. */
const PEAKS_PER_DEVIATION = 2.27;
/** Corners are rounded by blur, so probes keep to this share of a side. */
const PROBED_SHARE = 0.8;

type Crossing = Pick<Edge, 'blur' | 'paperLevel'> & { shift: number };

function crossing(
  sample: Sampler,
  at: Point,
  normal: Point,
  { reach, leastContrast }: Tracing,
): Crossing | null {
  const middle = Math.round(reach / STEP) + RUN_OUT;
  const last = 2 * middle;
  const levels: number[] = [];
  for (let index = -middle; index <= middle; index++)
    levels.push(sample(at.x + normal.x * index * STEP, at.y + normal.y * index * STEP));
  const slope = (index: number): number =>
    index < 1 || index >= last ? 0 : levels[index + 1]! - levels[index - 1]!;

  // Ink against paper is a larger ratio than shade against sun, even where it is the smaller difference.
  let peak = -1;
  let steepest = 1;
  for (let index = RUN_OUT; index <= last - RUN_OUT; index++) {
    const ratio = (levels[index + 2]! + NOISE_FLOOR) / (levels[index - 2]! + NOISE_FLOOR);
    if (ratio > steepest) {
      steepest = ratio;
      peak = index;
    }
  }
  if (peak < 0) return null;
  while (slope(peak + 1) > slope(peak)) peak++;
  while (slope(peak - 1) > slope(peak)) peak--;

  const shoulder = slope(peak) * SHOULDER;
  if (!(shoulder > 0)) return null;
  let first = peak;
  while (slope(first - 1) > shoulder) first--;
  let end = first;
  let weight = 0;
  let moment = 0;
  for (let excess; (excess = slope(end) - shoulder) > 0; end++) {
    weight += excess;
    moment += excess * end;
  }
  const paperLevel = levels[end]!;
  if (!(paperLevel + NOISE_FLOOR > leastContrast * (levels[first - 1]! + NOISE_FLOOR))) return null;
  const blur = (STEP * (weight + shoulder * (end - first))) / slope(peak) / PEAKS_PER_DEVIATION;
  return { shift: (moment / weight - middle) * STEP, blur, paperLevel };
}

/** The edges found along each side of a dark, convex, clockwise outline. */
export function traceEdges(
  picture: Picture,
  sheetToPhoto: Matrix,
  outline: Point[],
  tracing: Tracing,
): Edge[][] {
  const sample = samplerOf(picture, sheetToPhoto);
  return outline.map((from, side) => {
    const to = outline[(side + 1) % outline.length]!;
    const length = distance(from, to);
    const normal = { x: (to.y - from.y) / length, y: (from.x - to.x) / length };
    const offset = normal.x * from.x + normal.y * from.y;
    const edges: Edge[] = [];
    for (let probe = 0; probe < tracing.probesPerSide; probe++) {
      const along = 0.5 + PROBED_SHARE * (probe / (tracing.probesPerSide - 1) - 0.5);
      const at = { x: from.x + (to.x - from.x) * along, y: from.y + (to.y - from.y) * along };
      const found = crossing(sample, at, normal, tracing);
      if (!found) continue;
      const { shift, blur, paperLevel } = found;
      const inPhoto = project(sheetToPhoto, { x: at.x + normal.x * shift, y: at.y + normal.y * shift });
      edges.push({ inPhoto, normal, offset, outward: Math.abs(2 * along - 1), blur, paperLevel });
    }
    return edges;
  });
}

/** How far outside its line an edge was seen, in inches. */
export function missOf({ inPhoto, normal, offset }: Edge, photoToSheet: Matrix): number {
  const { x, y } = project(photoToSheet, inPhoto);
  return normal.x * x + normal.y * y - offset;
}

/** The edges that are crossed by moving along an axis. */
export const facing = (edges: Edge[], axis: 'x' | 'y'): Edge[] =>
  edges.filter(({ normal }) => Math.abs(normal[axis]) > 0.5);
