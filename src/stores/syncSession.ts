import { AppState } from 'react-native';
import { backendAt } from '@/api/backend';
import { reportFault } from '@/services/crash/crashReports';
import { downloadPhotosFrom } from '@/services/sync/downloadPhoto';
import { startSyncer } from '@/services/sync/syncer';
import type { SyncStatus } from '@/types/sync.types';
import appJson from '../../app.json';
import { useNetwork } from './networkStore';
import { onNewWork, thisDevice } from './syncDevice';
import { useSync } from './syncStore';

let session: { syncNow(): void; end(): Promise<void> } | null = null;

function setUnreachable(backendUnreachable: boolean): void {
  if (useNetwork.getState().backendUnreachable !== backendUnreachable)
    useNetwork.setState({ backendUnreachable });
}

function onStatus(status: Partial<SyncStatus>): void {
  useSync.setState(status);
  if (status.link && status.link !== 'working') setUnreachable(status.link === 'unreachable');
}

/** Syncs the open store until `stopSync`. */
export function startSync(server: string, token: string, onUnauthorized: () => void): void {
  const calls = new AbortController();
  const backend = backendAt(server, token, calls.signal);
  useSync.setState(useSync.getInitialState());
  const syncer = startSyncer(thisDevice(), backend, {
    appVersion: appJson.expo.version,
    connected: () => useNetwork.getState().connected,
    onScreen: () => AppState.currentState !== 'background',
    onStatus,
    onUnauthorized,
    onFault: (error) => reportFault(error, 'sync'),
  });
  // A phone seldom starts an app anew, so coming back to it counts as a launch. Leaving it pushes once more.
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? syncer.relaunch() : syncer.wake(),
  );
  const stops = [
    onNewWork(syncer.nudge),
    useNetwork.subscribe(({ connected }, before) => connected !== before.connected && syncer.wake()),
    () => appState.remove(),
  ];
  downloadPhotosFrom(backend);
  session = {
    syncNow: syncer.relaunch,
    async end() {
      stops.forEach((stop) => stop());
      downloadPhotosFrom(null);
      const stopped = syncer.stop();
      calls.abort();
      await stopped;
      setUnreachable(false);
    },
  };
}

export async function stopSync(): Promise<void> {
  const ending = session;
  session = null;
  await ending?.end();
}

export const syncNow = (): void => session?.syncNow();
