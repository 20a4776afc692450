import { photoIdOf } from '@/core/records/fields';
import { downloadPhoto } from '@/services/sync/downloadPhoto';
import type { Target } from '@/types/target.types';
import { localPhotoUri, thumbnailUri } from './photoFiles';

/** Downloads a photo that was taken on another device. Null when it cannot be had. */
export async function photoUri(target: Target): Promise<string | null> {
  const photoId = photoIdOf(target);
  const local = await localPhotoUri(photoId);
  if (local || !target.photoLocalUri) return local;
  await downloadPhoto(photoId);
  return localPhotoUri(photoId);
}

/** A list takes a small picture from the server, and leaves the photo there until it is opened. */
export async function listPictureUri(photoId: string): Promise<string | null> {
  const local = await thumbnailUri(photoId);
  if (local) return local;
  await downloadPhoto(photoId, 'thumbnail');
  return thumbnailUri(photoId);
}
