import { CallError, failedWith } from '@/core/sync/CallError';
import type { Backend } from '@/types/api.types';
import type { SyncStatus } from '@/types/sync.types';
import { readBacklog } from './backlog';
import { moveBookmark, readBookmark } from './bookmark';
import type { Device } from './device';
import { exchange, prepareLaunch } from './exchange';
import { startLoop } from './loop';
import { uploadNextPhoto } from './uploadPhotos';

const POLL_MS = 3000;
/** The time of the last sync is shown to the minute, so an idle device writes it down no more often. */
const MINUTE = 'yyyy-mm-ddThh:mm'.length;

export interface Surroundings {
  appVersion: string;
  connected(): boolean;
  /** Only an app that is on screen asks for changes. */
  onScreen(): boolean;
  onStatus(status: Partial<SyncStatus>): void;
  onUnauthorized(): void;
  /** A failure other than a lost signal. One that repeats is told once. */
  onFault(error: unknown): void;
}

export interface Syncer {
  /** The store has changed. */
  nudge(): void;
  /** Syncs now, whatever the back-off. */
  wake(): void;
  /** The same, giving what failed another try. */
  relaunch(): void;
  stop(): Promise<void>;
}

/** Keeps a device and a backend in step. Photos have a loop of their own, so that they never delay a record. */
export function startSyncer(device: Device, backend: Backend, around: Surroundings): Syncer {
  const { db } = device;
  const told = new Set<string>();
  let launched = false;
  let stopped = false;

  async function show(status: Partial<SyncStatus> = {}): Promise<void> {
    const backlog = await readBacklog(db);
    if (!stopped) around.onStatus({ ...backlog, ...status });
  }
  // If the store cannot be read, the next step fails on that and says so.
  const showSoon = (status?: Partial<SyncStatus>): void => void show(status).catch(() => undefined);

  function noteFailure(error: unknown): void {
    if (failedWith(error, 401)) return around.onUnauthorized();
    const kind = error instanceof CallError ? String(error.status) : String(error);
    if (!failedWith(error, null) && !told.has(kind)) around.onFault(error);
    told.add(kind);
  }

  async function syncRecords(): Promise<number | null> {
    const { lastSyncedAt = null } = await readBookmark(db);
    if (!launched) {
      await prepareLaunch(db, around.appVersion);
      launched = true;
      await show({ link: 'working', lastSyncedAt });
    }
    if (!around.connected()) {
      await show({ link: 'unreachable' });
      return null;
    }
    await exchange(device, backend, () => show({ link: 'working' }));
    const now = new Date().toISOString();
    if (now.slice(0, MINUTE) !== lastSyncedAt?.slice(0, MINUTE))
      await moveBookmark(db, { lastSyncedAt: now });
    await show({ link: 'idle', lastSyncedAt: now });
    photos.nudge();
    return around.onScreen() ? POLL_MS : null;
  }

  async function uploadPhoto(): Promise<number | null> {
    if (!around.connected() || !(await uploadNextPhoto(device, backend))) return null;
    await show();
    return 0;
  }

  const records = startLoop(syncRecords, (error) => {
    noteFailure(error);
    showSoon({ link: failedWith(error, null) ? 'unreachable' : 'failing' });
  });
  const photos = startLoop(uploadPhoto, (error) => {
    noteFailure(error);
    showSoon();
  });
  const wake = (): void => [records, photos].forEach((loop) => loop.wake());

  return {
    nudge() {
      showSoon();
      records.nudge();
    },
    wake,
    relaunch() {
      launched = false;
      wake();
    },
    async stop() {
      stopped = true;
      await Promise.all([records.stop(), photos.stop()]);
    },
  };
}
