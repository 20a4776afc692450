import type { Units } from '@/types/settings.types';
import type { DistanceUnit } from '@/types/target.types';
import { fromYards, inchesToMoa, MM_PER_INCH, moaToMils } from './units';

export const NO_FIGURE = '—';

/** At most so many decimals, without trailing zeros. */
export const trimmed = (value: number, decimals: number): string => String(Number(value.toFixed(decimals)));

export const lengthUnit = ({ metric }: Units): string => (metric ? 'mm' : 'in');

const lengthFigure = (inches: number, { metric }: Units): string =>
  metric ? (inches * MM_PER_INCH).toFixed(1) : inches.toFixed(2);

export const formatLength = (inches: number | null, units: Units): string =>
  inches === null ? NO_FIGURE : `${lengthFigure(inches, units)} ${lengthUnit(units)}`;

export const formatMoa = (moa: number | null): string => (moa === null ? NO_FIGURE : `${moa.toFixed(2)} MOA`);

export const formatMils = (moa: number | null): string =>
  moa === null ? NO_FIGURE : `${moaToMils(moa).toFixed(2)} mil`;

export const formatDistance = (yards: number, unit: DistanceUnit): string =>
  `${trimmed(fromYards(yards, unit), 1)} ${unit}`;

const SIDES = { windage: ['R', 'L'], elevation: ['U', 'D'] } as const;
export type Axis = keyof typeof SIDES;

/** A length on the target in each unit that the user wants: "1.00 in", "0.96 MOA" and perhaps "0.28 mil". */
export function readings(inches: number | null, distanceYd: number, units: Units, axis?: Axis): string[] {
  const length = inches === null ? null : Math.abs(inches);
  const moa = length === null ? null : inchesToMoa(length, distanceYd);
  const texts = [formatLength(length, units), formatMoa(moa), ...(units.mils ? [formatMils(moa)] : [])];
  if (!axis || inches === null) return texts;
  const side = SIDES[axis][inches < 0 ? 1 : 0];
  return texts.map((text) => (parseFloat(text) === 0 ? text : `${text} ${side}`));
}

export const percent = (share: number): string => `${trimmed(share * 100, 1)}%`;
