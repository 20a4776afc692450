import type { z } from 'zod';
import { trimmed } from '@/core/measure/formatting';
import { optionalTypedNumber } from './typedNumber';

/** A unit that a stored value is shown and typed in: shown = (stored − zero) × factor. */
export interface Scale {
  unit: string;
  decimals: number;
  factor: number;
  zero: number;
}

export const scale = (unit: string, decimals: number, factor: number = 1, zero: number = 0): Scale => ({
  unit,
  decimals,
  factor,
  zero,
});

/** The text of a field, which is empty for null. */
export const shownIn = (stored: number | null, { factor, zero, decimals }: Scale): string =>
  stored === null ? '' : trimmed((stored - zero) * factor, decimals);

export const withUnit = (stored: number | null, shown: Scale): string | null =>
  stored === null ? null : `${shownIn(stored, shown)} ${shown.unit}`;

/** An optional field. Its limits and its result are in the stored unit. */
export function typedIn(shown: Scale, min: number, max: number): z.ZodType<number | null, string> {
  const rule = { min: Number(shownIn(min, shown)), max: Number(shownIn(max, shown)), unit: shown.unit };
  return optionalTypedNumber(rule).transform((typed) =>
    typed === null ? null : Math.min(max, Math.max(min, typed / shown.factor + shown.zero)),
  );
}
