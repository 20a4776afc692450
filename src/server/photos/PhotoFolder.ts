import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** One account's photos. Ids are checked as UUIDs before they get here. */
export class PhotoFolder {
  private readonly folder: string;

  constructor(dataDir: string, accountId: string) {
    this.folder = join(dataDir, 'photos', accountId);
  }

  private path(photoId: string): string {
    return join(this.folder, `${photoId}.jpg`);
  }

  has(photoId: string): boolean {
    return existsSync(this.path(photoId));
  }

  async read(photoId: string): Promise<Buffer | null> {
    return this.has(photoId) ? readFile(this.path(photoId)) : null;
  }

  /** Written aside and then moved, so that a photo is whole or absent. Writers hold the account's lock. */
  async write(photoId: string, jpeg: Uint8Array): Promise<void> {
    const partial = join(this.folder, 'partial');
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    await writeFile(partial, jpeg, { flush: true });
    await rename(partial, this.path(photoId));
  }

  remove(photoId: string): Promise<void> {
    return rm(this.path(photoId), { force: true });
  }

  removeAll(): Promise<void> {
    return rm(this.folder, { recursive: true, force: true });
  }
}
