import { centroid, distance, nearestIndex, subtract } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';

export interface BullAssignment {
  /** An index into the aims. */
  bull: number;
  /** The hole could as well belong to another bull. */
  ambiguous: boolean;
}

/** A hole is in doubt when a second bull is less than this many times as far from it as its own. */
const DOUBT_RATIO = 1.5;
/** Groups are expected to spread over this share of the gap between bulls (one standard deviation)... */
const GROUP_SPREAD = 0.15;
/** ...and the rifle's zero to be off by this share. */
const ZERO_SPREAD = 0.5;
/** No hole costs more than this, so that one wild shot cannot move every group. */
const WILD_SHOT_COST = 16;
/** A rival offset that costs less than this much more than the best one explains the sheet as well. */
const RIVAL_MARGIN = 1;
const SETTLING_ROUNDS = 4;
const MOST_SEEDS = 12;

interface Explanation {
  offset: Point;
  bulls: number[];
  /** Twice the negative log likelihood. */
  cost: number;
}

const smallestGap = (aims: readonly Point[]): number =>
  Math.min(...aims.flatMap((aim, index) => aims.slice(index + 1).map((other) => distance(aim, other))));

/** Alternates between giving holes to the nearest shifted bull and taking the shift from those holes. */
function explain(holes: readonly Point[], aims: readonly Point[], gap: number, seed: Point): Explanation {
  let offset = seed;
  let bulls: number[] = [];
  let misses: Point[] = [];
  const costOf = (miss: Point): number => (distance(miss, offset) / (gap * GROUP_SPREAD)) ** 2;
  for (let round = 0; round < SETTLING_ROUNDS; round++) {
    bulls = holes.map((hole) => nearestIndex(aims, subtract(hole, offset)));
    misses = holes.map((hole, index) => subtract(hole, aims[bulls[index]!]!));
    const tame = misses.filter((miss) => costOf(miss) < WILD_SHOT_COST);
    if (tame.length > 0) offset = centroid(tame);
  }
  const zeroCost = (Math.hypot(offset.x, offset.y) / (gap * ZERO_SPREAD)) ** 2;
  const cost = misses.reduce((sum, miss) => sum + Math.min(costOf(miss), WILD_SHOT_COST), zeroCost);
  return { offset, bulls, cost };
}

/** Gives each hole to its nearest bull, after allowing for an offset that all the groups share. */
export function assignToBulls(holes: readonly Point[], aims: readonly Point[]): BullAssignment[] {
  if (aims.length < 2 || holes.length === 0) return holes.map(() => ({ bull: 0, ambiguous: false }));
  const gap = smallestGap(aims) || 1;
  const stride = Math.ceil(holes.length / MOST_SEEDS);
  const seeds = holes
    .filter((_, index) => index % stride === 0)
    .flatMap((hole) => aims.map((aim) => subtract(hole, aim)));
  const explanations = [{ x: 0, y: 0 }, ...seeds].map((seed) => explain(holes, aims, gap, seed));
  const best = explanations.reduce((a, b) => (b.cost < a.cost ? b : a));
  const rivals = explanations.filter(({ cost }) => cost < best.cost + RIVAL_MARGIN);

  return holes.map((hole, index) => {
    const bull = best.bulls[index]!;
    const distances = aims.map((aim) => distance(subtract(hole, best.offset), aim));
    const between = distances.some((far, other) => other !== bull && far <= distances[bull]! * DOUBT_RATIO);
    return { bull, ambiguous: between || rivals.some(({ bulls }) => bulls[index] !== bull) };
  });
}
