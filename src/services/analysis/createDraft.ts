import { Platform } from 'react-native';
import { STORED_PHOTO_PIXELS } from '@/constants/limits';
import { captureTimeFrom } from '@/core/photo/captureTime';
import { checkPicture } from '@/core/photo/checkPicture';
import { dayOf } from '@/core/records/fields';
import { newWorksheet, withProgress } from '@/core/worksheet/newWorksheet';
import type { Capture } from '@/services/camera/capture.types';
import { readUri } from '@/services/files/appFiles';
import { newId } from '@/services/ids/newId';
import { photoFileName, removePhoto, writePhoto } from '@/services/photo/photoFiles';
import { uprightJpeg } from '@/services/photo/uprightJpeg';
import { stampNow } from '@/services/storage/inventory/stampNow';
import { saveRecords } from '@/services/storage/records';
import { findRecord } from '@/services/storage/rows';
import { transact } from '@/services/storage/store';
import type { Db } from '@/services/storage/tables';
import type { LastSetup } from '@/types/settings.types';
import type { Worksheet } from '@/types/target.types';
import { sessionOn } from './sessionForDay';

/** Leaves out gear that has since been archived or deleted. */
async function stillInUse(db: Db, last: LastSetup): Promise<LastSetup> {
  const inUse = async (kind: 'firearm' | 'ammunition', id: string | null): Promise<string | null> => {
    const record = await findRecord(db, kind, id);
    return record && !record.archivedAt ? id : null;
  };
  return {
    ...last,
    firearmId: await inUse('firearm', last.firearmId),
    ammoId: await inUse('ammunition', last.ammoId),
    bulls: await Promise.all(
      last.bulls.map(async (bull) => ({ ...bull, ammoId: await inUse('ammunition', bull.ammoId) })),
    ),
  };
}

/** Keeps the photo, and a draft for it, before anything else can go wrong. */
export async function createDraft(
  capture: Capture,
  last: LastSetup,
  waitingOn: string | null,
): Promise<Worksheet> {
  checkPicture(await readUri(capture.uri), { heic: Platform.OS !== 'web' });
  const { bytes, ...photoSize } = await uprightJpeg(capture.uri, STORED_PHOTO_PIXELS);
  const photoId = newId();
  await writePhoto(photoId, bytes);
  try {
    return await transact(async (trx) => {
      const takenAt = captureTimeFrom(capture.exifTime);
      const sessionId = await sessionOn(trx, dayOf(takenAt ?? new Date()));
      const capturedAt = takenAt ?? (await stampNow(trx));
      const photo = { photoId, photoSize, photoLocalUri: photoFileName(photoId), capturedAt, sessionId };
      const draft = withProgress(newWorksheet(photo, await stillInUse(trx, last)), { waitingOn });
      await saveRecords(trx, [draft]);
      return draft;
    });
  } catch (error) {
    await removePhoto(photoId);
    throw error;
  }
}
