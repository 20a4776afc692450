import { randomUUID } from 'node:crypto';
import { format, setDate, subDays, subMonths } from 'date-fns';
import { blankEntry } from '@/core/records/blanks';
import { makeAmmunition, makeFirearm, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import {
  analyzeAndSave,
  choose as pick,
  counter,
  pickPhoto,
  saveTargetThroughFlow,
  sheetPhoto,
} from './support/analyze';
import { backToTabs, choose, fill, labelled, openGear, submit } from './support/gear';
import { launch, launchWith } from './support/seed';
import { button, expect, field, openTab, shown, tap, test } from './support/test';

const daysAgo = (days: number): string => subDays(new Date(), days).toISOString();

test('inventory: buying, logging and counting move the stock, and each can be edited or deleted', async ({
  page,
}) => {
  await launchWith(page, [makeFirearm()]);
  await openGear(page, 'Ammunition');
  await tap(page, 'Add ammunition');
  await submit(page, { Name: 'Match', 'Rounds on hand': '1,000', 'Cost per box': '$24.99' });
  await openGear(page, 'Ammunition', 'Match');
  await expect(labelled(page, 'Cost per round')).toHaveText('$1.25');
  await tap(page, 'Buy');
  await submit(page, { Boxes: '2', 'Price per box': '29,99' });
  await tap(page, 'Log rounds');
  await tap(page, 'Firearm: None');
  await choose(page, 'Test rifle');
  await submit(page, { 'Rounds fired': '35' });
  await expect(labelled(page, 'history')).toHaveText([
    /Fired 35.*\$43\.73.*Test rifle1,005/,
    /Bought 40.*\$59\.98.*1,040/,
    /Opening stock\$1,249\.50.*1,000/,
  ]);
  await expect(shown(page, '50 boxes of 20 + 5 loose')).toBeVisible();
  await expect(labelled(page, 'Cost per round')).toHaveText('$1.50');
  await expect(labelled(page, 'Value on hand')).toContainText('$1,265.75');
  await expect(labelled(page, 'Money spent')).toContainText('$1,309.48');
  await expect(labelled(page, 'Stock lasts')).toContainText('About 13 months');

  await tap(page, 'Count');
  await submit(page, { 'Rounds counted': '990' });
  await expect(labelled(page, 'Rounds left')).toHaveText('990');
  await tap(page, /Counted 990/);
  await tap(page, 'Delete entry');
  await tap(page, /Fired 35/);
  await submit(page, { 'Rounds fired': '40' });
  await expect(labelled(page, 'Rounds left')).toHaveText('1,000');
  await launch(page);
  await openGear(page, 'Firearms', 'Test rifle');
  await expect(labelled(page, 'Total rounds')).toHaveText('40');
});

test("inventory: a dearer purchase leaves last month's cost unchanged", async ({ page }) => {
  const lastMonth = setDate(subMonths(new Date(), 1), 15);
  const firearm = makeFirearm();
  const session = makeSession({ locationName: 'Cedar Ridge' });
  const ammo = makeAmmunition({ caliber: '308', quantityOnHand: 20, costPerBox: 20 });
  const target = makeTarget({
    ammoId: ammo.id,
    firearmId: firearm.id,
    sessionId: session.id,
    capturedAt: lastMonth.toISOString(),
  });
  await launchWith(page, [
    firearm,
    session,
    ammo,
    target,
    makeAmmunition({ name: 'Other', caliber: '.308 Winchester', quantityOnHand: 10 }),
  ]);
  await openGear(page, 'Ammunition', 'Test load');
  await tap(page, 'Buy');
  await choose(page, 'Rounds');
  await submit(page, { Rounds: '50', 'Price in all': '150' });
  await expect(labelled(page, 'Cost per round')).toHaveText('$3.00');
  await backToTabs(page);
  await tap(page, 'Costs');
  const row = (text: string) => page.getByRole('row').filter({ hasText: text }).first().getByRole('cell');
  await expect(row(format(lastMonth, 'MMM yyyy')).nth(1)).toHaveText('$5.00');
  await expect(row('Test rifle')).toHaveText(['Test rifle', '5', '$5.00']);
  await expect(row('Cedar Ridge').last()).toHaveText('$5.00');
  await expect(row('.308 Win')).toHaveText(['.308 Win', '75', '$165.00']);
  await expect(page.getByRole('img', { name: 'Cost by month' }).locator('canvas')).toBeVisible();
});

test('inventory: low stock shows a badge, and short stock warns and stops at 0', async ({ page }) => {
  await launchWith(page, [makeAmmunition({ quantityOnHand: 21, lowStockAt: 20 })]);
  await openGear(page, 'Ammunition');
  await expect(labelled(page, 'gear')).toHaveText(/21 rounds left$/);
  for (const [rounds, badge] of [
    ['1', 'Low stock'],
    ['25', 'Out of stock'],
  ]) {
    await labelled(page, 'gear').click();
    await tap(page, 'Log rounds');
    await submit(page, { 'Rounds fired': rounds });
    await tap(page, 'Back');
    await expect(labelled(page, 'gear')).toContainText(badge);
  }
  await expect(shown(page, 'The stock was 5 rounds short')).toBeVisible();
});

test('inventory: a handload is priced from its components, and so is its next charge', async ({ page }) => {
  await launch(page);
  await openGear(page, 'Ammunition');
  await tap(page, 'Add ammunition');
  await choose(page, 'Handload');
  await submit(page, {
    Name: 'Ladder',
    Lot: 'A',
    Powder: 'Varget',
    Charge: '42',
    'Rounds on hand': '10',
    'Bullets, price': '45',
    'Powder, price': '70',
    'Primers, price': '90',
  });
  await labelled(page, 'gear').click();
  await tap(page, 'Duplicate');
  await submit(page, { Charge: '43' });
  await expect(labelled(page, 'gear')).toHaveText([
    /^Ladder43 gr of VargetStock not entered · \$0\.97 each/,
    /\(lot A\)42 gr of Varget10 rounds left · \$0\.96 each/,
  ]);
});

test('inventory: each bad field says what is wrong and keeps what was typed', async ({ page }) => {
  await launch(page);
  await openGear(page, 'Ammunition');
  await tap(page, 'Add ammunition');
  await fill(page, {
    'Bullet diameter': '7.82',
    'Rounds on hand': '2.5',
    'Rounds per box': '0',
    'Cost per box': '€24',
  });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name',
    'Must be 0.1–0.8 in',
    'Enter a whole number',
    'Must be 1–10,000',
    'The currency is USD, not €',
  ]);
  await tap(page, 'Back');
  await tap(page, 'Cancel');
  await expect(field(page, 'Cost per box')).toHaveValue('€24');
  await submit(page, {
    Name: '<b>Ball</b>',
    'Bullet diameter': ',308',
    'Rounds on hand': '25',
    'Rounds per box': '50',
    Currency: 'eur',
  });
  await expect(labelled(page, 'gear')).toHaveText(/<b>Ball<\/b>.*25 rounds left · €0\.48 each/);
});

