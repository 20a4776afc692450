import sharp from 'sharp';
import { imageFromRaster, skiaPhoto } from '@/core/vision/skiaPhoto';
import { loadSkia } from '@/services/vision/skia.node';
import type { Photo } from '@/types/vision.types';

export async function openPhoto(bytes: Uint8Array): Promise<Photo> {
  const [skia, { autoOrient }] = await Promise.all([loadSkia(), sharp(bytes).metadata()]);
  return skiaPhoto(skia, {
    ...autoOrient,
    async decode(size) {
      const rgba = await sharp(bytes)
        .autoOrient()
        .resize({ ...size, fit: 'fill' })
        .flatten({ background: 'white' })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer();
      return imageFromRaster(skia, { ...size, rgba });
    },
  });
}
