import { imageMeta } from 'image-meta';

/** Reads the header only. */
export function isJpeg(bytes: Uint8Array): boolean {
  try {
    return imageMeta(bytes).type === 'jpg';
  } catch {
    return false;
  }
}
