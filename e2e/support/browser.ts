import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

/** Undefined leaves it to Playwright's own download. */
export function installedBrowser(): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((dir: string) => NAMES.map((name) => join(dir, name)));
  return process.env.CHROME_PATH ?? [...onPath, ...USUAL_PLACES].find(existsSync);
}

export const launchOptions = (args: string[] = []): LaunchOptions => ({
  executablePath: installedBrowser(),
  args: ['--disable-quic', '--enable-unsafe-swiftshader', ...args],
});
