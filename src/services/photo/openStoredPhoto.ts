import { Skia } from '@shopify/react-native-skia';
import { skiaPhoto } from '@/core/vision/skiaPhoto';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/vision.types';
import { decodePhoto } from './decodePhoto';

export const openStoredPhoto = (uri: string, size: Size): Photo =>
  skiaPhoto(Skia, { ...size, decode: (smaller) => decodePhoto(uri, smaller) });
