import { z } from 'zod';

export const idSchema = z.guid();

/** Always UTC with milliseconds, so that times compare as text. */
export const timeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((time) => new Date(time).toISOString());

export const labelSchema = z.string().max(120);
export const notesSchema = z.string().max(5000);
export const countSchema = z.int().min(0);

export const baseSchema = z.object({
  id: idSchema,
  ownerId: z.string().nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  deletedAt: timeSchema.nullable(),
  syncState: z.enum(['local', 'pending', 'synced', 'error']),
});
export type BaseFields = z.infer<typeof baseSchema>;
