import { leastSquares } from '@/core/geometry/leastSquares';
import { chain, invert, project } from '@/core/geometry/transform';
import type { Matrix } from '@/types/geometry.types';
import { median } from './quantile';
import type { Edge } from './traceEdges';

/** Edges of one ink. Blur and the printer move all of them in or out alike, and the fit allows for that. */
export interface InkEdges {
  edges: Edge[];
  weight: number;
}

export interface EdgeFit {
  sheetToPhoto: Matrix;
  /** For each ink, how far its edges lie outside their lines, in inches. */
  spreads: number[];
}

const REWEIGHTINGS = 4;
/** An edge counts for nothing beyond this many times its ink's median miss (Tukey's biweight)... */
const CUT_OFF = 6;
/** ...or this many inches, if that is more. */
const LEAST_CUT_OFF = 0.012;

/**
 * Improves a transform so that edges land on their lines. A point on a line is one linear equation in the
 * correcting homography, so a square that has lost a corner to a bullet still gives what is left of its sides.
 */
export function fitEdges(start: Matrix, inks: InkEdges[]): EdgeFit | null {
  const photoToSheet = invert(start);
  const groups = inks.map(({ edges }, ink) =>
    edges.map(({ inPhoto, normal: { x: nx, y: ny }, offset }) => {
      const { x, y } = project(photoToSheet, inPhoto);
      const spread = inks.map((_, other) => (other === ink ? -1 : 0));
      return [nx * x, nx * y, nx, ny * x, ny * y, ny, -offset * x, -offset * y, ...spread, offset];
    }),
  );

  let solution = [1, 0, 0, 0, 1, 0, 0, 0, ...inks.map(() => 0)];
  for (let round = 0; round < REWEIGHTINGS; round++) {
    const weighted: number[][] = [];
    for (const [ink, equations] of groups.entries()) {
      const misses = equations.map((equation) => {
        let miss = -equation[solution.length]!;
        for (let term = 0; term < solution.length; term++) miss += equation[term]! * solution[term]!;
        return Math.abs(miss);
      });
      const cutOff = Math.max(LEAST_CUT_OFF, CUT_OFF * median(misses));
      equations.forEach((equation, index) => {
        const weight = inks[ink]!.weight * (1 - (misses[index]! / cutOff) ** 2);
        if (weight > 0) weighted.push(equation.map((term) => term * weight));
      });
    }
    const next = weighted.length > solution.length ? leastSquares(weighted) : null;
    if (!next) return null;
    solution = next;
  }
  const correction = [...solution.slice(0, 8), 1] as Matrix;
  return { sheetToPhoto: chain(invert(correction), start), spreads: solution.slice(8) };
}
