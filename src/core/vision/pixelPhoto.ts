import { invert } from '@/core/geometry/transform';
import type { Matrix, Size } from '@/types/geometry.types';
import type { Photo, Raster } from '@/types/vision.types';
import { layeredPhoto, type PhotoDecoder } from './layeredPhoto';

const WHITE = -1;
const EVEN_BYTES = 0x00ff00ff;
const ROUNDING = 0x00800080;

/** Mixes two RGBA pixels, two channels at a time. `share` is out of 256. */
function mixed(a: number, b: number, share: number): number {
  const rest = 256 - share;
  const even = (Math.imul(a & EVEN_BYTES, rest) + Math.imul(b & EVEN_BYTES, share) + ROUNDING) >>> 8;
  const odd = Math.imul((a >>> 8) & EVEN_BYTES, rest) + Math.imul((b >>> 8) & EVEN_BYTES, share) + ROUNDING;
  return (even & EVEN_BYTES) | (odd & ~EVEN_BYTES);
}

function draw({ width, height, rgba }: Raster, transform: Matrix, size: Size): Raster {
  const source = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  const drawn = new Int32Array(size.width * size.height).fill(WHITE);
  const [a, b, c, d, e, f, g, h, i] = invert(transform);
  for (let y = 0.5, at = 0; y < size.height; y++)
    for (let x = 0.5; x < size.width; x++, at++) {
      const depth = 1 / (g * x + h * y + i);
      const across = (a * x + b * y + c) * depth;
      const down = (d * x + e * y + f) * depth;
      if (!(across >= 0 && down >= 0 && across <= width && down <= height)) continue;
      // In 256ths of a pixel from the middle of the first one.
      const u = across < 0.5 ? 0 : (across * 256 - 127.5) | 0;
      const v = down < 0.5 ? 0 : (down * 256 - 127.5) | 0;
      const corner = (v >> 8) * width + (u >> 8);
      const right = u >> 8 < width - 1 ? 1 : 0;
      const below = v >> 8 < height - 1 ? corner + width : corner;
      const upper = mixed(source[corner] as number, source[corner + right] as number, u & 255);
      const lower = mixed(source[below] as number, source[below + right] as number, u & 255);
      drawn[at] = mixed(upper, lower, v & 255);
    }
  return { width: size.width, height: size.height, rgba: new Uint8Array(drawn.buffer) };
}

/** For Node and browsers, where this loop is compiled and beats Skia's WebAssembly build several times over. */
export const pixelPhoto = (decoder: PhotoDecoder<Raster>): Photo =>
  layeredPhoto(decoder, {
    draw,
    sizeOf: (raster) => raster,
    fromRaster: (raster) => raster,
    release: () => undefined,
  });
