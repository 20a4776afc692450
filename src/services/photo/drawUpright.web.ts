import type { Size } from '@/types/geometry.types';

/** Decodes a picture onto white, at the size chosen from its upright one. */
export async function drawUpright(
  uri: string,
  sizeFor: (whole: Size) => Size,
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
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
  bitmap.close();
  return context;
}
