import type { Page } from '@playwright/test';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { choose, expectSound, groupsOf, visible } from './support/history';
import { launchWith } from './support/seed';
import { expect, openTab, shown, tap, test } from './support/test';

const rifle = makeFirearm({ name: 'Rifle' });
const carbine = makeFirearm({ name: 'Carbine' });
const lotA = makeAmmunition({ name: 'Match', lot: 'A', costPerBox: 20 });
const lotB = makeAmmunition({ name: 'Match', lot: 'B', costPerBox: 25 });
const GEAR = [rifle, carbine, lotA, lotB];
const usual = { firearmId: rifle.id, ammoId: lotA.id };

async function openCompareBy(page: Page, records): Promise<void> {
  await launchWith(page, [...GEAR, ...records]);
  await openTab(page, 'Targets');
  await tap(page, 'Compare by');
}

const row = (page: Page, name: string) => page.getByRole('row', { name }).getByRole('cell');

test('targets stand side by side, in angles when distances differ, and Results leads there', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const far = makeTarget({ ...usual, distanceYd: 200, createdAt: '2026-01-01T00:00:00.000Z' }, [
    [2, 0],
    [4, 0],
    [9, 0],
  ]);
  far.shots[2].flyer = true;
  await launchWith(page, [
    ...GEAR,
    makeTarget(usual, [
      [0, 0],
      [1, 0],
    ]),
    far,
  ]);
  await openTab(page, 'Targets');
  await visible(page, 'targets').getByTestId('target').first().click();
  await tap(page, 'Compare');
  await page.getByRole('checkbox', { checked: false }).click();
  await tap(page, 'Compare');

  await expect(row(page, 'Extreme spread')).toHaveText(['1.00 in0.96 MOA', '7.00 in3.34 MOA']);
  await expect(shown(page, /Each square is .* MOA/)).toBeVisible();
  await expect(visible(page, 'legend')).toHaveText('A100 ydB200 yd');
  await expect(visible(page, 'verdict')).toContainText('No verdict');
  await expectSound(page);
  const plot = page.getByRole('img', { name: 'The groups overlaid' });
  const onAim = await plot.innerHTML();
  await page.getByRole('radio', { name: 'Group centre' }).click();
  expect(await plot.innerHTML()).not.toBe(onAim);
  await page.getByRole('switch', { name: 'Include flyers' }).click();
  await expect(row(page, 'Extreme spread')).toHaveText(['1.00 in0.96 MOA', '2.00 in0.96 MOA']);
});

test('by ammunition: lots stand apart, the verdict says what it left out, and a side opens its targets', async ({
  page,
}) => {
  const tight = { ...usual, ammoId: lotB.id };
  await openCompareBy(page, [
    ...groupsOf(10, 1, usual),
    ...groupsOf(10, 0.6, tight),
    ...groupsOf(1, 0.6, { ...tight, shotsFired: 6 }),
  ]);
  await expect(visible(page, 'verdict')).toContainText('Match (lot B) is 40% tighter (25–52%)');
  await expect(visible(page, 'verdict')).toContainText('Left out: 1 group with fewer holes than shots.');
  await expect(visible(page, 'side')).toHaveText([
    /lot B.*11 groups · 55 shots.*\$1\.25/,
    /lot A.*\$1\.00.*shifts/,
  ]);
  await expectSound(page);
  await visible(page, 'verdict').click();
  await expect(page.getByTestId('Shots used')).toContainText('50 and 50');
  await tap(page, 'Close');
  await visible(page, 'side').first().click();
  await expect(shown(page, '11 targets')).toBeVisible();
});

test('by firearm, by pair and by distance, under a filter', async ({ page }) => {
  await openCompareBy(page, [
    ...groupsOf(10, 1, usual),
    ...groupsOf(10, 2, { ...usual, firearmId: carbine.id }),
    ...groupsOf(10, 2.4, { ...usual, distanceYd: 200 }),
  ]);
  const verdict = visible(page, 'verdict');
  await expect(verdict).toContainText('Nothing to compare yet');
  await choose(page, 'Compare by…', 'Firearm');
  await expect(verdict).toContainText('Rifle is 50% tighter');
  await expect(verdict).toContainText('10 groups whose distance no other side shares');
  await choose(page, 'Compare by…', 'Firearm and ammunition');
  await expect(verdict).toContainText('Rifle · Match (lot A) is 50% tighter');
  await choose(page, 'Compare by…', 'Distance');
  await expect(verdict).toContainText(/Too close to call: about \d+ more shots of each would tell/);
  await choose(page, 'Firearm', 'Carbine');
  await expect(visible(page, 'side')).toHaveText([/^100 yd10 groups/]);
});

test('by each condition, with a side for what was not recorded', async ({ page }) => {
  const mild = makeSession({
    windMph: 0,
    windDirDeg: 350,
    tempF: 60,
    humidityPct: 30,
    pressureInHg: 30,
    light: 'sun',
  });
  const foul = makeSession({
    windMph: 12,
    windDirDeg: 90,
    tempF: 20,
    humidityPct: 90,
    pressureInHg: 29,
    light: 'low',
  });
  const blank = makeSession();
  const shot = (count, size, { id }) => groupsOf(count, size, { ...usual, sessionId: id });
  await openCompareBy(page, [
    mild,
    foul,
    blank,
    ...shot(10, 1, mild),
    ...shot(10, 2, foul),
    ...shot(3, 0.2, blank),
  ]);
  for (const [condition, winner] of Object.entries({
    Wind: 'Wind 0–5 mph',
    'Wind direction': 'Headwind',
    Temperature: 'Temperature over 50 to 68 °F',
    Humidity: 'Humidity 0–40%',
    Pressure: 'Pressure over 29.53 to 30.12 inHg',
    Light: 'Sun',
  })) {
    await choose(page, 'Compare by…', condition);
    await expect(visible(page, 'verdict')).toContainText(`${winner} is 50% tighter`);
    await expect(visible(page, 'verdict')).toContainText(
      `3 groups with no ${condition.toLowerCase()} recorded`,
    );
  }
  await visible(page, 'side').filter({ hasText: 'Not recorded' }).click();
  await expect(shown(page, '3 targets')).toBeVisible();
});
