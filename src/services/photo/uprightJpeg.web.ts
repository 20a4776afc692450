import { limitPixels } from '@/core/geometry/sizes';
import { drawUpright } from './drawUpright.web';
import { JPEG_QUALITY } from './jpeg';
import type { Jpeg } from './jpeg';

export async function uprightJpeg(uri: string, maxPixels: number): Promise<Jpeg> {
  const { canvas } = await drawUpright(uri, (whole) => limitPixels(whole, maxPixels));
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width: canvas.width, height: canvas.height };
}
