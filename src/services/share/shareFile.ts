import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './shareFile.types';

export function writeToCache({ name, contents }: SharedFile): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(contents);
  return file.uri;
}

export const shareFile = async (file: SharedFile): Promise<void> =>
  shareAsync(writeToCache(file), { mimeType: file.mimeType });
