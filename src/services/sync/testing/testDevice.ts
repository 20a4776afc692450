import { photoIdOf } from '@/core/records/fields';
import { makeTarget } from '@/core/records/testing/makeRecords';
import { openDatabase } from '@/services/storage/database';
import { deleteRecords, saveRecords } from '@/services/storage/records';
import { fromRow } from '@/services/storage/rows';
import { memoryConnection } from '@/services/storage/testing/memoryConnection';
import type { Backend } from '@/types/api.types';
import type { AnyRecord } from '@/types/record.types';
import type { Target } from '@/types/target.types';
import { exchange } from '../exchange';
import { claimStore } from '../ownership';
import { uploadNextPhoto } from '../uploadPhotos';
import { MemoryBackend } from './memoryBackend';
import { jpegOf, newEmail, PASSWORD } from './samples';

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
    /** Saves a target with a photo. */
    async shoot(fields: Partial<Target> = {}, jpeg: Uint8Array = jpegOf(1)) {
      const target = makeTarget({ photoLocalUri: 'photo.jpg', ...fields });
      photos.set(photoIdOf(target), jpeg);
      await device.save(target);
      return target;
    },
    /** Deleted ones too. */
    all: async () =>
      (await db.selectFrom('records').selectAll().orderBy('id').execute()).map((row) => fromRow(row)),
    find: async <Found extends AnyRecord>({ id }: Found) =>
      (await device.all()).find((record) => record.id === id) as Found | undefined,
    async sync(backend: Backend) {
      await exchange(device, backend);
      while (await uploadNextPhoto(device, backend)) await exchange(device, backend);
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
