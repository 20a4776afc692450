import { boundsOf, centroid, distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import type { Shot, Target, TargetMetrics } from '@/types/target.types';
import { inchesToMoa } from './units';

type Aiming = Pick<Target, 'aims' | 'poaX' | 'poaY' | 'pxPerInch'>;

export const aimOf = (target: Aiming, bull: number): Point =>
  target.aims[bull] ?? { x: target.poaX, y: target.poaY };

/** Inches right of and above the aim. */
export const offsetFrom = (aim: Point, hole: Point, pxPerInch: number): Point => ({
  x: (hole.x - aim.x) / pxPerInch,
  y: (aim.y - hole.y) / pxPerInch,
});

/** Inches right of and above each shot's own aim. Empty until the target is calibrated. */
export function offsetsOf(target: Aiming, shots: readonly Shot[]): Point[] {
  const { pxPerInch } = target;
  return pxPerInch === null ? [] : shots.map((shot) => offsetFrom(aimOf(target, shot.bull), shot, pxPerInch));
}

/** Shots that were fired but are neither marked nor known to be off the paper. Negative when holes are over. */
export const unplacedShots = (group: Pick<Target, 'shots' | 'shotsFired' | 'shotsOffPaper'>): number =>
  group.shotsFired - group.shotsOffPaper - group.shots.length;

export interface Spread {
  length: number;
  between: [number, number];
}

export function extremeSpread(points: readonly Point[]): Spread | null {
  let widest: Spread | null = null;
  for (const [i, a] of points.entries()) {
    for (const [j, b] of points.slice(0, i).entries()) {
      const length = distance(a, b);
      if (!widest || length > widest.length) widest = { length, between: [j, i] };
    }
  }
  return widest;
}

/** Centre to centre. */
export const extentOf = (offsets: readonly Point[]): { width: number; height: number } | null =>
  offsets.length > 1 ? boundsOf(offsets) : null;

export function measureGroup(
  offsets: readonly Point[],
  { bulletDiameterIn, distanceYd }: Pick<Target, 'bulletDiameterIn' | 'distanceYd'>,
): TargetMetrics | null {
  if (offsets.length === 0) return null;
  const centre = centroid(offsets);
  const offset = { windageIn: centre.x, elevationIn: centre.y };
  const esIn = extremeSpread(offsets)?.length;
  if (esIn === undefined) {
    return { esIn: null, groupIn: null, meanRadiusIn: null, ...offset, esMoa: null, groupMoa: null };
  }
  const groupIn = esIn + bulletDiameterIn;
  return {
    esIn,
    groupIn,
    meanRadiusIn: offsets.reduce((sum, shot) => sum + distance(shot, centre), 0) / offsets.length,
    ...offset,
    esMoa: inchesToMoa(esIn, distanceYd),
    groupMoa: inchesToMoa(groupIn, distanceYd),
  };
}

export const measureTarget = (target: Target, shots: readonly Shot[] = target.shots): TargetMetrics | null =>
  measureGroup(offsetsOf(target, shots), target);
