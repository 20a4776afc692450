import { sql } from 'kysely';
import { failedWith, isRefusal } from '@/core/sync/CallError';
import type { Backend } from '@/types/api.types';
import type { Device } from './device';

/** Uploads the next photo that the server lacks. False when there is none. */
export async function uploadNextPhoto(device: Device, backend: Backend): Promise<boolean> {
  const { db } = device;
  const next = await db
    .selectFrom('photoUploads')
    .select('photoId')
    .where('failure', 'is', null)
    .orderBy(sql`rowid`)
    .limit(1)
    .executeTakeFirst();
  if (!next) return false;
  const { photoId } = next;
  try {
    // A photo that is not here was taken on another device, which has it queued too.
    const jpeg = await device.readPhoto(photoId);
    if (jpeg) await backend.putPhoto(photoId, jpeg);
  } catch (error) {
    if (!failedWith(error, 410)) {
      // Writing the row again moves it to the back, so that a photo that always fails holds up no other.
      const failure = isRefusal(error) ? error.message : null;
      await db.replaceInto('photoUploads').values({ photoId, failure }).execute();
      throw error;
    }
  }
  await db.deleteFrom('photoUploads').where('photoId', '=', photoId).execute();
  return true;
}
