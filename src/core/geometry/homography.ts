import type { Matrix, Point } from '@/types/geometry.types';
import { leastSquares } from './leastSquares';
import { centroid, distance } from './points';
import { chain, invert, project, scaling, translation } from './transform';

const COLLAPSED = 1e-6;

/** Centres points and brings them to unit size, which keeps the fit well conditioned (Hartley 1997). */
function normaliser(points: readonly Point[]): Matrix {
  const centre = centroid(points);
  const spread = points.reduce((sum, point) => sum + distance(point, centre), 0) / points.length;
  return chain(translation(-centre.x, -centre.y), scaling(1 / spread));
}

/**
 * The perspective transform that takes four or more points nearest to their partners. Null when the points
 * cannot be two views of one flat surface: too few, three of four in line, or a crossed outline.
 */
export function fitHomography(from: readonly Point[], to: readonly Point[]): Matrix | null {
  if (from.length < 4 || from.length !== to.length) return null;
  const fromUnit = normaliser(from);
  const toUnit = normaliser(to);
  const sources = from.map((point) => project(fromUnit, point));
  const solution = leastSquares(
    sources.flatMap(({ x, y }, index) => {
      const { x: u, y: v } = project(toUnit, to[index]!);
      return [
        [x, y, 1, 0, 0, 0, -u * x, -u * y, u],
        [0, 0, 0, x, y, 1, -v * x, -v * y, v],
      ];
    }),
  );
  if (!solution) return null;

  const fit = [...solution, 1] as Matrix;
  const [a, b, c, d, e, f, g, h] = fit;
  const determinant = a * (e - f * h) - b * (d - f * g) + c * (d * h - e * g);
  const pastHorizon = sources.some(({ x, y }) => g * x + h * y + 1 < COLLAPSED);
  if (pastHorizon || Math.abs(determinant) < COLLAPSED) return null;
  return chain(fromUnit, fit, invert(toUnit));
}
