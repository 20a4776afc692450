// prettier-ignore
const SHAPE = [[0, 0], [1, 0.2], [-0.6, 0.5], [0.2, -0.9], [-0.6, 0.2]] as const;

/** Five shots in inches, always of one shape, so that the ratio of two sizes is exact. */
export const shapedGroup = (size: number, up = 0): number[][] =>
  SHAPE.map(([x, y]) => [x * size, y * size + up]);
