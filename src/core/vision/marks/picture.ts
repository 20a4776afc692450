import { chain, invert, project, scaling, translation } from '@/core/geometry/transform';
import type { Matrix, Point, Rect, Size } from '@/types/geometry.types';
import type { Photo, Raster } from '@/types/vision.types';

/** Part of a photo, drawn once and then sampled sparsely. */
export interface Picture {
  raster: Raster;
  photoToRaster: Matrix;
}

/** The brightness, 0 to 255, at a point of the sheet. NaN outside the picture. */
export type Sampler = (x: number, y: number) => number;

/** Green is the sharpest channel of a phone's sensor, and the aim is dark in it. */
export const GREEN = 1;

/** Added to both sides of a brightness ratio, so that noise in deep shadow does not look like contrast. */
export const NOISE_FLOOR = 8;

/** White round an overview, so that a square at the very edge of a photo still has light all round it. */
const OVERVIEW_BORDER = 12;

/** The whole photo, shrunk to be no longer than a number of pixels. */
export async function overviewOf(photo: Photo, longSide: number): Promise<Picture> {
  const scale = Math.min(1, longSide / Math.max(photo.width, photo.height));
  const bordered = (length: number): number => Math.ceil(length * scale) + 2 * OVERVIEW_BORDER;
  const photoToRaster = chain(scaling(scale), translation(OVERVIEW_BORDER, OVERVIEW_BORDER));
  const size = { width: bordered(photo.width), height: bordered(photo.height) };
  return { raster: await photo.render(photoToRaster, size), photoToRaster };
}

/** A rectangle of the sheet, in inches, seen square on. */
export async function closeUpOf(
  photo: Photo,
  sheetToPhoto: Matrix,
  area: Rect,
  pxPerInch: number,
): Promise<Picture> {
  const photoToRaster = chain(invert(sheetToPhoto), translation(-area.x, -area.y), scaling(pxPerInch));
  const size = { width: Math.ceil(area.width * pxPerInch), height: Math.ceil(area.height * pxPerInch) };
  return { raster: await photo.render(photoToRaster, size), photoToRaster };
}

export function samplerOf(
  { raster, photoToRaster }: Picture,
  toPhoto: Matrix,
  channel: number = GREEN,
): Sampler {
  const [a, b, c, d, e, f, g, h, i] = chain(toPhoto, photoToRaster, translation(-0.5, -0.5));
  const { rgba, width, height } = raster;
  const row = width * 4;
  return (x, y) => {
    const w = g * x + h * y + i;
    const u = (a * x + b * y + c) / w;
    const v = (d * x + e * y + f) / w;
    if (!(u >= 0 && v >= 0 && u < width - 1 && v < height - 1)) return NaN;
    const left = u | 0;
    const top = v | 0;
    const at = top * row + left * 4 + channel;
    const upper = rgba[at]! + (rgba[at + 4]! - rgba[at]!) * (u - left);
    const lower = rgba[at + row]! + (rgba[at + row + 4]! - rgba[at + row]!) * (u - left);
    return upper + (lower - upper) * (v - top);
  };
}

/** Pictures are white beyond the photo's border, which must not be taken for an edge on the sheet. */
export function isInPhoto(photo: Size, sheetToPhoto: Matrix, onSheet: Point): boolean {
  const { x, y } = project(sheetToPhoto, onSheet);
  return x >= 0 && y >= 0 && x <= photo.width && y <= photo.height;
}
