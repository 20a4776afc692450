import { leastSquares } from '@/core/geometry/leastSquares';
import type { PaperEdge, PaperEdges } from '@/core/sheets/measurePaper';
import type { Matrix, Point, Size } from '@/types/geometry.types';
import { isInPhoto, NOISE_FLOOR, samplerOf, type Picture, type Sampler } from './picture';

/** How far from the middle the paper's edges are sought: from just past the print, to A4 at 85%. */
export const PAPER_REACH: Point = { x: 5.2, y: 7.1 };
const PRINT_REACH: Point = { x: 3.8, y: 4.3 };

const STEP = 0.025;
const PROBES = 12;
/** Probes keep between the squares, clear of staples and curled corners. */
const PROBED_REACH: Point = { x: 3.3, y: 3.7 };
/** Both sides of a step must hold for this many samples, which lettering and ruled lines do not. */
const HOLD = 4;
/** The least change in brightness, as a share, that counts as an edge. */
const LEAST_STEP = 0.07;
const ON_LINE = 0.035;
/** Printers feed paper up to a degree askew, and bowed paper adds to that. */
const MOST_SLOPE = 0.035;
const LEAST_PROBES_ON_LINE = 7;
const MOST_LINES = 3;
const RED = 0;
const BLUE = 2;

/** Distances along a probe at which the colour changes for good. */
function stepsAlong(levels: number[][], start: number): number[] {
  const count = levels[0]!.length;
  const steps: number[] = [];
  for (let index = HOLD + 1; index < count - HOLD - 1; index++) {
    for (const channel of levels) {
      const rise = (at: number): number => channel[at + 1]! - channel[at - 1]!;
      const here = rise(index);
      if (Math.abs(here) < 4) continue;
      const sign = Math.sign(here);
      const [before, after] = [rise(index - 1) * sign, rise(index + 1) * sign];
      if (here * sign < before || here * sign <= after) continue;

      // The least that any sample beyond differs from any sample within.
      let within = -Infinity;
      let beyond = Infinity;
      for (let away = 2; away <= HOLD + 1; away++) {
        within = Math.max(within, channel[index - away]! * sign);
        beyond = Math.min(beyond, channel[index + away]! * sign);
      }
      if (!(beyond - within > LEAST_STEP * (Math.max(within * sign, beyond * sign) + NOISE_FLOOR))) continue;
      const peak = index + (before - after) / (2 * (before - 2 * here * sign + after));
      steps.push(start + peak * STEP);
      break;
    }
  }
  return steps;
}

/** The straight lines through steps of most probes, innermost first. Points are (along, out from the middle). */
function linesThrough(probes: Point[][]): PaperEdge[] {
  const lines: { points: Point[]; reach: number }[] = [];
  for (let first = 0; first < PROBES / 2; first++) {
    for (const a of probes[first]!) {
      for (const b of probes[first + PROBES / 2]!) {
        const slope = (b.y - a.y) / (b.x - a.x);
        if (Math.abs(slope) > MOST_SLOPE) continue;
        const reach = a.y - slope * a.x;
        const points = probes.flatMap(
          (steps) => steps.find(({ x, y }) => Math.abs(reach + slope * x - y) < ON_LINE) ?? [],
        );
        if (points.length < LEAST_PROBES_ON_LINE) continue;
        const same = lines.find((line) => Math.abs(reach - line.reach) < 2 * ON_LINE);
        if (!same) lines.push({ points, reach });
        else if (points.length > same.points.length) same.points = points;
      }
    }
  }
  return lines
    .sort((a, b) => a.reach - b.reach)
    .slice(0, MOST_LINES)
    .map(({ points }) => {
      const [reach, slope] = leastSquares(points.map(({ x, y }) => [1, x, y]))!;
      return { reach: reach!, slope: slope! };
    });
}

/** Looks outwards from the print for lines that could be the paper's edges. */
export function findPaperEdges(photo: Size, picture: Picture, sheetToPhoto: Matrix): PaperEdges {
  // Red and blue between them tell white paper from cardboard, wood and grass, and yellow paper from white.
  const channels: Sampler[] = [BLUE, RED].map((channel) => samplerOf(picture, sheetToPhoto, channel));
  const edge = (axis: 'x' | 'y', sign: number): PaperEdge[] => {
    const width = PROBED_REACH[axis === 'x' ? 'y' : 'x'];
    const start = PRINT_REACH[axis] - HOLD * STEP;
    const probes = Array.from({ length: PROBES }, (_, probe) => {
      const along = width * ((2 * probe) / (PROBES - 1) - 1);
      const at = (out: number): Point =>
        axis === 'x' ? { x: sign * out, y: along } : { x: along, y: sign * out };
      const levels = channels.map((sample) => {
        const profile: number[] = [];
        for (let out = start; out < PAPER_REACH[axis]; out += STEP)
          profile.push(axis === 'x' ? sample(sign * out, along) : sample(along, sign * out));
        return profile;
      });
      return stepsAlong(levels, start)
        .filter((out) => isInPhoto(photo, sheetToPhoto, at(out + 2 * STEP)))
        .map((out) => ({ x: along, y: out }));
    });
    return linesThrough(probes);
  };
  return { left: edge('x', -1), right: edge('x', 1), top: edge('y', -1), bottom: edge('y', 1) };
}
