import { invert } from '@/core/geometry/transform';
import type { EdgeFit } from './fitEdges';
import { missOf, type Edge } from './traceEdges';

/** What a fit makes of one square. */
export interface SquareEvidence {
  /** Those on their lines. */
  edges: Edge[];
  /** `remnant`: too damaged to be told from a hole, but in the right place. */
  state: 'whole' | 'remnant' | 'absent';
}

/** Shares of a square's probes. */
const WHOLE_SHARE = 0.5;
const REMNANT_SHARE = 0.34;

export function squareEvidence(
  sides: Edge[][],
  probesPerSide: number,
  fit: EdgeFit,
  tolerance: number,
): SquareEvidence {
  const photoToSheet = invert(fit.sheetToPhoto);
  const onLine = sides.map((side) =>
    side.filter((edge) => Math.abs(missOf(edge, photoToSheet) - fit.spreads[0]!) < tolerance),
  );
  const edges = onLine.flat();
  const share = edges.length / (sides.length * probesPerSide);
  // A round hole can match the middles of the sides or their ends, but not both.
  const ends = edges.filter(({ outward }) => outward > 0.7).length;
  const middles = edges.filter(({ outward }) => outward < 0.3).length;
  const cornered = ends >= 3 && middles >= 3 && onLine.filter((side) => side.length > 1).length >= 3;
  if (cornered && share >= WHOLE_SHARE) return { edges, state: 'whole' };
  return share >= REMNANT_SHARE ? { edges, state: 'remnant' } : { edges: [], state: 'absent' };
}
