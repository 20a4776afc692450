import { centroid, distance, subtract } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';

/** In bullet diameters: how far one hole may seem to move between two photos, beyond any shift they share. */
const SAME_HOLE = 0.5;
/** The same, before the shared shift is known. Manual calibration puts the aim a little off each time. */
const SAME_HOLE_UNALIGNED = 1;
/** Fewer pairs than this could line up by chance. */
const PAIRS_TO_TRUST_SHIFT = 3;
const NO_SHIFT = { x: 0, y: 0 };

interface Pair {
  hole: number;
  moved: Point;
  apart: number;
}

/** One to one, nearest first, so that a new shot touching an old hole is not lost with it. */
function pairUp(holes: readonly Point[], earlier: readonly Point[], shift: Point, reach: number): Pair[] {
  const near = holes.flatMap((now, hole) =>
    earlier.flatMap((then, old) => {
      const moved = subtract(now, then);
      const apart = distance(moved, shift);
      return apart <= reach ? [{ hole, old, moved, apart }] : [];
    }),
  );
  const pairs: typeof near = [];
  for (const pair of near.sort((a, b) => a.apart - b.apart)) {
    if (!pairs.some(({ hole, old }) => hole === pair.hole || old === pair.old)) pairs.push(pair);
  }
  return pairs;
}

/** The holes that an earlier photo of the same sheet did not have. Both lists are in the same sheet pixels. */
export function withoutEarlierHoles<T extends Point>(
  holes: readonly T[],
  earlier: readonly Point[],
  bulletPx: number,
): T[] {
  const reach = SAME_HOLE * bulletPx;
  const misfit = (pairs: Pair[]): number =>
    pairs.reduce((sum, { apart }) => sum + apart, (earlier.length - pairs.length) * reach);

  let best = pairUp(holes, earlier, NO_SHIFT, reach);
  const loose = pairUp(holes, earlier, NO_SHIFT, SAME_HOLE_UNALIGNED * bulletPx).map(({ moved }) => moved);
  if (loose.length >= PAIRS_TO_TRUST_SHIFT) {
    for (const shift of [centroid(loose), ...loose]) {
      const pairs = pairUp(holes, earlier, shift, reach);
      if (pairs.length >= PAIRS_TO_TRUST_SHIFT && misfit(pairs) < misfit(best)) best = pairs;
    }
  }
  return holes.filter((_, index) => !best.some(({ hole }) => hole === index));
}
