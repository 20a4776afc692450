import type { Size } from '@/types/geometry.types';

/** A photo is drawn twice in quick succession, to search and to show, and is too large to keep for longer. */
const KEPT_MS = 1500;

let last: { uri: string; bitmap: Promise<ImageBitmap>; timer: ReturnType<typeof setTimeout> } | null = null;

function forgetLast(): void {
  clearTimeout(last?.timer);
  last?.bitmap.then(
    (bitmap) => bitmap.close(),
    () => undefined,
  );
  last = null;
}

const decode = async (uri: string): Promise<ImageBitmap> =>
  createImageBitmap(await (await fetch(uri)).blob());

function bitmapOf(uri: string): Promise<ImageBitmap> {
  if (last?.uri === uri) return last.bitmap;
  forgetLast();
  last = { uri, bitmap: decode(uri), timer: setTimeout(forgetLast, KEPT_MS) };
  return last.bitmap;
}

/** Decodes a picture onto white, at the size chosen from its upright one. */
export async function drawUpright(
  uri: string,
  sizeFor: (whole: Size) => Size,
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await bitmapOf(uri);
  const { width, height } = sizeFor(bitmap);
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  if (!context) throw new Error('There is not enough memory to open the photo');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  // Each finer kind of sampling is much slower, so use the plainest that does not alias.
  context.imageSmoothingEnabled = width < bitmap.width;
  context.imageSmoothingQuality = 2 * width < bitmap.width ? 'medium' : 'low';
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}
