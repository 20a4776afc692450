import { test as base, expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { startServer } from './server';
import type { RunningServer } from './server';

export const test = base.extend<object, { server: RunningServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from this pattern.
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const tap = (page: Page, name: string | RegExp): Promise<void> => button(page, name).click();

export const openTab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click();

/** Screens under the top one stay mounted, so plain text has to be looked for among what shows. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
