import { z } from 'zod';
import { dayOf } from '@/core/records/fields';

const typedText = (max: number): z.ZodString => z.string().trim().max(max, `At most ${max} characters`);

export const typedName = typedText(60).min(1, 'Enter a name');
export const typedLabel = typedText(120);
export const typedNotes = typedText(5000);

export const typedDay = z.iso
  .date({ error: 'Choose a date', abort: true })
  .refine((day) => day >= '1900', 'Choose a date after 1900');

/** `held` is the day that the record has, which another device's clock may have put ahead. */
export const typedPastDay = (held: string): z.ZodType<string, string> =>
  typedDay.refine((day) => day === held || day <= dayOf(new Date()), 'Cannot be in the future');
