import { z } from 'zod';
import { baseSchema, countSchema, idSchema, labelSchema, notesSchema, timeSchema } from './base.types';

const nameSchema = z.string().min(1).max(60);
const amountSchema = z.number().min(0).max(1e11);
const roundsSchema = countSchema.max(1e9);

/** What one click of a scope's turret moves. */
export const clickSchema = z.object({ size: z.number().positive().max(10), unit: z.enum(['moa', 'mil']) });
export type Click = z.infer<typeof clickSchema>;

/** So much money for so many rounds. A price per round is never stored, since it would have to be rounded. */
const priceSchema = z.object({ amount: amountSchema, rounds: z.int().positive(), currency: labelSchema });
export type Price = z.infer<typeof priceSchema>;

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
  /** A cache. */
  totalRounds: countSchema,
  /** Rounds fired before its history began. Null takes `totalRounds` as stated. */
  openingRounds: countSchema.nullable().default(null),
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
  /** A cache, unless `startRounds` is null. */
  lastDoneRoundCount: z.int(),
  /** Added to the rounds that the history holds after `lastDoneAt`. */
  startRounds: z.int().nullable().default(null),
  cleaning: z.boolean().default(false),
});
export type MaintenanceTask = z.infer<typeof maintenanceTaskSchema>;

/** What a pack cost, and how many it held. Powder is counted in grains. */
const packSchema = z.object({ amount: amountSchema, size: z.number().positive() }).nullable();

const recipeSchema = z.object({
  bullet: labelSchema,
  powder: labelSchema,
  chargeGr: z.number().positive().nullable(),
  primer: labelSchema,
  brass: labelSchema,
  overallLengthIn: z.number().positive().nullable(),
  firingsPerCase: z.int().positive(),
  packs: z.object({ bullet: packSchema, powder: packSchema, primer: packSchema, brass: packSchema }),
});
export type Recipe = z.infer<typeof recipeSchema>;

/** The stock before any history. `rounds` is null when the user never entered it. */
const openingSchema = z.object({ rounds: countSchema.nullable(), price: priceSchema.nullable() });
export type Opening = z.infer<typeof openingSchema>;

export const ammunitionSchema = baseSchema.extend({
  kind: z.literal('ammunition'),
  name: nameSchema,
  caliber: labelSchema,
  bulletWeightGr: z.number().min(0).nullable(),
  bulletDiameterIn: z.number().min(0).nullable(),
  type: z.enum(['factory', 'handload']),
  lot: labelSchema,
  roundsPerBox: z.int().positive(),
  /** These four are caches. */
  quantityOnHand: countSchema,
  costPerBox: z.number().min(0).nullable(),
  currency: labelSchema,
  stockKnown: z.boolean().default(false),
  /** Null takes the quantity and the cost as stated. */
  opening: openingSchema.nullable().default(null),
  lowStockAt: countSchema.nullable().default(null),
  recipe: recipeSchema.nullable().default(null),
  notes: notesSchema.default(''),
  archivedAt: timeSchema.nullable().default(null),
});
export type Ammunition = z.infer<typeof ammunitionSchema>;

/** A count is of either the ammunition's stock or the firearm's rounds in all. */
export const ledgerEntrySchema = baseSchema.extend({
  kind: z.literal('ledgerEntry'),
  type: z.enum(['purchase', 'fired', 'count']),
  ammoId: idSchema.nullable(),
  firearmId: idSchema.nullable(),
  happenedAt: timeSchema,
  rounds: roundsSchema,
  price: priceSchema.nullable().default(null),
  note: labelSchema.default(''),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export type Gear = Firearm | Ammunition;

/** A ledger entry or an analysed target, as it bears on the counts. They apply in order of `at`, then `id`. */
export interface Movement extends Pick<LedgerEntry, 'id' | 'ammoId' | 'firearmId' | 'rounds' | 'price'> {
  type: LedgerEntry['type'] | 'target';
  at: string;
  sessionId: string | null;
}