test('inventory: ammunition with targets is archived and restored, or deleted without making the barrel newer', async ({
  page,
}) => {
  const [firearm, ammo] = [makeFirearm(), makeAmmunition({ quantityOnHand: 50 })];
  await launchWith(page, [firearm, ammo, makeTarget({ firearmId: firearm.id, ammoId: ammo.id })]);
  await openGear(page, 'Ammunition', 'Test load');
  await tap(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();
  await openGear(page, 'Firearms', 'Test rifle');
  await tap(page, 'Log rounds');
  await tap(page, 'Ammunition: None');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await tap(page, 'Close');
  await openGear(page, 'Ammunition');
  await tap(page, 'Show archived (1)');
  await labelled(page, 'gear').click();
  await tap(page, 'Restore');
  await expect(button(page, 'Buy')).toBeVisible();
  await expect(labelled(page, 'Rounds left')).toHaveText('45');
  await tap(page, 'Delete');
  await tap(page, 'Delete with targets');
  await tap(page, 'Delete with 1 target');
  await expect(shown(page, 'No ammunition yet')).toBeVisible();
  await openGear(page, 'Firearms', 'Test rifle');
  await expect(labelled(page, 'Total rounds')).toHaveText('5');
  await expect(shown(page, 'None yet')).toBeVisible();
});

test('inventory: deleting unused ammunition can be undone, with its history', async ({ page }) => {
  const ammo = makeAmmunition({ quantityOnHand: 50 });
  const fired = [1, 2, 3, 4, 5].map((days) => ({
    ...blankEntry(randomUUID(), 'fired', daysAgo(days)),
    ammoId: ammo.id,
    rounds: 2,
  }));
  await launchWith(page, [ammo, ...fired]);
  await openGear(page, 'Ammunition', 'Test load');
  await tap(page, 'Delete');
  await expect(shown(page, 'No ammunition yet')).toBeVisible();
  await tap(page, 'Undo');
  await labelled(page, 'gear').click();
  await tap(page, 'Full history');
  await tap(page, /Opening stock/);
  await submit(page, { Rounds: '60' });
  await expect(labelled(page, 'history')).toHaveText(
    [50, 52, 54, 56, 58, 60].map((left) => new RegExp(`${left}left`)),
  );
});

test('inventory: stock 3, shoot 5, delete the target, and the stock is 3', async ({ page }) => {
  await launchWith(page, [makeAmmunition({ quantityOnHand: 3 })]);
  await saveTargetThroughFlow(page, { ammunition: 'Test load', shots: 5 });
  await openGear(page, 'Ammunition', 'Test load');
  await expect(labelled(page, 'Rounds left')).toHaveText('0');
  await labelled(page, 'history').first().click();
  await expect(page.getByRole('alert').filter({ hasText: /2 rounds/ })).toBeVisible();
  await tap(page, 'Delete');
  await openGear(page, 'Ammunition', 'Test load');
  await expect(labelled(page, 'Rounds left')).toHaveText('3');
});

test('inventory: a draft counts for nothing, and is not deducted twice when analysed after a count', async ({
  page,
}) => {
  await launchWith(page, [makeAmmunition({ quantityOnHand: 50 })]);
  await pickPhoto(page, sheetPhoto('one-inch'));
  await expect(shown(page, /^Calibrated$/)).toBeVisible();
  await pick(page, 'Ammunition', 'Test load');
  await tap(page, 'Find holes');
  await expect(counter(page)).toBeVisible();
  await openGear(page, 'Ammunition', 'Test load');
  await expect(labelled(page, 'Rounds left')).toHaveText('50');
  await tap(page, 'Count');
  await submit(page, { 'Rounds counted': '45' });
  await labelled(page, 'target').click();
  await analyzeAndSave(page);
  await openGear(page, 'Ammunition', 'Test load');
  await expect(labelled(page, 'history')).toHaveText([/Counted 45/, /Fired 5.*45left/, /Opening/]);
  await expect(labelled(page, 'Rounds left')).toHaveText('45');
});

test("inventory: editing a target's shots and gear moves the counts, and Setup lists the calibre first", async ({
  page,
}) => {
  const loads = [
    ['Ball', '9mm'],
    ['Match', '308 Win'],
  ].map(([name, caliber]) => makeAmmunition({ name, caliber, quantityOnHand: 50 }));
  await launchWith(page, [
    ...loads,
    makeFirearm({ name: 'Pistol' }),
    makeFirearm({ name: 'Rifle', caliber: '.308' }),
  ]);
  await saveTargetThroughFlow(page, { firearm: 'Pistol', ammunition: 'Ball', shots: 5 });
  await openTab(page, 'Analyze');
  await labelled(page, 'target').click();
  await tap(page, 'Edit setup');
  await pick(page, 'Firearm', 'Rifle');
  await tap(page, /^Ammunition.*: /);
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /Match.*50 rounds left/,
    /Ball.*45 rounds left/,
    /None/,
  ]);
  await choose(page, 'Match');
  await fill(page, { 'Shots fired': '7' });
  await tap(page, 'Done');
  await tap(page, 'Save');
  await expect(button(page, 'Next target')).toBeVisible();
  await openGear(page, 'Ammunition');
  await expect(labelled(page, 'gear')).toHaveText([/Ball.*50 rounds left/, /Match.*43 rounds left/]);
  await choose(page, 'Firearms');
  await expect(labelled(page, 'gear')).toHaveText([/Pistol.*0 rounds/, /Rifle.*7 rounds/]);
});

test("inventory: choosing another firearm never leaves the last one's ammunition to be deducted", async ({
  page,
}) => {
  await launchWith(page, [
    makeAmmunition({ name: 'Ball', caliber: '9mm', quantityOnHand: 50 }),
    makeFirearm({ name: 'Pistol', caliber: '9x19' }),
    makeFirearm({ name: 'Rifle', caliber: '.308' }),
  ]);
  await saveTargetThroughFlow(page, { firearm: 'Pistol', ammunition: 'Ball', shots: 5 });
  await saveTargetThroughFlow(page, { firearm: 'Rifle' });
  await openGear(page, 'Ammunition');
  await expect(labelled(page, 'gear')).toHaveText(/45 rounds left/);
  await saveTargetThroughFlow(page, { firearm: 'Pistol' });
  await openGear(page, 'Ammunition');
  await expect(labelled(page, 'gear')).toHaveText(/40 rounds left/);
});
