import { z } from 'zod';
import { baseSchema, countSchema, idSchema, labelSchema, notesSchema, timeSchema } from './base.types';

const nameSchema = z.string().min(1).max(60);

/** What one click of a scope's turret moves. */
export const clickSchema = z.object({ size: z.number().positive().max(10), unit: z.enum(['moa', 'mil']) });
export type Click = z.infer<typeof clickSchema>;

export const firearmSchema = baseSchema.extend({
  kind: z.literal('firearm'),
  name: nameSchema,
  type: z.enum(['rifle', 'pistol', 'shotgun', 'other']),
  make: labelSchema,
  model: labelSchema,
  caliber: labelSchema,
  barrelLengthIn: z.number().min(0).nullable(),
  twistRate: labelSchema,
  opticName: labelSchema,
  zeroDistanceYd: z.number().min(0).nullable(),
  totalRounds: countSchema,
  notes: notesSchema,
  click: clickSchema.nullable().default(null),
  archivedAt: timeSchema.nullable().default(null),
});
export type Firearm = z.infer<typeof firearmSchema>;

export const maintenanceTaskSchema = baseSchema.extend({
  kind: z.literal('maintenanceTask'),
  firearmId: idSchema,
  title: nameSchema,
  intervalRounds: z.int().positive().nullable(),
  intervalDays: z.int().positive().nullable(),
  lastDoneAt: timeSchema,
  lastDoneRoundCount: z.int(),
});
export type MaintenanceTask = z.infer<typeof maintenanceTaskSchema>;

export const ammunitionSchema = baseSchema.extend({
  kind: z.literal('ammunition'),
  name: nameSchema,
  caliber: labelSchema,
  bulletWeightGr: z.number().min(0).nullable(),
  bulletDiameterIn: z.number().min(0).nullable(),
  type: z.enum(['factory', 'handload']),
  lot: labelSchema,
  quantityOnHand: countSchema,
  costPerBox: z.number().min(0).nullable(),
  roundsPerBox: z.int().positive(),
  currency: labelSchema,
  archivedAt: timeSchema.nullable().default(null),
});
export type Ammunition = z.infer<typeof ammunitionSchema>;

export const ledgerEntrySchema = baseSchema.extend({
  kind: z.literal('ledgerEntry'),
  type: z.enum(['opening', 'purchase', 'fired', 'count']),
  ammoId: idSchema.nullable(),
  firearmId: idSchema.nullable(),
  happenedAt: timeSchema,
  rounds: countSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
