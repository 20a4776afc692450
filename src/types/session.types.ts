import { z } from 'zod';
import { baseSchema, labelSchema, notesSchema } from './base.types';

export const sessionSchema = baseSchema.extend({
  kind: z.literal('session'),
  /** The app writes the shooter's calendar day, which is the first ten characters of either form. */
  date: z.union([z.iso.date(), z.iso.datetime({ offset: true })]),
  locationName: labelSchema,
  tempF: z.number().nullable(),
  windMph: z.number().min(0).nullable(),
  windDirDeg: z.number().min(0).max(359).nullable(),
  humidityPct: z.number().min(0).max(100).nullable(),
  pressureInHg: z.number().positive().nullable(),
  light: z.enum(['sun', 'overcast', 'low']).nullable(),
  notes: notesSchema,
});
export type Session = z.infer<typeof sessionSchema>;
