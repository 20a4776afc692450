const SINGULAR = 1e-10;

/**
 * The unknowns that best satisfy equations given as [...coefficients, value], or null when the equations
 * do not determine them. Solves the normal equations, so coefficients should be of order one.
 */
export function leastSquares(equations: readonly (readonly number[])[]): number[] | null {
  const size = (equations[0]?.length ?? 1) - 1;
  const normal = Array.from({ length: size }, () => new Float64Array(size + 1));
  for (const equation of equations) {
    for (let i = 0; i < size; i++) {
      const factor = equation[i]!;
      if (factor === 0) continue;
      const row = normal[i]!;
      for (let j = 0; j <= size; j++) row[j]! += factor * equation[j]!;
    }
  }

  // The matrix is positive definite, so elimination needs no pivoting.
  for (const [i, pivot] of normal.entries()) {
    if (!(pivot[i]! > SINGULAR)) return null;
    for (const row of normal) {
      if (row === pivot) continue;
      const factor = row[i]! / pivot[i]!;
      for (let j = i; j <= size; j++) row[j]! -= factor * pivot[j]!;
    }
  }
  return normal.map((row, i) => row[size]! / row[i]!);
}
