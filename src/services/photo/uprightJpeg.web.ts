import { limitPixels } from '@/core/geometry/sizes';
import { JPEG_QUALITY } from './jpeg';
import type { Jpeg } from './jpeg';

export async function uprightJpeg(uri: string, maxPixels: number): Promise<Jpeg> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = limitPixels(bitmap, maxPixels);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('There is not enough memory to open the photo');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
