import { appFileUri, readAppFile, removeAppFile, writeAppFile } from '@/services/files/appFiles';
import { createQueue } from '@/utils/queue';
import { uprightJpeg } from './uprightJpeg';

const THUMBNAIL_PIXELS = 256 * 256;

export const photoFileName = (photoId: string): string => `photos/${photoId}.jpg`;
export const thumbnailName = (photoId: string): string => `thumbnails/${photoId}.jpg`;

export const writePhoto = (photoId: string, jpeg: Uint8Array): Promise<void> =>
  writeAppFile(photoFileName(photoId), jpeg);

export const readPhoto = (photoId: string): Promise<Uint8Array | null> => readAppFile(photoFileName(photoId));

/** Null when the photo is not on this device. */
export const localPhotoUri = (photoId: string): Promise<string | null> => appFileUri(photoFileName(photoId));

export async function removePhoto(photoId: string): Promise<void> {
  await removeAppFile(thumbnailName(photoId));
  await removeAppFile(photoFileName(photoId));
}

// Each thumbnail decodes a whole photo, so a page of them at once would run out of memory.
const inTurn = createQueue();

export async function thumbnailUri(photoId: string): Promise<string | null> {
  const name = thumbnailName(photoId);
  const existing = await appFileUri(name);
  const photo = existing ? null : await localPhotoUri(photoId);
  if (!photo) return existing;
  return inTurn(async () => {
    if (!(await appFileUri(name)))
      await writeAppFile(name, (await uprightJpeg(photo, THUMBNAIL_PIXELS)).bytes);
    return appFileUri(name);
  });
}
