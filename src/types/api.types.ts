import { z } from 'zod';
import { MAX_RECORDS_PER_CALL, PASSWORD_LENGTH } from '@/constants/api';
import { baseSchema } from './base.types';

const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, { error: 'That email address is too long.', abort: true })
  .regex(/^[^\s@\0]+@[^\s@\0]+\.[^\s@\0]+$/, 'Enter an email address, like name@example.com.');

// Keyboards differ in how they encode an accented letter.
const passwordSchema = z
  .string('Enter your password.')
  .normalize()
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters.`),
});

export const resetSchema = signUpSchema.extend({
  recoveryCode: z.string().trim().min(1, 'Enter your recovery code.').max(100, 'That code is too long.'),
});
export type Reset = z.infer<typeof resetSchema>;

export const grantSchema = z.object({
  token: z.string(),
  userId: z.string(),
  recoveryCode: z.string().optional(),
});
export type Grant = z.infer<typeof grantSchema>;

/** What every record has, whatever its kind or version. It is all that remains of a deleted one. */
export const envelopeSchema = baseSchema
  .pick({ id: true, createdAt: true, updatedAt: true, deletedAt: true })
  .extend({ kind: z.string().max(40) });
export type Envelope = z.infer<typeof envelopeSchema>;
export type WireRecord = Envelope & Record<string, unknown>;

const stampSchema = z.string().regex(/^\d{1,16}$/, 'Expected a stamp from an earlier reply.');

export const cursorSchema = z.object({
  /** Where the last pull ended. */
  since: stampSchema.optional(),
  /** The stamp of the last push, by which the server can tell that it has lost history. */
  seen: stampSchema.optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** Records are checked one by one, so that a bad one blocks no other. */
export const pushSchema = z.object({
  records: z
    .array(z.unknown())
    .max(MAX_RECORDS_PER_CALL, `A push holds up to ${MAX_RECORDS_PER_CALL} records.`),
});

export const pushReplySchema = z.object({
  accepted: z.array(z.string()),
  rejected: z.array(z.object({ id: z.string().nullable(), reason: z.string() })),
  /** Photos that the accepted targets use and the server lacks. */
  missingPhotos: z.array(z.string()),
  seen: stampSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullReplySchema = z.object({
  records: z.array(envelopeSchema.loose()),
  since: stampSchema,
  more: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

/** The backend as the app calls it. Every failure is a `CallError`. */
export interface Backend {
  signUp(credentials: Credentials): Promise<Grant>;
  signIn(credentials: Credentials): Promise<Grant>;
  reset(reset: Reset): Promise<Grant>;
  signOut(): Promise<void>;
  push(records: readonly unknown[], cursor?: Cursor): Promise<PushReply>;
  pull(cursor?: Cursor): Promise<PullReply>;
  putPhoto(photoId: string, jpeg: Uint8Array): Promise<void>;
  /** Null when the server has none. */
  getPhoto(photoId: string, size?: 'thumbnail'): Promise<Uint8Array | null>;
  deleteAccount(): Promise<void>;
}
