import { Skia } from '@shopify/react-native-skia';
import type { SkImage } from '@shopify/react-native-skia';
import { skiaPhoto } from '@/core/vision/skiaPhoto';
import type { Size } from '@/types/geometry.types';
import type { Photo } from '@/types/vision.types';
import { decodePhoto } from './decodePhoto';

/** Skia decodes a JPEG lazily, and afresh for every tile once it outgrows its cache. A snapshot keeps the pixels. */
function keepingPixels(lazy: SkImage): SkImage {
  const surface = Skia.Surface.Make(lazy.width(), lazy.height());
  if (!surface) return lazy;
  surface.getCanvas().drawImage(lazy, 0, 0);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  lazy.dispose();
  return image;
}

export const openStoredPhoto = (uri: string, size: Size): Photo =>
  skiaPhoto(Skia, { ...size, decode: (smaller) => decodePhoto(uri, smaller).then(keepingPixels) });
