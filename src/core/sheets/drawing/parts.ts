import type { Point } from '@/types/geometry.types';
import type { Ink, SheetShape } from '@/types/sheet.types';
import { diamondAt } from '../layout';
import { across, down, INKS, polygon, steps, STROKES } from './shapes';

/** A scope's crosshair runs through the four tips, and the open middle shows when it drifts. */
export const diamondBand = (centre: Point, outerRadius: number, innerRadius: number): SheetShape[] => [
  polygon(diamondAt(centre, outerRadius), INKS.aim),
  polygon(diamondAt(centre, innerRadius), INKS.paper),
];

export const crosshair = ({ x, y }: Point, reach: number): SheetShape[] => [
  across(y, x - reach, x + reach, STROKES.thin, INKS.rule),
  down(x, y - reach, y + reach, STROKES.thin, INKS.rule),
];

export const grid = ({ x, y }: Point, reach: number, pitch: number, width: number, ink: Ink): SheetShape[] =>
  steps(-reach, reach, pitch).flatMap((offset) => [
    across(y + offset, x - reach, x + reach, width, ink),
    down(x + offset, y - reach, y + reach, width, ink),
  ]);

/** Ticks along both axes through the middle of the page. */
export const ticks = (reach: number, pitch: number): SheetShape[] =>
  steps(-reach, reach, pitch).flatMap((offset) => [
    across(offset, -0.04, 0.04, STROKES.hair, INKS.rule),
    down(offset, -0.04, 0.04, STROKES.hair, INKS.rule),
  ]);
