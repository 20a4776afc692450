import { createHash, randomBytes } from 'node:crypto';
import { chunks } from '@/utils/chunks';

/** Crockford's base 32, which has no letters that look alike. */
const CODE_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** 100 random bits, in five groups of four. */
export function newRecoveryCode(): string {
  const letters = [...randomBytes(20)].map((byte) => CODE_LETTERS[byte % CODE_LETTERS.length]);
  return chunks(letters, 4)
    .map((group) => group.join(''))
    .join('-');
}

/** Tokens and codes are too random to guess, so a fast hash is enough. */
export const digest = (secret: string): string => createHash('sha256').update(secret).digest('hex');

/** Forgives the case, the separators and the look-alikes of a code that was copied by hand. */
export const recoveryDigest = (typed: string): string =>
  digest(
    typed
      .toUpperCase()
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1')
      .replace(/[^\dA-Z]/g, ''),
  );
