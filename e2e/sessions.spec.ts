import { makeAmmunition, makeSession, makeTarget } from '@/core/records/testing/makeRecords';
import { backToTabs, choose, labelled, submit } from './support/gear';
import { launch, launchWith } from './support/seed';
import { expect, openTab, shown, tap, test } from './support/test';

test('a session keeps its date, place and every condition', async ({ page }) => {
  const conditions = {
    Temperature: '-4',
    'Wind speed': '7.5',
    'Wind from': '270',
    Humidity: '40',
    Pressure: '29.92',
  };
  await launch(page);
  await openTab(page, 'More');
  await tap(page, /Sessions/);
  await tap(page, 'Add session');
  await tap(page, 'Light: Not noted');
  await choose(page, 'Overcast');
  await submit(page, { Date: '2026-05-01', Location: 'Cedar Ridge', ...conditions });
  await tap(page, /1 May 2026 · Cedar Ridge/);
  await tap(page, 'Edit session');
  await submit(page, { Notes: 'Mirage' });
  await expect(shown(page, 'Mirage')).toBeVisible();
  for (const [label, text] of Object.entries({ ...conditions, Light: 'Overcast' }))
    await expect(labelled(page, label)).toContainText(text);
});

test('a session shows its targets and their cost, and they outlive it', async ({ page }) => {
  const [session, ammo] = [makeSession(), makeAmmunition({ quantityOnHand: 20, costPerBox: 30 })];
  const targets = [session.id, session.id, null].map((sessionId) =>
    makeTarget({ sessionId, ammoId: ammo.id }),
  );
  await launchWith(page, [session, ammo, ...targets]);
  await openTab(page, 'More');
  await tap(page, /Sessions/);
  await tap(page, /2 targets/);
  await expect(labelled(page, 'target')).toHaveCount(2);
  await expect(labelled(page, 'Cost')).toHaveText('$15.00');
  await tap(page, 'Delete session');
  await tap(page, 'Delete');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await backToTabs(page);
  await openTab(page, 'Targets');
  await expect(labelled(page, 'target')).toHaveCount(3);
});
