import { Skia } from '@shopify/react-native-skia';
import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/types/geometry.types';
import { uprightJpeg } from './uprightJpeg';

/** The system shrinks the photo off the JavaScript thread, which leaves Skia little to decode. */
export async function decodePhoto(uri: string, { width, height }: Size): Promise<SkImage> {
  const data = Skia.Data.fromBytes((await uprightJpeg(uri, width * height)).bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error('The photo could not be read');
  return image;
}
