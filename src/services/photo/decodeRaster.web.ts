import type { Size } from '@/types/geometry.types';
import type { Raster } from '@/types/vision.types';
import { drawUpright } from './drawUpright.web';

export async function decodeRaster(uri: string, { width, height }: Size): Promise<Raster> {
  const { data } = (await drawUpright(uri, () => ({ width, height }))).getImageData(0, 0, width, height);
  return { width, height, rgba: new Uint8Array(data.buffer) };
}
