import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './shareFile.types';

const outbox = (): Directory => new Directory(Paths.cache, 'shared');

export function writeToCache({ name, contents }: SharedFile): string {
  const file = new File(outbox(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(contents);
  return file.uri;
}

export const shareFile = async (file: SharedFile): Promise<void> =>
  shareAsync(writeToCache(file), { mimeType: file.mimeType });

/** Exports and result pictures stay in the cache after they have been shared. */
export function removeSharedCopies(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}
