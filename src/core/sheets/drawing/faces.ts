import { inchesToMoa, moaToMils } from '@/core/measure/units';
import type { SheetFormat, SheetShape } from '@/types/sheet.types';
import { BULLS } from '../layout';
import { crosshair, diamondBand, grid, ticks } from './parts';
import { across, blank, INKS, label, steps, STROKES } from './shapes';

const MIDDLE = { x: 0, y: 0 };
const GRID_REACH = 3;

function aims(format: SheetFormat): SheetShape[] {
  const { centres, outerRadius, innerRadius } = BULLS[format];
  return centres.flatMap((centre) => diamondBand(centre, outerRadius, innerRadius));
}

const inchGrid = (): SheetShape[] => [
  ...grid(MIDDLE, GRID_REACH, 1, STROKES.thin, INKS.grid),
  ...crosshair(MIDDLE, GRID_REACH),
  ...ticks(GRID_REACH, 0.25),
];

const oneInch = (): SheetShape[] => [
  ...aims('app_1in'),
  ...inchGrid(),
  label('Squares are 1 in and ticks 1/4 in. The white diamond is 1 in from tip to tip.', 0, 3.3),
];

function fiveSpot(): SheetShape[] {
  const { centres } = BULLS.app_5spot;
  return [
    ...centres.flatMap((centre) => grid(centre, 1, 0.5, STROKES.hair, INKS.grid)),
    ...aims('app_5spot'),
    ...centres.flatMap(({ x, y }, index) => [
      ...crosshair({ x, y }, 1),
      label(`${index + 1}`, x - 0.75, y - 0.64, { size: 0.3, ink: INKS.rule }),
      ...blank('Load', x - 0.9, x + 0.9, y + 1.32),
    ]),
    label('Squares are 1/2 in.', 0, 3.25),
  ];
}

const CLICKS_PER_MOA = { '1/4 MOA clicks': 4, '0.1 mil clicks': 10 * moaToMils(1) };

function clickTable(): SheetShape[] {
  const misses = steps(0.5, 3, 0.5);
  const row = (caption: string, cells: string[], y: number, bold: boolean): SheetShape[] => [
    label(caption, -2.9, y, { anchor: 'start', bold }),
    ...cells.map((cell, column) => label(cell, -0.85 + column * 0.7, y, { bold })),
  ];
  return [
    ...row(
      'Off at 100 yd by',
      misses.map((inches) => `${inches} in`),
      3.24,
      true,
    ),
    across(3.3, -2.9, 2.9, STROKES.hair, INKS.rule),
    ...Object.entries(CLICKS_PER_MOA).flatMap(([caption, perMoa], index) =>
      row(
        caption,
        misses.map((inches) => `${Math.round(inchesToMoa(inches, 100) * perMoa)}`),
        3.45 + index * 0.17,
        false,
      ),
    ),
  ];
}

function sightIn(): SheetShape[] {
  const number = { size: 0.14, ink: INKS.rule, anchor: 'start' } as const;
  const turn = (hits: string, dial: string, x: number, y: number): SheetShape[] => [
    label(`Hits ${hits}:`, x, y),
    label(`dial ${dial}`, x, y + 0.16, { bold: true }),
  ];
  return [
    ...aims('app_sightin'),
    ...grid(MIDDLE, GRID_REACH, 0.25, STROKES.hair, INKS.faint),
    ...inchGrid(),
    ...[-3, -2, -1, 1, 2, 3].flatMap((inches) => [
      label(`${Math.abs(inches)}`, inches + (inches > 0 ? -0.13 : 0.05), 0.2, number),
      label(`${Math.abs(inches)}`, 0.09, inches + (inches > 0 ? -0.06 : 0.16), number),
    ]),
    ...turn('high', 'down', 0, -3.3),
    ...turn('left', 'right', -3.42, -0.04),
    ...turn('right', 'left', 3.42, -0.04),
    ...clickTable(),
  ];
}

const longRange = (): SheetShape[] => [
  ...diamondBand(MIDDLE, 3.5, 2.8),
  ...aims('app_diamond'),
  ...crosshair(MIDDLE, 3.5),
  ...ticks(3, 1),
  label('Ticks are 1 in apart.', -3.5, 2.9, { anchor: 'start' }),
  label('7 in from tip to tip.', -3.5, 3.08, { anchor: 'start' }),
];

/** The part of each sheet that is shot at. */
export const FACES: Record<SheetFormat, () => SheetShape[]> = {
  app_1in: oneInch,
  app_5spot: fiveSpot,
  app_sightin: sightIn,
  app_diamond: longRange,
};
