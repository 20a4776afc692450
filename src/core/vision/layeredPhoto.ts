import { chain, invert, project, scaleAt, scaling } from '@/core/geometry/transform';
import type { Matrix, Size } from '@/types/geometry.types';
import type { Photo, Raster } from '@/types/vision.types';

/** The platform's own decoder, which makes the photo upright and shrinks it as it reads. */
export interface PhotoDecoder<Image> extends Size {
  decode(size: Size): Promise<Image>;
}

/** Draws images with linear sampling, onto white. */
export interface Painter<Image> {
  sizeOf(image: Image): Size;
  draw(image: Image, transform: Matrix, size: Size): Raster;
  fromRaster(raster: Raster): Image;
  release(image: Image): void;
}

// A third, not a half: sharp lets the JPEG decoder skip detail only from a factor of 3, which is 3 times faster.
const SHRINKS = [1, 1.5, 3, 6, 12, 24, 48];
/** A copy this long serves both the search for the marks and for the holes on a Letter sheet. */
const WORKING_SIDE_PX = 1300;
/** Enlarging a copy this much loses too little to be worth a finer decode. */
const MOST_ENLARGED = 1.15;

const largestShrinkUpTo = (limit: number): number =>
  Math.max(1, ...SHRINKS.filter((shrink) => shrink <= limit));

/**
 * Linear sampling aliases below half size, so each drawing starts from a copy near its own scale. The file is
 * usually decoded once, at the working size, and the smaller copies are halved from that.
 */
export function layeredPhoto<Image>(decoder: PhotoDecoder<Image>, painter: Painter<Image>): Photo {
  const { width, height } = decoder;
  const coarsestDecoded = Math.max(1.5, largestShrinkUpTo(Math.max(width, height) / WORKING_SIDE_PX));
  const copies = new Map<number, Promise<Image>>();

  async function makeCopy(shrink: number): Promise<Image> {
    const size = {
      width: Math.max(1, Math.floor(width / shrink)),
      height: Math.max(1, Math.floor(height / shrink)),
    };
    if (shrink <= coarsestDecoded) return decoder.decode(size);
    const finer = await copyAt(shrink / 2);
    const from = painter.sizeOf(finer);
    return painter.fromRaster(
      painter.draw(finer, scaling(size.width / from.width, size.height / from.height), size),
    );
  }

  function copyAt(shrink: number): Promise<Image> {
    const copy = copies.get(shrink) ?? makeCopy(shrink);
    copies.set(shrink, copy);
    return copy;
  }

  return {
    width,
    height,
    async render(transform, size, mostEnlarged = MOST_ENLARGED) {
      const middle = project(invert(transform), { x: size.width / 2, y: size.height / 2 });
      const image = await copyAt(largestShrinkUpTo(mostEnlarged / scaleAt(transform, middle)));
      const from = painter.sizeOf(image);
      return painter.draw(image, chain(scaling(width / from.width, height / from.height), transform), size);
    },
    close() {
      for (const copy of copies.values()) copy.then(painter.release, () => undefined);
      copies.clear();
    },
  };
}
