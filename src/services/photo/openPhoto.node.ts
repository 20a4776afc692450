import sharp from 'sharp';
import { pixelPhoto } from '@/core/vision/pixelPhoto';
import type { Photo } from '@/types/vision.types';

// No photo is opened twice, so the cache would only hold memory.
sharp.cache(false);

export async function openPhoto(bytes: Uint8Array): Promise<Photo> {
  const { autoOrient } = await sharp(bytes).metadata();
  return pixelPhoto({
    ...autoOrient,
    async decode(size) {
      const rgba = await sharp(bytes)
        .autoOrient()
        .resize({ ...size, fit: 'fill', kernel: 'cubic' })
        .flatten({ background: 'white' })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer();
      return { ...size, rgba };
    },
  });
}
