import { formatDistance, lengthUnit, NO_FIGURE, readings } from '@/core/measure/formatting';
import type { Axis } from '@/core/measure/formatting';
import { measureTarget, offsetsOf } from '@/core/measure/group';
import { MM_PER_INCH } from '@/core/measure/units';
import { sumsOf } from '@/core/stats/pool';
import type { Point } from '@/types/geometry.types';
import type { Catalog } from '@/types/history.types';
import type { Units } from '@/types/settings.types';
import type { Target, TargetMetrics } from '@/types/target.types';
import { facetsName, pickFacets } from './facets';
import { anglesOf, countedShots, doubtAbout, sizesOf } from './groupFigures';
import { eachSize, sideOf } from './sides';
import { verdictOn } from './verdict';
import type { Verdict } from './verdict';

const SIDE_BY_SIDE = { min: 2, max: 4 };

/** Null when these targets can be shown side by side. */
export function whyNotComparable(targets: readonly Pick<Target, 'status'>[]): string | null {
  const { min, max } = SIDE_BY_SIDE;
  if (targets.some(({ status }) => status === 'draft')) return 'A draft cannot be compared.';
  return targets.length < min || targets.length > max ? `Choose ${min} to ${max} to compare.` : null;
}

export const letterOf = (index: number): string => String.fromCharCode(65 + index);

/** For each target, whatever gear and distance it does not share with all the others. */
export function distinctions(targets: readonly Target[], catalog: Catalog, units: Units): string[] {
  const differing = (['firearmId', 'ammoId', 'distanceYd'] as const).filter(
    (facet) => new Set(targets.map((target) => target[facet])).size > 1,
  );
  return targets.map((target) => facetsName(pickFacets(target, differing), catalog, units));
}

const METRICS: [label: string, keyof TargetMetrics, Axis?][] = [
  ['Group size, edge to edge', 'groupIn'],
  ['Extreme spread, centre to centre', 'esIn'],
  ['Mean radius', 'meanRadiusIn'],
  ['Windage', 'windageIn', 'windage'],
  ['Elevation', 'elevationIn', 'elevation'],
];

interface MetricRow {
  label: string;
  /** For each target, the figure in each unit. */
  columns: string[][];
}

export function metricRows(targets: readonly Target[], flyers: boolean, units: Units): MetricRow[] {
  const measured = targets.map((target) => {
    const shots = countedShots(target, flyers);
    return { ...target, shots, metrics: measureTarget(target, shots) };
  });
  return [
    ...METRICS.map(([label, metric, axis]) => ({
      label,
      columns: measured.map(({ metrics, distanceYd }) => {
        const inches = metrics?.[metric] ?? null;
        return inches === null ? [NO_FIGURE] : readings(inches, distanceYd, units, axis);
      }),
    })),
    { label: 'Shots', columns: measured.map(({ shots }) => [String(shots.length)]) },
    { label: 'Distance', columns: targets.map((one) => [formatDistance(one.distanceYd, one.distanceUnit)]) },
  ];
}

/** Each target's shots from their aim: as lengths at one distance, and as angles when distances differ. */
export function overlayOf(
  targets: readonly Target[],
  flyers: boolean,
  units: Units,
): { groups: Point[][]; unit: string } {
  if (new Set(targets.map(({ distanceYd }) => distanceYd)).size > 1) {
    return { unit: 'MOA', groups: targets.map((target) => anglesOf(target, countedShots(target, flyers))) };
  }
  const factor = units.metric ? MM_PER_INCH : 1;
  const groups = targets.map((target) =>
    offsetsOf(target, countedShots(target, flyers)).map(({ x, y }) => ({ x: x * factor, y: y * factor })),
  );
  return { unit: lengthUnit(units), groups };
}

/** Each target is a side of its own, whatever it was shot with. */
export function verdictOnTargets(targets: readonly Target[], flyers: boolean): Verdict {
  const sides = targets.map((target, index) => {
    const shots = countedShots(target, flyers);
    const measured = sizesOf(target, shots);
    const sizes = eachSize((metric) => measured[metric] ?? 0);
    const { firearmId, ammoId, distanceYd } = target;
    const circumstances = { firearmId, ammoId, distanceYd, doubt: doubtAbout(target) };
    const cell = { ...circumstances, ...sumsOf(anglesOf(target, shots)), total: sizes, best: sizes };
    return { ...sideOf(letterOf(index), [cell], 'pair'), name: `Target ${letterOf(index)}`, recorded: true };
  });
  return verdictOn(sides, 'pair', flyers);
}
