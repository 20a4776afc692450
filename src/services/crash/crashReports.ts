import NetInfo from '@react-native-community/netinfo';
import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { withoutUserText } from './withoutUserText';

let record: ((report: Error) => void) | null = null;

/** Crashlytics would keep a report until it could send it, so it is handed none while offline. */
const connected = (): Promise<boolean> =>
  NetInfo.fetch().then(
    ({ isConnected }) => isConnected === true,
    () => false,
  );

/** Does nothing in a build without the Firebase files, which leaves the native module out. */
export function startCrashReports(): void {
  if (__DEV__ || record || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- It needs its native module as it loads.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const withoutReport = ErrorUtils.getGlobalHandler();
  // This installs a handler of its own, which would report each message as it is.
  const crashlytics = getCrashlytics();
  const withReport = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal) => {
    void connected().then((online) =>
      (online ? withReport : withoutReport)(withoutUserText(error, 'app'), fatal),
    );
  });
  record = (report) => recordError(crashlytics, report);
}

export function reportFault(error: unknown, place: 'sync' | 'screen'): void {
  if (record) void connected().then((online) => online && record?.(withoutUserText(error, place)));
}
