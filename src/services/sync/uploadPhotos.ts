import { sql } from 'kysely';
import { failedWith, isRefusal } from '@/core/sync/CallError';
import { ROWS_PER_STATEMENT } from '@/services/storage/rows';
import type { Db } from '@/services/storage/tables';
import type { Backend } from '@/types/api.types';
import type { Device } from './device';

export async function queueUploads(trx: Db, photoIds: string[]): Promise<void> {
  const rows = photoIds.map((photoId) => ({ photoId, failure: null }));
  if (rows.length) await trx.insertInto('photoUploads').orIgnore().values(rows).execute();
}

async function upload({ db }: Device, backend: Backend, photoId: string, jpeg: Uint8Array): Promise<void> {
  try {
    await backend.putPhoto(photoId, jpeg);
  } catch (error) {
    if (failedWith(error, 410)) return;
    // Writing the row again moves it to the back, so that a photo that always fails holds up no other.
    const failure = isRefusal(error) ? error.message : null;
    await db.replaceInto('photoUploads').values({ photoId, failure }).execute();
    throw error;
  }
}

/** Uploads the next photo that the server lacks. False when none is queued. */
export async function uploadNextPhoto(device: Device, backend: Backend): Promise<boolean> {
  const queued = await device.db
    .selectFrom('photoUploads')
    .select('photoId')
    .where('failure', 'is', null)
    .orderBy(sql`rowid`)
    .limit(ROWS_PER_STATEMENT)
    .execute();
  if (!queued.length) return false;
  const done: string[] = [];
  for (const { photoId } of queued) {
    done.push(photoId);
    // A photo that is not here was taken on another device, which has it queued too.
    const jpeg = await device.readPhoto(photoId);
    if (!jpeg) continue;
    await upload(device, backend, photoId, jpeg);
    break;
  }
  await device.db.deleteFrom('photoUploads').where('photoId', 'in', done).execute();
  return true;
}
