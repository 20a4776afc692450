import type { Matrix, Point } from '@/types/geometry.types';

export const IDENTITY: Matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export const translation = (x: number, y: number): Matrix => [1, 0, x, 0, 1, y, 0, 0, 1];

export const scaling = (x: number, y: number = x): Matrix => [x, 0, 0, 0, y, 0, 0, 0, 1];

/** Clockwise on screen, where y points down. */
export function rotation(radians: number): Matrix {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

export function project(m: Matrix, { x, y }: Point): Point {
  const w = m[6] * x + m[7] * y + m[8];
  return { x: (m[0] * x + m[1] * y + m[2]) / w, y: (m[3] * x + m[4] * y + m[5]) / w };
}

function multiply(a: Matrix, b: Matrix): Matrix {
  const row = (x: number, y: number, z: number): [number, number, number] => [
    x * b[0] + y * b[3] + z * b[6],
    x * b[1] + y * b[4] + z * b[7],
    x * b[2] + y * b[5] + z * b[8],
  ];
  return [...row(a[0], a[1], a[2]), ...row(a[3], a[4], a[5]), ...row(a[6], a[7], a[8])];
}

/** One transform that applies the steps in the order given. */
export const chain = (...steps: Matrix[]): Matrix =>
  steps.reduce((earlier, step) => multiply(step, earlier), IDENTITY);

export function invert([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  const k = 1 / (a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g));
  // prettier-ignore
  return [
    k * (e * i - f * h), k * (c * h - b * i), k * (b * f - c * e),
    k * (f * g - d * i), k * (a * i - c * g), k * (c * d - a * f),
    k * (d * h - e * g), k * (b * g - a * h), k * (a * e - b * d),
  ];
}

/** How much the transform enlarges lengths around a point. */
export function scaleAt(m: Matrix, at: Point): number {
  const origin = project(m, at);
  const right = project(m, { x: at.x + 1, y: at.y });
  const down = project(m, { x: at.x, y: at.y + 1 });
  const area = (right.x - origin.x) * (down.y - origin.y) - (right.y - origin.y) * (down.x - origin.x);
  return Math.sqrt(Math.abs(area));
}
