import { Skia } from '@shopify/react-native-skia';
import type { SkImage } from '@shopify/react-native-skia';
import { imageFromRaster } from '@/core/vision/skiaPhoto';
import type { Size } from '@/types/geometry.types';
import { drawUpright } from './drawUpright.web';

export async function decodePhoto(uri: string, size: Size): Promise<SkImage> {
  const { data } = (await drawUpright(uri, () => size)).getImageData(0, 0, size.width, size.height);
  return imageFromRaster(Skia, { ...size, rgba: new Uint8Array(data.buffer) });
}
