import { Asset } from 'expo-asset';
import samplePhoto from '@/assets/sample-target.jpg';
import { isSample } from '@/core/worksheet/sample';
import { openStoredPhoto } from '@/services/photo/openStoredPhoto';
import { photoUri } from '@/services/photo/photoUri';
import type { Size } from '@/types/geometry.types';
import type { Target } from '@/types/target.types';
import type { Photo } from '@/types/vision.types';

async function sampleUri(): Promise<string | null> {
  return (await Asset.fromModule(samplePhoto).downloadAsync()).localUri;
}

export async function locatePhoto(target: Target): Promise<{ uri: string; size: Size }> {
  const uri = await (isSample(target) ? sampleUri() : photoUri(target));
  if (!uri || !target.photoSize) throw new Error('The photo is not on this device');
  return { uri, size: target.photoSize };
}

export async function openSheetPhoto(target: Target): Promise<Photo> {
  const { uri, size } = await locatePhoto(target);
  return openStoredPhoto(uri, size);
}
