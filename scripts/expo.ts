import { execFileSync } from 'node:child_process';

/** Runs Expo's command line without the network. Its output goes to standard error. */
export function expo(args: string[], cwd: string = process.cwd()): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', BROWSER: 'none' },
  });
}
