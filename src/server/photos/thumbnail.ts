import { MAX_PHOTO_PIXELS } from '@/constants/limits';
import { CallError } from '@/core/sync/CallError';
import { createQueue } from '@/utils/queue';

const SIDE_PX = 256;

// A list asks for a page of them at once, and a progressive JPEG is decoded whole.
const inTurn = createQueue();

export async function thumbnailOf(jpeg: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const shrink = sharp(jpeg, { limitInputPixels: MAX_PHOTO_PIXELS })
    .autoOrient()
    .resize(SIDE_PX, SIDE_PX)
    .jpeg();
  return inTurn(() => shrink.toBuffer()).catch(() => {
    throw new CallError(422, 'The photo is damaged or too large to shrink.');
  });
}
