import type { z } from 'zod';
import { trimmed } from '@/core/measure/formatting';
import { MM_PER_INCH } from '@/core/measure/units';
import type { Units } from '@/types/settings.types';
import { typedNumber } from './typedNumber';

interface Limits {
  min: number;
  max: number;
}

/** A field that is typed in inches, or in millimetres under the Metric setting. Its value is in inches. */
export function typedInches({ min, max }: Limits, { metric }: Units): z.ZodType<number, string> {
  if (!metric) return typedNumber({ min, max, unit: 'in' });
  const inMm = (inches: number): number => Number(trimmed(inches * MM_PER_INCH, 2));
  return typedNumber({ min: inMm(min), max: inMm(max), unit: 'mm' }).transform((mm) =>
    Math.min(Math.max(mm / MM_PER_INCH, min), max),
  );
}

/** The text that such a field starts with. */
export const typedLength = (inches: number | null, { metric }: Units): string =>
  inches === null ? '' : metric ? trimmed(inches * MM_PER_INCH, 2) : trimmed(inches, 4);
