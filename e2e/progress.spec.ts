import type { Page } from '@playwright/test';
import { makeHistory } from '@/core/records/testing/makeHistory';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { choose, expectSound, groupsOf, visible } from './support/history';
import { launch, launchWith } from './support/seed';
import { button, expect, openTab, shown, tap, test } from './support/test';

/** Taps down the middle of the chart until a dot answers. */
async function tapDot(page: Page, answer): Promise<void> {
  const { x, y, width, height } = await page.getByRole('img', { name: /over time/ }).boundingBox();
  let tries = 0;
  await expect(async () => {
    await page.touchscreen.tap(x + width / 2, y + (height * (1 + (tries++ % 4))) / 6);
    await expect(answer).toBeVisible({ timeout: 2000 });
  }).toPass();
}

test('without targets, or with single shots only, Progress says what it needs', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Progress');
  await expect(button(page, 'Analyze a target')).toBeVisible();
  await launchWith(page, [makeTarget({}, [[1, 1]])]);
  await openTab(page, 'Progress');
  await expect(shown(page, 'A single shot has no size')).toBeVisible();
});

test('one target is a dot that opens it, on a small phone with long names', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 800 });
  const [firearm, ammo] = [makeFirearm({ name: 'W'.repeat(60) }), makeAmmunition({ name: 'M'.repeat(60) })];
  await launchWith(page, [
    firearm,
    ammo,
    makeTarget({ firearmId: firearm.id, ammoId: ammo.id }, [
      [0, 0],
      [1, 0],
    ]),
  ]);
  await openTab(page, 'Progress');
  await expect(visible(page, 'trend')).toContainText('A trend needs three sessions');
  await expect(visible(page, 'pair')).toHaveAccessibleName(/average 1.25 MOA, best 1.25 MOA/);
  await page.getByRole('radio', { name: 'Extreme spread' }).click();
  await expect(visible(page, 'pair')).toHaveAccessibleName(/average 0.96 MOA/);
  await expectSound(page);
  await tap(page, 'Compare by…');
  await expect(visible(page, 'side')).toHaveCount(1);
  await expectSound(page);
  await tap(page, 'Back');
  await page.getByRole('img', { name: /over time/ }).scrollIntoViewIfNeeded();
  await tapDot(page, button(page, 'Edit holes'));
});

test('a chosen pair gets a trend, and a band narrows it', async ({ page }) => {
  const [rifle, pistol] = [makeFirearm({ name: 'Rifle' }), makeFirearm({ name: 'Pistol' })];
  const sessions = [1, 2, 3, 4, 5, 6].map((n) => makeSession({ date: `2026-0${n}-01`, windMph: n + 1 }));
  const shot = sessions.flatMap(({ id }, n) => [
    ...groupsOf(3, 3 - n * 0.4, { firearmId: rifle.id, sessionId: id }),
    ...groupsOf(3, 2 + n, { firearmId: pistol.id, sessionId: id }),
  ]);
  await launchWith(page, [rifle, pistol, ...sessions, ...shot]);
  await openTab(page, 'Progress');
  await visible(page, 'pair').filter({ hasText: 'Rifle' }).click();
  await expect(visible(page, 'trend')).toContainText('ImprovingOver 6 sessions');
  await choose(page, 'Firearm: Rifle', 'Pistol');
  await expect(visible(page, 'trend')).toContainText('Getting worse');
  await choose(page, 'Wind', 'Over 5 mph');
  await expect(visible(page, 'pair')).toContainText('6 groups');
  await expect(visible(page, 'trend')).toContainText('No clear change');
  await choose(page, /^Wind: /, '0–5 mph');
  await expect(visible(page, 'pair')).toContainText('12 groups');
});

test("in a long history a dot is a month, and lists that month's targets", async ({ page }) => {
  await launchWith(page, makeHistory(1000).records);
  await openTab(page, 'Progress');
  await expect(shown(page, 'Each dot is a month’s average')).toBeVisible();
  await tapDot(page, page.getByRole('heading', { name: /^1 \w+ \d+ – \d+ \w+ \d+$/ }));
  await expect(shown(page, /^\d+ targets$/)).toBeVisible();
});
