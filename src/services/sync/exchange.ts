import { failedWith } from '@/core/sync/CallError';
import type { Db } from '@/services/storage/tables';
import type { Backend } from '@/types/api.types';
import { moveBookmark, readBookmark } from './bookmark';
import type { Device } from './device';
import { startOver } from './ownership';
import { pullPage } from './pullChanges';
import { purgeDeleted } from './purge';
import { pushPage } from './pushChanges';

/** One round: push what is pending, pull what is new, purge what is deleted. Photos go apart. */
export async function exchange(
  device: Device,
  backend: Backend,
  onPage?: () => Promise<void>,
): Promise<void> {
  async function pushAndPull(): Promise<void> {
    while (await pushPage(device, backend)) await onPage?.();
    while (await pullPage(device, backend)) await onPage?.();
  }
  try {
    await pushAndPull();
  } catch (error) {
    if (!failedWith(error, 409)) throw error;
    await device.db.transaction().execute(startOver);
    await pushAndPull();
  }
  await purgeDeleted(device);
}

/** Gives what failed another try, as every launch does. */
export const prepareLaunch = (db: Db, appVersion: string): Promise<void> =>
  db.transaction().execute(async (trx) => {
    await trx.updateTable('records').set({ syncState: 'pending' }).where('syncState', '=', 'error').execute();
    await trx.deleteFrom('syncProblems').execute();
    await trx.updateTable('photoUploads').set({ failure: null }).where('failure', 'is not', null).execute();
    const bookmark = await readBookmark(trx);
    if (bookmark.appVersion === appVersion) return;
    const seen = String(Math.max(Number(bookmark.since ?? 0), Number(bookmark.seen ?? 0)));
    await moveBookmark(trx, { appVersion, since: undefined, seen });
  });
