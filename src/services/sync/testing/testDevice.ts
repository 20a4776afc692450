import { randomUUID } from 'node:crypto';
import { openDatabase } from '@/services/storage/database';
import { deleteRecords, saveRecords } from '@/services/storage/records';
import { fromRow } from '@/services/storage/rows';
import { memoryConnection } from '@/services/storage/testing/memoryConnection';
import type { Backend } from '@/types/api.types';
import type { AnyRecord } from '@/types/record.types';
import { exchange } from '../exchange';
import { claimStore } from '../ownership';
import { uploadNextPhoto } from '../uploadPhotos';
import { MemoryBackend } from './memoryBackend';

export const PASSWORD = 'correct horse';
export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** The header of a JPEG, which is all that a backend reads, then a byte that tells one from another. */
export const jpegOf = (mark: number) =>
  // prettier-ignore
  Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 0, 0, 1, 0, 1, 0, 0,
    0xff, 0xc0, 0, 11, 8, 0, 8, 0, 8, 1, 1, 0x11, 0, mark, 0xff, 0xd9);

/** A real SQLite store with photos in memory. Without a user it has no owner. */
export async function testDevice(userId?: string) {
  const db = await openDatabase(await memoryConnection());
  const photos = new Map<string, Uint8Array>();
  const device = {
    db,
    photos,
    undo: false,
    announce: () => undefined,
    undoOffered: (): boolean => device.undo,
    readPhoto: async (id: string) => photos.get(id) ?? null,
    removePhoto: async (id: string) => void photos.delete(id),
    claim: (owner: string) =>
      db.transaction().execute((trx) => claimStore(trx, { server: 'memory', userId: owner, email: '' })),
    save: (...records: AnyRecord[]) => db.transaction().execute((trx) => saveRecords(trx, records)),
    remove: (...records: AnyRecord[]) =>
      db.transaction().execute((trx) =>
        deleteRecords(
          trx,
          records.map(({ id }) => id),
        ),
      ),
    /** Deleted ones too. */
    all: async () =>
      (await db.selectFrom('records').selectAll().orderBy('id').execute()).map((row) => fromRow(row)),
    find: async <Found extends AnyRecord>({ id }: Found) =>
      (await device.all()).find((record) => record.id === id) as Found | undefined,
    async sync(backend: Backend) {
      await exchange(device, backend);
      while (await uploadNextPhoto(device, backend));
    },
  };
  if (userId) await device.claim(userId);
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof testDevice>>;

/** A stand-in with one account, and devices that are signed in to it. */
export async function signedInDevices(count: number) {
  const server = new MemoryBackend();
  const { token, userId } = await server.as().signUp({ email: newEmail(), password: PASSWORD });
  const devices = await Promise.all(Array.from({ length: count }, () => testDevice(userId)));
  return { server, backend: server.as(token), userId, devices };
}
