import { CallError } from '@/core/sync/CallError';
import { writeAppFile } from '@/services/files/appFiles';
import { photoFileName, removePhoto, thumbnailName } from '@/services/photo/photoFiles';
import { targetsOfPhoto } from '@/services/storage/liveTargets';
import { store } from '@/services/storage/store';
import type { Backend } from '@/types/api.types';

let source: Backend | null = null;
const inFlight = new Map<string, Promise<void>>();

/** Null while signed out. */
export function downloadPhotosFrom(backend: Backend | null): void {
  source = backend;
}

/** Brings a photo to this device, if the server can be reached and has it. */
export async function downloadPhoto(photoId: string, size?: 'thumbnail'): Promise<void> {
  const name = size ? thumbnailName(photoId) : photoFileName(photoId);
  async function download(backend: Backend): Promise<void> {
    try {
      const jpeg = await backend.getPhoto(photoId, size);
      if (!jpeg) return;
      await writeAppFile(name, jpeg);
      // Its targets may have been deleted meanwhile, and then nothing else would remove it.
      if (!(await targetsOfPhoto(store(), photoId)).length) await removePhoto(photoId);
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
    } finally {
      inFlight.delete(name);
    }
  }
  if (source && !inFlight.has(name)) inFlight.set(name, download(source));
  await inFlight.get(name);
}
