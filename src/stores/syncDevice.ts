import { reportFault } from '@/services/crash/crashReports';
import { readPhoto, removePhoto } from '@/services/photo/photoFiles';
import { announce, onStoreChange, store } from '@/services/storage/store';
import type { Device } from '@/services/sync/device';
import { startLoop } from '@/services/sync/loop';
import { purgeDeleted } from '@/services/sync/purge';
import { useAccount } from './accountStore';
import { usePrompts } from './promptStore';

const undoOffered = (): boolean => usePrompts.getState().notice?.action !== undefined;

/** Holds on to the store that is open now, so that work in flight can never reach another account's. */
export const thisDevice = (): Device => ({ db: store(), announce, readPhoto, removePhoto, undoOffered });

/** Calls back after a write, and when an offer to undo ends. */
export function onNewWork(listener: () => void): () => void {
  const stops = [onStoreChange(listener), usePrompts.subscribe((_, before) => before.notice && listener())];
  return () => stops.forEach((stop) => stop());
}

/** While signed in, each sync ends with a purge instead. */
export function purgeWhileSignedOut(): () => void {
  const loop = startLoop(
    async () => {
      if (!useAccount.getState().signedIn) await purgeDeleted(thisDevice());
      return null;
    },
    (error) => reportFault(error, 'sync'),
  );
  const stopListening = onNewWork(loop.nudge);
  return () => {
    stopListening();
    void loop.stop();
  };
}
