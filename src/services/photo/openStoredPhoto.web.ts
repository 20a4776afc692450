import { pixelPhoto } from '@/core/vision/pixelPhoto';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/vision.types';
import { decodeRaster } from './decodeRaster.web';

export const openStoredPhoto = (uri: string, size: Size): Photo =>
  pixelPhoto({ ...size, decode: (smaller) => decodeRaster(uri, smaller) });
