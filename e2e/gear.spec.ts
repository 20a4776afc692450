import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { blankTask } from '@/core/records/blanks';
import { makeAmmunition, makeFirearm, makeTarget } from '@/core/records/testing/makeRecords';
import { saveTargetThroughFlow } from './support/analyze';
import { backToTabs, choose, labelled, openGear, submit } from './support/gear';
import { launch, launchWith } from './support/seed';
import { button, expect, openTab, shown, tap, test } from './support/test';

const gearTab = (page: Page) => page.getByRole('tab', { name: 'Gear' });

test('acceptance 1: a fresh install offers to add a firearm and ammunition', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Gear');
  await expect(shown(page, 'No firearms yet')).toBeVisible();
  await expect(button(page, 'Add firearm')).toBeVisible();
  await choose(page, 'Ammunition');
  await expect(shown(page, 'No ammunition yet')).toBeVisible();
  await expect(button(page, 'Add ammunition')).toBeVisible();
});

test('acceptance 2: one tap on Save takes 5 from the stock and adds 5 to the firearm', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Gear');
  await tap(page, 'Add firearm');
  await submit(page, { Name: 'Test rifle' });
  await choose(page, 'Ammunition');
  await tap(page, 'Add ammunition');
  await submit(page, { Name: 'Test load', 'Rounds on hand': '50' });
  await saveTargetThroughFlow(page, { firearm: 'Test rifle', ammunition: 'Test load', shots: 5 });
  await openGear(page, 'Ammunition', 'Test load');
  await expect(labelled(page, 'Rounds left')).toHaveText('45');
  await openGear(page, 'Firearms', 'Test rifle');
  await expect(labelled(page, 'Total rounds')).toHaveText('5');
});

test('acceptance 8: See All lists the targets of that rifle or load only', async ({ page }) => {
  const [a, b, ammo] = [makeFirearm({ name: 'Rifle A' }), makeFirearm({ name: 'Rifle B' }), makeAmmunition()];
  const targets = [a, b, a, b, a].map(({ id }, index) =>
    makeTarget({ firearmId: id, ammoId: index ? ammo.id : null }),
  );
  await launchWith(page, [a, b, ammo, ...targets]);
  await openGear(page, 'Firearms', 'Rifle A');
  await tap(page, 'See All targets');
  await expect(labelled(page, 'target')).toHaveText(Array(3).fill(/Rifle A/));
  await openGear(page, 'Ammunition', 'Test load');
  await tap(page, 'See All targets');
  await expect(labelled(page, 'target')).toHaveText(Array(4).fill(/Test load/));
});

test('acceptance 11: 10 shots after 190 make a 200-round cleaning due', async ({ page }) => {
  await launchWith(page, [makeFirearm({ totalRounds: 1000 })]);
  await openGear(page, 'Firearms', 'Test rifle');
  await tap(page, 'Add task');
  await submit(page, { 'Every (rounds)': '200', 'Rounds since then': '190' });
  await expect(labelled(page, 'Since cleaning')).toHaveText('190');
  await expect(labelled(page, 'task')).not.toContainText('Due');
  await backToTabs(page);
  await saveTargetThroughFlow(page, { firearm: 'Test rifle', shots: 10 });
  await expect(gearTab(page)).toHaveAccessibleName('Gear, 1 due');
  await openGear(page, 'Firearms');
  await expect(labelled(page, 'gear')).toContainText('Due: Clean');
  await labelled(page, 'gear').click();
  await expect(labelled(page, 'task')).toContainText(/Due.*200 of 200 rounds/);
});

test('a firearm keeps every field, and a corrected total goes into its history', async ({ page }) => {
  const specs = {
    Make: 'Tikka',
    Model: 'T3x',
    Calibre: '6.5 CM',
    'Barrel length': '24',
    'Twist rate': '1:8',
    Optic: 'Razor',
    'Zero distance': '100',
  };
  await launch(page);
  await openTab(page, 'Gear');
  await tap(page, 'Add firearm');
  await tap(page, 'Click value: Not set');
  await choose(page, '0.1 mil');
  await submit(page, { Name: 'Match rifle', 'Total rounds': '1,200', Notes: 'Bedded', ...specs });
  await labelled(page, 'gear').click();
  await tap(page, 'Edit');
  await submit(page, { 'Total rounds': '1250' });
  for (const [label, text] of Object.entries({ ...specs, 'Click value': '0.1 mil' }))
    await expect(labelled(page, label)).toContainText(text);
  await expect(shown(page, 'Bedded')).toBeVisible();
  await expect(labelled(page, 'history')).toHaveText([/Counted 1,250/, /Opening count1,200/]);
});

test('a task needs an interval, falls due by rounds, and Mark done can be undone', async ({ page }) => {
  await launchWith(page, [makeFirearm()]);
  await openGear(page, 'Firearms', 'Test rifle');
  await tap(page, 'Add task');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter rounds, days or both');
  await submit(page, { 'Every (rounds)': '50' });
  await tap(page, 'Log rounds');
  await submit(page, { 'Rounds fired': '50' });
  await expect(labelled(page, 'task')).toContainText('Due');
  await tap(page, 'Mark done');
  await expect(labelled(page, 'Since cleaning')).toHaveText('0');
  await expect(labelled(page, 'task')).not.toContainText('Due');
  await tap(page, 'Undo');
  await expect(labelled(page, 'Since cleaning')).toHaveText('50');
  await backToTabs(page);
  await expect(gearTab(page)).toHaveAccessibleName('Gear, 1 due');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  for (const permission of ['granted', 'denied']) {
    test(`a task due by days shows its badge, and notifies or not with permission ${permission}`, async ({
      page,
    }) => {
      const titles: string[] = [];
      await page.exposeFunction('notified', (title: string) => titles.push(title));
      await page.addInitScript(`window.Notification = class {
      static permission = '${permission}';
      static requestPermission = async () => '${permission}';
    };
    ServiceWorkerRegistration.prototype.showNotification = (title) => notified(title);`);
      const firearm = makeFirearm();
      await launchWith(page, [
        firearm,
        { ...blankTask(randomUUID(), firearm.id, subDays(new Date(), 30).toISOString()), intervalDays: 30 },
      ]);
      await openTab(page, 'More');
      await page.getByRole('switch', { name: 'Maintenance reminders' }).click();
      if (permission === 'denied') await expect(shown(page, 'Notifications are off')).toBeVisible();
      else await expect.poll(() => titles).toHaveLength(1);
      await launch(page);
      await openGear(page, 'Firearms');
      await expect(labelled(page, 'gear')).toContainText('Due: Clean');
      await expect(gearTab(page)).toHaveAccessibleName('Gear, 1 due');
      expect(titles).toEqual(permission === 'granted' ? ['Test rifle: Clean is due'] : []);
    });
  }
});
