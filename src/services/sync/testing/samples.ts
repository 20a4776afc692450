import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';
export const newEmail = (): string => `${randomUUID().slice(0, 8)}@example.com`;

/** The header of a JPEG, which is all that a backend reads, then a byte that tells one from another. */
export const jpegOf = (mark: number) =>
  // prettier-ignore
  Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0,
    0xff, 0xc0, 0, 11, 8, 0, 8, 0, 8, 1, 1, 0x11, 0, mark, 0xff, 0xd9);
