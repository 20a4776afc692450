import { parse } from 'exifr';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The web picker reads no EXIF itself. A file without any has no time, which is no fault. */
export async function exifTimeOf({ file }: ImagePickerAsset): Promise<unknown> {
  const tags =
    file && (await parse(file, { pick: ['DateTimeOriginal'], reviveValues: false }).catch(() => null));
  return tags?.DateTimeOriginal;
}
