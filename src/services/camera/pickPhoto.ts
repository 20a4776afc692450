import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Capture } from './capture.types';
import { exifTimeOf } from './exifTime';

/** The system's picker needs no permission. Null when the user cancels. */
export async function pickPhoto(): Promise<Capture | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1, exif: true });
  const [asset] = assets ?? [];
  return asset ? { uri: asset.uri, exifTime: await exifTimeOf(asset) } : null;
}
