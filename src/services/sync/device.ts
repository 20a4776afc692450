import type { Db } from '@/services/storage/tables';

/** What syncing needs of a device: one store, and the photos beside it. */
export interface Device {
  db: Db;
  /** Has the screens read the store again. Bookkeeping goes without. */
  announce(): void;
  readPhoto(photoId: string): Promise<Uint8Array | null>;
  removePhoto(photoId: string): Promise<void>;
  /** While this holds, no deletion is pushed or purged. */
  undoOffered(): boolean;
}
