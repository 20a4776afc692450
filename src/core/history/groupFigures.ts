import { centroid, subtract } from '@/core/geometry/points';
import { measureTarget, offsetsOf, unplacedShots } from '@/core/measure/group';
import { inchesToMoa } from '@/core/measure/units';
import type { Point } from '@/types/geometry.types';
import type { Doubt, SizeMetric } from '@/types/history.types';
import type { Shot, Target } from '@/types/target.types';

export const countedShots = ({ shots }: Target, flyers: boolean): Shot[] =>
  flyers ? shots : shots.filter(({ flyer }) => !flyer);

const toMoa = ({ x, y }: Point, distanceYd: number): Point => ({
  x: inchesToMoa(x, distanceYd),
  y: inchesToMoa(y, distanceYd),
});

/** MOA right of and above each shot's own aim. */
export const anglesOf = (target: Target, shots: readonly Shot[]): Point[] =>
  offsetsOf(target, shots).map((offset) => toMoa(offset, target.distanceYd));

export function aboutCentre(group: readonly Point[]): Point[] {
  const centre = centroid(group);
  return group.map((shot) => subtract(shot, centre));
}

/** All null for fewer than two shots. */
export function sizesOf(target: Target, shots: readonly Shot[]): Record<SizeMetric, number | null> {
  const { groupMoa = null, esMoa = null, meanRadiusIn = null } = measureTarget(target, shots) ?? {};
  return { groupMoa, esMoa, meanRadiusMoa: meanRadiusIn && inchesToMoa(meanRadiusIn, target.distanceYd) };
}

/** A group looks worse than it is without the central shots that a ragged hole hides, or with old holes added. */
export function doubtAbout(target: Target): Doubt | null {
  if (!target.reviewed) return 'unreviewed';
  const unplaced = unplacedShots(target);
  if (unplaced === 0) return null;
  return unplaced > 0 ? 'unplaced' : 'surplus';
}
