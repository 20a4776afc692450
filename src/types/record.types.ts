import { z } from 'zod';
import { ammunitionSchema, firearmSchema, ledgerEntrySchema, maintenanceTaskSchema } from './gear.types';
import { sessionSchema } from './session.types';
import { targetSchema } from './target.types';

export const recordSchema = z.discriminatedUnion('kind', [
  firearmSchema,
  maintenanceTaskSchema,
  ammunitionSchema,
  ledgerEntrySchema,
  sessionSchema,
  targetSchema,
]);
export type AnyRecord = z.infer<typeof recordSchema>;
export type RecordKind = AnyRecord['kind'];
export type RecordOf<Kind extends RecordKind> = Extract<AnyRecord, { kind: Kind }>;
