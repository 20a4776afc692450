import type { SkImage } from '@shopify/react-native-skia';
import type { Skia } from '@shopify/react-native-skia/lib/typescript/src/skia/types';
import type { Photo, Raster } from '@/types/vision.types';
import { layeredPhoto, type PhotoDecoder } from './layeredPhoto';

export type SkiaApi = Skia;

// Skia's enums are runtime imports, which core may not make.
const UNPREMULTIPLIED = 3;
const RGBA_8888 = 4;
const LINEAR = 1;
const NO_MIPMAP = 0;
const RGBA = { alphaType: UNPREMULTIPLIED, colorType: RGBA_8888 };

export function imageFromRaster(skia: SkiaApi, { width, height, rgba }: Raster): SkImage {
  const data = skia.Data.fromBytes(rgba);
  const image = skia.Image.MakeImage({ width, height, ...RGBA }, data, width * 4);
  data.dispose();
  if (!image) throw new Error('There is not enough memory to open the photo');
  return image;
}

/** For phones, where Skia is native and JavaScript is interpreted. */
export const skiaPhoto = (skia: SkiaApi, decoder: PhotoDecoder<SkImage>): Photo =>
  layeredPhoto(decoder, {
    sizeOf: (image) => ({ width: image.width(), height: image.height() }),
    fromRaster: (raster) => imageFromRaster(skia, raster),
    release: (image) => image.dispose(),
    draw(image, transform, { width, height }) {
      const surface = skia.Surface.Make(width, height);
      if (!surface) throw new Error('There is not enough memory to draw the photo');
      try {
        const canvas = surface.getCanvas();
        canvas.clear(skia.Color('white'));
        canvas.concat(transform);
        canvas.drawImageOptions(image, 0, 0, LINEAR, NO_MIPMAP);
        return { width, height, rgba: canvas.readPixels(0, 0, { width, height, ...RGBA }) as Uint8Array };
      } finally {
        surface.dispose();
      }
    },
  });
