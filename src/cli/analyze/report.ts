import { readings } from '@/core/measure/formatting';
import type { Axis } from '@/core/measure/formatting';
import { textTable } from '../textTable';
import type { JobResult } from './runJob';

const UNITS = { mils: false, metric: false };
const HEADINGS = [
  'Photo',
  'Bull',
  'Holes',
  'Group size',
  'Extreme spread',
  'Mean radius',
  'Windage',
  'Elevation',
];

function rowsOf({ photo, groups, distanceYd }: JobResult): string[][] {
  const name = photo ?? '(holes given)';
  if (groups.length === 0) return [[name, '', '0']];
  return groups.flatMap(({ bull, shots, metrics }) => {
    const both = (inches: number | null, axis?: Axis): string[] => readings(inches, distanceYd, UNITS, axis);
    const figures = [
      both(metrics.groupIn),
      both(metrics.esIn),
      both(metrics.meanRadiusIn),
      both(metrics.windageIn, 'windage'),
      both(metrics.elevationIn, 'elevation'),
    ];
    return [
      [name, String(bull), String(shots.length), ...figures.map(([inches = '']) => inches)],
      ['', '', '', ...figures.map(([, moa = '']) => moa)],
    ];
  });
}

export const resultsTable = (results: readonly JobResult[]): string =>
  textTable([HEADINGS, ...results.flatMap(rowsOf)]);
