import { imageMeta } from 'image-meta';

/** Reads the header only: a backend never decodes a photo. */
export function isJpeg(bytes: Uint8Array): boolean {
  try {
    return imageMeta(bytes).type === 'jpg';
  } catch {
    return false;
  }
}
