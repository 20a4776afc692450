import { Skia } from '@shopify/react-native-skia';
import type { SkImage } from '@shopify/react-native-skia';
import { imageFromRaster } from '@/core/vision/skiaPhoto';
import type { Size } from '@/types/geometry.types';
import { decodeRaster } from './decodeRaster.web';

export const decodePhoto = async (uri: string, size: Size): Promise<SkImage> =>
  imageFromRaster(Skia, await decodeRaster(uri, size));
