import type { SkImage } from '@shopify/react-native-skia';
import type { Skia } from '@shopify/react-native-skia/lib/typescript/src/skia/types';
import { chain, invert, project, scaleAt, scaling } from '@/core/geometry/transform';
import type { Size } from '@/types/geometry.types';
import type { Photo, Raster } from '@/types/vision.types';

export type SkiaApi = Skia;

/** The platform's own decoder, which makes the photo upright and shrinks it faster than Skia can. */
export interface PhotoDecoder extends Size {
  decode(size: Size): Promise<SkImage>;
}

// Skia's enums are runtime imports, which core may not make.
const UNPREMULTIPLIED = 3;
const RGBA_8888 = 4;
const LINEAR = 1;
const NO_MIPMAP = 0;
const RGBA = { alphaType: UNPREMULTIPLIED, colorType: RGBA_8888 };

export function imageFromRaster(skia: SkiaApi, { width, height, rgba }: Raster): SkImage {
  const data = skia.Data.fromBytes(rgba);
  const image = skia.Image.MakeImage({ width, height, ...RGBA }, data, width * 4);
  if (!image) throw new Error('There is not enough memory to open the photo');
  return image;
}

export function skiaPhoto(skia: SkiaApi, decoder: PhotoDecoder): Photo {
  const { width, height } = decoder;
  const levels = new Map<number, Promise<SkImage>>();

  // Linear sampling aliases below half size, so draw from the nearest halving that is large enough.
  function levelFor(scale: number): Promise<SkImage> {
    const shrink = 2 ** Math.max(0, Math.floor(-Math.log2(scale)));
    const level =
      levels.get(shrink) ??
      decoder.decode({ width: Math.ceil(width / shrink), height: Math.ceil(height / shrink) });
    levels.set(shrink, level);
    return level;
  }

  return {
    width,
    height,
    async render(transform, size) {
      const middle = project(invert(transform), { x: size.width / 2, y: size.height / 2 });
      const image = await levelFor(scaleAt(transform, middle));
      const surface = skia.Surface.Make(size.width, size.height);
      if (!surface) throw new Error('There is not enough memory to draw the photo');
      try {
        const canvas = surface.getCanvas();
        canvas.clear(skia.Color('white'));
        canvas.concat(chain(scaling(width / image.width(), height / image.height()), transform));
        canvas.drawImageOptions(image, 0, 0, LINEAR, NO_MIPMAP);
        return { ...size, rgba: canvas.readPixels(0, 0, { ...size, ...RGBA }) as Uint8Array };
      } finally {
        surface.dispose();
      }
    },
    close() {
      for (const level of levels.values())
        level.then(
          (image) => image.dispose(),
          () => undefined,
        );
      levels.clear();
    },
  };
}
