import { CallError } from '@/core/sync/CallError';
import { removePhoto, writePhoto } from '@/services/photo/photoFiles';
import { targetsOfPhoto } from '@/services/storage/liveTargets';
import { store } from '@/services/storage/store';
import type { Backend } from '@/types/api.types';

let source: Backend | null = null;
const inFlight = new Map<string, Promise<void>>();

/** Null while signed out. */
export function downloadPhotosFrom(backend: Backend | null): void {
  source = backend;
}

async function download(backend: Backend, photoId: string): Promise<void> {
  try {
    const jpeg = await backend.getPhoto(photoId);
    if (!jpeg) return;
    await writePhoto(photoId, jpeg);
    // Its targets may have been deleted meanwhile, and then nothing else would remove it.
    if (!(await targetsOfPhoto(store(), photoId)).length) await removePhoto(photoId);
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
  } finally {
    inFlight.delete(photoId);
  }
}

/** Brings a photo to this device, if the server can be reached and has it. */
export async function downloadPhoto(photoId: string): Promise<void> {
  if (source && !inFlight.has(photoId)) inFlight.set(photoId, download(source, photoId));
  await inFlight.get(photoId);
}
