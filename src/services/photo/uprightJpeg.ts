import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { limitPixels } from '@/core/geometry/sizes';
import { JPEG_QUALITY } from './jpeg';
import type { Jpeg } from './jpeg';

/** Encoding afresh applies the EXIF orientation and leaves all metadata behind. Reads HEIC too. */
export async function uprightJpeg(uri: string, maxPixels: number): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const size = limitPixels(whole, maxPixels);
  const image = size.width < whole.width ? await context.resize(size).renderAsync() : whole;
  try {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(saved.uri);
    const bytes = await file.bytes();
    file.delete();
    return { bytes, width: saved.width, height: saved.height };
  } finally {
    // Bitmaps live outside the JavaScript heap, where the collector does not feel their weight.
    for (const held of new Set([context, whole, image])) held.release();
  }
}
