import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

interface Network {
  connected: boolean;
  /** Signed in, and the last call to the backend got no answer. */
  backendUnreachable: boolean;
}

/** Offline until netinfo answers, so that nothing starts on a guess. */
export const useNetwork = create<Network>(() => ({ connected: false, backendUnreachable: false }));

export const isOnline = ({ connected, backendUnreachable }: Network): boolean =>
  connected && !backendUnreachable;

export function watchNetwork(): () => void {
  // By default netinfo probes a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useNetwork.setState({ connected: isConnected !== false }),
  );
}
