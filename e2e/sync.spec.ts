import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { backendAt } from '@/api/backend';
import { makeAmmunition, makeFirearm } from '@/core/records/testing/makeRecords';
import { newEmail, PASSWORD } from '@/services/sync/testing/samples';
import { openAccount, signIn, signUp, upToDate } from './support/account';
import { analyzeAndSave, pickPhoto, saveTargetThroughFlow, sheetPhoto } from './support/analyze';
import { backToTabs, labelled, openGear, submit } from './support/gear';
import { launch, launchWith } from './support/seed';
import { test as base, expect, field, openTab, shown, tap } from './support/test';

const test = base.extend<{ second: Page }>({
  second: async ({ browser, baseURL }, provide) => {
    const context = await browser.newContext({ baseURL });
    await provide(await context.newPage());
    await context.close();
  },
});

const WITHIN_10_S = { timeout: 10_000 };

/** The role leaves out those of the tabs behind. */
const targetCards = (page: Page) => labelled(page, 'target').and(page.getByRole('button'));

async function addFirearm(page: Page, name: string): Promise<void> {
  await openGear(page, 'Firearms');
  await tap(page, 'Add firearm');
  await submit(page, { Name: name });
  await backToTabs(page);
}

test('acceptance 10: a firearm added on one device appears on another within 10 s', async ({
  page,
  second,
}) => {
  const email = newEmail();
  await launch(page);
  await signUp(page, email);
  await addFirearm(page, 'Shared rifle');
  await launch(second);
  await signIn(second, email);
  await openTab(second, 'Gear');
  await expect(labelled(second, 'gear')).toHaveText([/Shared rifle/], WITHIN_10_S);

  await addFirearm(page, 'Another rifle');
  await expect(labelled(second, 'gear')).toHaveCount(2, WITHIN_10_S);
});

test('a photo opens on a second device after the first bull of its sheet is deleted', async ({
  page,
  second,
  server,
}) => {
  const email = newEmail();
  await launch(page);
  await signUp(page, email);
  await openTab(page, 'Analyze');
  await pickPhoto(page, sheetPhoto('five-spot'));
  await field(page, 'Shots per bull').fill('3');
  await tap(page, 'Find holes');
  await analyzeAndSave(page);
  await tap(page, 'Delete');
  await tap(page, 'Only bull 1');
  await backToTabs(page);
  await upToDate(page);

  await launch(second);
  await signIn(second, email);
  await openTab(second, 'Targets');
  await expect(targetCards(second)).toHaveCount(4);
  await expect(targetCards(second).locator('img')).toHaveCount(4);
  const download = second.waitForResponse(/\/photos\/[\w-]+$/);
  await targetCards(second).first().click();
  expect((await download).status()).toBe(200);
  await expect(shown(second, 'Results')).toBeVisible();
  await tap(second, 'Edit holes');
  await expect(labelled(second, 'photo')).toBeVisible();
  await expect(shown(second, /not on this device/)).toHaveCount(0);

  const { userId } = await backendAt(server.url).signIn({ email, password: PASSWORD });
  const photos = () => readdirSync(join(server.dataDir, 'photos', userId));
  expect(photos()).toHaveLength(1);
  await openTab(page, 'Targets');
  await targetCards(page).first().click();
  await tap(page, 'Delete');
  await tap(page, 'The whole sheet');
  await expect.poll(photos).toEqual([]);
});

test('two devices that each save 5 shots offline from a stock of 50 both end at 40', async ({
  page,
  second,
}) => {
  const email = newEmail();
  await launchWith(page, [makeAmmunition({ quantityOnHand: 50 })]);
  await signUp(page, email);
  await upToDate(page);
  await launch(second);
  await signIn(second, email);
  await upToDate(second);
  for (const device of [page, second]) {
    await device.route('**/{sync,photos}/**', (route) => route.abort());
    await shown(device, 'Offline').waitFor();
    await saveTargetThroughFlow(device, { ammunition: 'Test load', shots: 5 });
    await openGear(device, 'Ammunition');
    await expect(labelled(device, 'gear')).toContainText('45');
  }
  for (const device of [page, second]) {
    await device.context().setOffline(true);
    await device.unrouteAll();
    await device.context().setOffline(false);
  }
  for (const device of [page, second]) await expect(labelled(device, 'gear')).toContainText('40');
});

test('a server error is shown by record and retried at the next launch', async ({ page }) => {
  await launchWith(page, [makeFirearm()]);
  await page.route('**/sync/push*', (route) =>
    route.fulfill({ status: 500, json: { error: 'Disk trouble' } }),
  );
  await signUp(page, newEmail());
  await openAccount(page);
  await expect(shown(page, '1 item not backed up')).toBeVisible();
  await expect(shown(page, 'Test rifle')).toBeVisible();
  await expect(shown(page, 'Disk trouble')).toBeVisible();
  await page.unrouteAll();
  await launch(page);
  await upToDate(page);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('once loaded, the web app opens and finds holes with no signal', async ({ page, context }) => {
    await launch(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await launch(page);
    await saveTargetThroughFlow(page);
    await expect(targetCards(page)).toHaveCount(1);
  });
});
