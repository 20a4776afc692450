import { SAMPLE_TARGET } from '@/constants/sampleTarget';
import { makeFirearm } from '@/core/records/testing/makeRecords';
import {
  counter,
  findPlainHoles,
  pickPhoto,
  placeOnScreen,
  PLAIN_PHOTO,
  saveTargetThroughFlow,
  sheetPhoto,
  targetCards,
} from './support/analyze';
import { launch, launchWith } from './support/seed';
import { button, expect, field, shown, tap, test } from './support/test';
import { fingersOn } from './support/touch';
import type { Page } from '@playwright/test';

const WAITING = 'Will analyze when online';

/** A phone carries the hole finder, while a browser has to fetch it once. */
async function fetchFinder(page: Page): Promise<void> {
  await tap(page, /^Try a sample target/);
  await expect(counter(page)).toBeVisible();
  await tap(page, 'Back');
}

async function backToTabs(page: Page, screens: number): Promise<void> {
  for (let screen = 0; screen < screens; screen++) await tap(page, 'Back');
}

test('acceptance 9: a photo taken offline waits as a draft, and is analyzed on reconnecting', async ({
  page,
  context,
}) => {
  await launchWith(page, [makeFirearm()]);
  await saveTargetThroughFlow(page, { firearm: 'Test rifle' });
  await context.setOffline(true);
  await pickPhoto(page, sheetPhoto('one-inch'));
  await expect(shown(page, WAITING)).toBeVisible();
  await expect(button(page, 'Analyze now')).toBeVisible();
  await tap(page, 'Back');
  const newest = targetCards(page).first();
  await expect(newest).toContainText(WAITING);

  await context.setOffline(false);
  await expect(newest).toHaveText(/^1\.[45]\d in.*Not reviewed$/);
  await expect(newest).not.toContainText('Test rifle');
  await newest.click();
  await expect(shown(page, 'analyzed while you were away')).toBeVisible();
  await tap(page, 'Back');
  await expect(newest).not.toContainText('Not reviewed');
});

test('reconnecting while Setup is open finds the holes there and then', async ({ page, context }) => {
  await launch(page);
  await fetchFinder(page);
  await context.setOffline(true);
  await pickPhoto(page, sheetPhoto('one-inch'));
  await expect(shown(page, /^Calibrated$/)).toBeVisible();
  await context.setOffline(false);
  await expect(counter(page)).toHaveText('detected 5 / shots fired 5');
});

test('offline, a draft calibrated by hand keeps the holes the user placed, and one without a scale waits for it', async ({
  page,
  context,
}) => {
  await launch(page);
  await fetchFinder(page);
  await context.setOffline(true);
  await findPlainHoles(page);
  await tap(page, 'Show the whole sheet');
  await (await fingersOn(page)).tap((await placeOnScreen(page, SAMPLE_TARGET))({ x: 366, y: 722 }));
  await tap(page, 'Set shots fired to 6');
  await backToTabs(page, 3);
  await pickPhoto(page, PLAIN_PHOTO);
  await expect(shown(page, WAITING)).toBeVisible();
  await tap(page, 'Back');

  await context.setOffline(false);
  await expect(targetCards(page)).toHaveText([/Needs calibration$/, /^3\.\d\d in.*6 shots.*Not reviewed$/]);
});

test('closing the app at any step loses nothing', async ({ page }) => {
  async function reopen(): Promise<void> {
    // Closing takes a person a moment, in which the writes under way end.
    await page.waitForFunction(() => performance.now() - Reflect.get(window, 'lastDatabaseCall') > 1500);
    await launch(page);
    await targetCards(page).click();
  }
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      Reflect.set(window, 'lastDatabaseCall', performance.now());
      postMessage.call(this, message);
    };
  });
  await launch(page);
  await pickPhoto(page, PLAIN_PHOTO);
  await field(page, 'Distance').fill('300');
  await reopen();
  await expect(field(page, 'Distance')).toHaveValue('300');

  await tap(page, 'Set the scale');
  await field(page, 'Known distance').fill('3,7');
  await reopen();
  await expect(field(page, 'Known distance')).toHaveValue('3.7');

  await tap(page, 'Next: point of aim');
  await (await fingersOn(page)).tap({ x: 195, y: 330 });
  await tap(page, 'Find holes');
  await expect(counter(page)).toHaveText('detected 5 / shots fired 5');
  await tap(page, 'List of holes');
  await tap(page, 'Remove hole 1');
  await reopen();
  await expect(counter(page)).toHaveText('detected 4 / shots fired 5');
});

test('a target whose photo is missing still shows its figures, and says so', async ({ page }) => {
  await launch(page);
  await saveTargetThroughFlow(page);
  await page.goto('/health');
  await page.evaluate(() => new Promise((done) => (indexedDB.deleteDatabase('files').onsuccess = done)));
  await launch(page);
  await targetCards(page).click();
  await expect(shown(page, 'The photo is not on this device')).toBeVisible();
  await expect(page.getByTestId('Group size')).toContainText(/1\.[45]\d in/);
});

test('with no room for a photo, the user is told and no draft is left', async ({ page, baseURL }) => {
  await launch(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1000 });
  await pickPhoto(page, PLAIN_PHOTO);
  await expect(shown(page, 'out of storage')).toBeVisible();
  await tap(page, 'OK');
  await expect(targetCards(page)).toHaveCount(0);
});
