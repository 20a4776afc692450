import { centroid, distance } from '@/core/geometry/points';
import type { Units } from '@/types/settings.types';
import type { Shot, Target } from '@/types/target.types';
import { readings } from './formatting';
import type { Axis } from './formatting';
import { extentOf, measureTarget, offsetsOf } from './group';

export interface Figure {
  name: string;
  /** One for each of the user's units. */
  values: string[];
}

export const withoutFlyers = ({ shots }: Target): Shot[] => shots.filter(({ flyer }) => !flyer);

/** The two sizes and the two offsets come first. */
export const HEADLINE_FIGURES = 4;

export function figuresOf(group: Target, shots: readonly Shot[], units: Units): Figure[] {
  const metrics = measureTarget(group, shots);
  const extent = extentOf(offsetsOf(group, shots));
  const figure = (name: string, inches: number | null = null, axis?: Axis): Figure => ({
    name,
    values: readings(inches, group.distanceYd, units, axis),
  });
  return [
    figure('Group size', metrics?.groupIn),
    figure('Extreme spread', metrics?.esIn),
    figure('Windage', metrics?.windageIn, 'windage'),
    figure('Elevation', metrics?.elevationIn, 'elevation'),
    figure('From aim', metrics && Math.hypot(metrics.windageIn, metrics.elevationIn)),
    figure('Mean radius', metrics?.meanRadiusIn),
    figure('Width', extent?.width),
    figure('Height', extent?.height),
  ];
}

/** Each shot's distance from the aim and from the group's centre. */
export function shotDistances(group: Target, units: Units): { fromAim: string[]; fromCentre: string[] }[] {
  const offsets = offsetsOf(group, group.shots);
  const centre = centroid(offsets);
  return offsets.map((offset) => ({
    fromAim: readings(Math.hypot(offset.x, offset.y), group.distanceYd, units),
    fromCentre: readings(offsets.length > 1 ? distance(offset, centre) : null, group.distanceYd, units),
  }));
}
