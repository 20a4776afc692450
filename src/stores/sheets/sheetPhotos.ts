import type { SkImage } from '@shopify/react-native-skia';
import { limitPixels } from '@/core/geometry/sizes';
import { locatePhoto, openSheetPhoto } from '@/services/analysis/sheetPhoto';
import { decodePhoto } from '@/services/photo/decodePhoto';
import type { Worksheet } from '@/types/target.types';
import type { Photo } from '@/types/vision.types';
import { createQueue } from '@/utils/queue';

// Decoded photos are large, so each is made once for an open sheet and freed with it.
const photos = new Map<string, Promise<Photo>>();
const displayed = new Map<string, Promise<SkImage>>();
const inTurn = createQueue();

/** Enough to zoom in on a hole, and within every phone's limit for a texture. */
const DISPLAY_PIXELS = 3_200_000;

function cached<Value>(
  cache: Map<string, Promise<Value>>,
  id: string,
  make: () => Promise<Value>,
): Promise<Value> {
  const value = cache.get(id) ?? make();
  cache.set(id, value);
  value.catch(() => cache.delete(id));
  return value;
}

/** Work on photos takes turns, so a photo is never closed while it is being searched. */
export const withSheetPhoto = <Result>(
  sheet: Worksheet,
  work: (photo: Photo) => Promise<Result>,
): Promise<Result> =>
  inTurn(async () => work(await cached(photos, sheet.photoId, () => openSheetPhoto(sheet))));

export const displayImage = (sheet: Worksheet): Promise<SkImage> =>
  cached(displayed, sheet.photoId, async () => {
    const { uri, size } = await locatePhoto(sheet);
    return decodePhoto(uri, limitPixels(size, DISPLAY_PIXELS));
  });

export function releasePhoto(id: string): void {
  const ignore = (): void => undefined;
  displayed.get(id)?.then((image) => image.dispose(), ignore);
  displayed.delete(id);
  inTurn(async () => {
    const photo = photos.get(id);
    photos.delete(id);
    (await photo)?.close();
  }).catch(ignore);
}
