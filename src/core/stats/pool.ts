import { centroid, distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import type { Stratum, Sums } from '@/types/stats.types';

export const NO_SUMS: Sums = {
  groups: 0,
  shots: 0,
  x: 0,
  y: 0,
  rSquared: 0,
  sizedGroups: 0,
  u: 0,
  uSquared: 0,
  meanU: 0,
  meanUSquared: 0,
};

/** Less than this is rounding: the shots went through one hole. */
const LEAST_SPREAD = 1e-18;

export function sumsOf(group: readonly Point[]): Sums {
  const shots = group.length;
  if (shots === 0) return NO_SUMS;
  const centre = centroid(group);
  const placed = { ...NO_SUMS, groups: 1, shots, x: centre.x * shots, y: centre.y * shots };
  if (shots === 1) return placed;
  const radii = group.map((shot) => distance(shot, centre));
  const stretch = shots / (shots - 1);
  const rSquared = radii.reduce((sum, r) => sum + r * r, 0);
  const u = radii.reduce((sum, r) => sum + r, 0) * Math.sqrt(stretch);
  const meanU = u / shots;
  return {
    ...placed,
    rSquared,
    sizedGroups: 1,
    u,
    uSquared: rSquared * stretch,
    meanU,
    meanUSquared: meanU ** 2,
  };
}

export function pool(parts: readonly Sums[]): Sums {
  const total = { ...NO_SUMS };
  for (const part of parts) {
    total.groups += part.groups;
    total.shots += part.shots;
    total.x += part.x;
    total.y += part.y;
    total.rSquared += part.rSquared;
    total.sizedGroups += part.sizedGroups;
    total.u += part.u;
    total.uSquared += part.uSquared;
    total.meanU += part.meanU;
    total.meanUSquared += part.meanUSquared;
  }
  return total;
}

/** Each group spends one shot on finding its own centre. */
export const freeShots = ({ shots, groups }: Sums): number => shots - groups;

export const degreesOfFreedom = (sums: Sums): number => 2 * freeShots(sums);

export const hasSpread = (sums: Sums): boolean => sums.rSquared > LEAST_SPREAD;

/** s, before the correction for bias. */
export const rawSigma = (sums: Sums): number => Math.sqrt(sums.rSquared / degreesOfFreedom(sums));

/** How much a stratum can say about the gap between its sides: the inverse of 1/mA + 1/mB. */
export const stratumWeight = ([a, b]: Stratum): number => 1 / (1 / freeShots(a) + 1 / freeShots(b));

/** The mean offset from the aim. */
export const impactOf = ({ x, y, shots }: Sums): Point => ({ x: x / shots, y: y / shots });
