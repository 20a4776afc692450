import type { SharedFile } from './shareFile.types';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ name, mimeType, contents }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** A download leaves no copy with the app. */
export function removeSharedCopies(): void {}
