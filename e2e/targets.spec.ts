import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { choose, expectSound, groupsOf, visible } from './support/history';
import { launch, launchWith } from './support/seed';
import { button, expect, openTab, shown, tap, test } from './support/test';

const cards = (page: Page) => visible(page, 'targets').getByTestId('target');

for (const [times, gapMs] of [
  ['different', 1000],
  ['equal', 0],
] as const) {
  test(`acceptance 7: all 150 targets load, with ${times} times`, async ({ page }) => {
    const distances = Array.from({ length: 150 }, (_, index) => index + 1);
    const createdAt = (index) => new Date(Date.parse('2026-05-01') + index * gapMs).toISOString();
    await launchWith(
      page,
      distances.map((distanceYd) => makeTarget({ distanceYd, createdAt: createdAt(distanceYd) })),
    );
    await openTab(page, 'Targets');
    await expect(shown(page, '150 targets')).toBeVisible();
    const seen = new Set();
    await expect(async () => {
      for (const text of await cards(page).allInnerTexts()) seen.add(Number(/at (\d+) yd/.exec(text)[1]));
      await visible(page, 'targets').evaluate((list) => list.scrollBy(0, 900));
      expect(seen.size).toBe(150);
    }).toPass({ intervals: [250], timeout: 90_000 });
    if (gapMs) expect([...seen]).toEqual(distances.reverse());
  });
}

test('an empty list leads to Analyze', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Targets');
  await tap(page, 'Analyze a target');
  await expect(button(page, 'New target')).toBeVisible();
});

test('filters combine, and export follows them', async ({ page }) => {
  const [rifle, other] = [makeFirearm({ name: '=Rifle()' }), makeFirearm({ name: 'Other' })];
  const ammo = makeAmmunition({ name: 'Match', lot: '7' });
  const [may, june] = [makeSession({ date: '2026-05-01' }), makeSession({ date: '2026-06-01' })];
  await launchWith(page, [
    ...[rifle, other, ammo, may, june],
    ...groupsOf(1, 1, { firearmId: rifle.id, ammoId: ammo.id, sessionId: may.id }),
    ...groupsOf(2, 1, { firearmId: rifle.id, ammoId: ammo.id, sessionId: june.id }),
    ...groupsOf(1, 1, { firearmId: rifle.id, sessionId: june.id }),
    ...groupsOf(1, 1, { firearmId: other.id, sessionId: june.id }),
  ]);
  await openTab(page, 'Targets');
  await expect(cards(page)).toHaveCount(5);
  await choose(page, 'Firearm', '=Rifle()');
  await expect(cards(page)).toHaveCount(4);
  await choose(page, 'Ammunition', 'Match (lot 7)');
  await expect(cards(page)).toHaveCount(3);
  await tap(page, 'Dates');
  await page.getByLabel('From', { exact: true }).fill('2026-06-01');
  await page.getByLabel('To', { exact: true }).fill('2026-05-01');
  await expect(button(page, 'Apply')).toBeDisabled();
  await page.getByLabel('To', { exact: true }).fill('2026-06-01');
  await tap(page, 'Apply');
  await expect(cards(page)).toHaveCount(2);

  for (const [choice, count] of [
    ['One row per target', 2],
    ['One row per shot', 10],
  ] as const) {
    await tap(page, 'Export');
    const [download] = await Promise.all([page.waitForEvent('download'), tap(page, choice)]);
    const { data } = Papa.parse(readFileSync(await download.path(), 'utf8'), { header: true });
    expect(data).toMatchObject(Array(count).fill({ firearm: "'=Rifle()", lot: '7', date: '2026-06-01' }));
  }

  await choose(page, 'Session', '1 May 2026');
  await expect(shown(page, 'No targets match')).toBeVisible();
  await tap(page, 'Clear filters');
  await expect(cards(page)).toHaveCount(5);
});

test('two to four saved targets can be compared, and a deletion can be undone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 900 });
  const draft = makeTarget({ status: 'draft', createdAt: '2020-01-01T00:00:00.000Z' });
  await launchWith(page, [...groupsOf(5, 1, {}), draft]);
  await openTab(page, 'Targets');
  await expect(cards(page).last()).toContainText('Draft');
  await cards(page).first().click({ delay: 800 });
  for (const [index, comparable] of [
    [1, true],
    [5, false],
    [5, true],
    [2, true],
    [3, true],
    [4, false],
  ] as const) {
    await cards(page).nth(index).click();
    await expect(button(page, 'Compare')).toBeEnabled({ enabled: comparable });
  }
  await expectSound(page);
  await tap(page, 'Delete');
  await expect(cards(page)).toHaveCount(1);
  await tap(page, 'Undo');
  await expect(cards(page)).toHaveCount(6);
});

test('a group whose holes and shots differ is marked, and says that verdicts leave it out', async ({
  page,
}) => {
  const holes = [
    [0, 0],
    [1, 0],
    [0, 1],
  ];
  await launchWith(page, [makeTarget({ shotsFired: 2 }, holes), makeTarget({ shotsFired: 5 }, holes)]);
  await openTab(page, 'Targets');
  const list = visible(page, 'targets');
  await expect(list.getByText('2 shots not placed')).toBeVisible();
  await list.getByText('1 extra hole').click();
  await expect(shown(page, '3 holes marked, but 2 shots fired. It stays out of verdicts')).toBeVisible();
});
