import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { blankTask } from '@/core/records/blanks';
import { makeHistory } from '@/core/records/testing/makeHistory';
import {
  calibrateByHand,
  counter,
  pickPhoto,
  PLAIN_PHOTO,
  settled,
  sheetPhoto,
  targetCards,
} from './support/analyze';
import { backToTabs, labelled, openGear } from './support/gear';
import { expectSound } from './support/history';
import { launch, launchWith } from './support/seed';
import { expect, openTab, shown, tap, test } from './support/test';

// With SCREENSHOTS set to a folder, each screen is saved there, and the other sizes are toured too.
const FOLDER = process.env.SCREENSHOTS;
const SIZES = [
  { name: 'small', width: 320, height: 568, text: 1 },
  ...(FOLDER
    ? [
        { name: 'usual', width: 390, height: 844, text: 1 },
        { name: 'large-text', width: 390, height: 844, text: 1.6 },
        { name: 'tablet', width: 820, height: 1180, text: 1 },
      ]
    : []),
];

/** A browser has no setting like a phone's for text alone, so this enlarges each piece of it. */
function enlargeText(scale: number): void {
  for (const text of document.querySelectorAll<HTMLElement>(
    '[dir=auto]:not([aria-hidden], [data-large], [role=tab] *)',
  )) {
    text.style.fontSize = `${parseFloat(getComputedStyle(text).fontSize) * scale}px`;
    text.dataset.large = '';
  }
}

function longHistory() {
  const { records, firearms, ammunition } = makeHistory(150);
  firearms[0].name = 'Custom 6.5 Creedmoor on a trued action, second barrel';
  for (const ammo of ammunition) Object.assign(ammo, { quantityOnHand: 900, costPerBox: 34.99 });
  return [
    ...records,
    { ...blankTask(randomUUID(), firearms[0].id, '2020-01-01T00:00:00.000Z'), intervalRounds: 200 },
  ];
}

for (const { name: size, width, height, text } of SIZES) {
  test.describe(`at ${size} size, no screen has a fault of access or text off its side`, () => {
    test.use({ viewport: { width, height } });
    test.slow();

    const looker = (page: Page) => async (name: string, awaited: string | RegExp) => {
      await expect(shown(page, awaited).first()).toBeVisible();
      await page.evaluate(enlargeText, text);
      await settled(page);
      if (FOLDER) await page.screenshot({ path: `${FOLDER}/${size}/${name}.png` });
      await test.step(name, () => expectSound(page));
    };

    test('new', async ({ page }) => {
      const look = looker(page);
      await launch(page);
      await look('empty-analyze', 'Measure your first group');
      for (const [tab, awaited] of [
        ['Targets', 'is listed here'],
        ['Gear', 'No firearms yet'],
        ['Progress', 'getting tighter'],
      ] as const) {
        await openTab(page, tab);
        await look(`empty-${tab.toLowerCase()}`, awaited);
      }
      await openTab(page, 'More');
      await look('more', 'Delete all my data');
      for (const [link, awaited] of [
        ['Account', 'Password'],
        ['Sessions', /^No /],
        ['Print targets', 'Download PDF'],
        ['Help', 'Take the photo'],
      ] as const) {
        await tap(page, new RegExp(`^${link}`));
        await look(link.toLowerCase().replace(' ', '-'), awaited);
        await tap(page, 'Back');
      }
    });

    test('measuring', async ({ page }) => {
      const look = looker(page);
      await launchWith(page, longHistory());
      await pickPhoto(page, PLAIN_PHOTO);
      await look('setup', 'Calibration marks not found');
      await tap(page, 'Firearm: None');
      await look('setup-firearm', 'New firearm');
      await page.getByRole('radio', { name: /^Custom/ }).click();
      await tap(page, 'Set the scale');
      await page.getByRole('radio', { name: 'Level' }).click();
      await look('calibration-level', 'Level to the handles');
      await page.getByRole('radio', { name: 'Edges' }).click();
      await page.getByRole('switch').click();
      await look('calibration-edges', 'Letter');
      await page.getByRole('switch').click();
      await page.getByRole('radio', { name: 'Scale' }).click();
      await look('calibration-scale', 'Known distance');
      await calibrateByHand(page);
      await expect(counter(page)).toBeVisible();
      await tap(page, 'List of holes');
      await look('holes-list', 'Search again');
      await tap(page, 'Remove hole 1');
      await tap(page, 'Close');
      await look('holes', 'off the paper');
      await tap(page, 'Analyze');
      await look('results', 'Scope correction');
      await tap(page, 'Save');
      await look('results-saved', 'Next target');
      await tap(page, 'Back');
      await pickPhoto(page, sheetPhoto('five-spot'));
      await look('setup-bulls', 'Each bull');
      await tap(page, 'Find holes');
      await look('holes-bulls', /^detected/);
      await tap(page, 'Bulls');
      await look('bulls', 'Combine into one group');
      await tap(page, 'Done');
      await tap(page, 'Analyze');
      await look('results-bulls', 'Bull 5');
      await backToTabs(page);
      await look('analyze', 'Latest targets');
    });

    test('history and gear', async ({ page }) => {
      const look = looker(page);
      await launchWith(page, longHistory());
      await openTab(page, 'Targets');
      await look('targets', '150 targets');
      await targetCards(page).first().click();
      await tap(page, 'Compare');
      await page.getByRole('checkbox', { checked: false }).first().click();
      await look('targets-selecting', /shots at/);
      await tap(page, 'Compare');
      await look('compare', 'Group centre');
      await backToTabs(page);
      await tap(page, 'Compare by');
      await look('compare-by', /tighter|Too close|verdict/);
      await backToTabs(page);
      await openTab(page, 'Progress');
      await look('progress', 'Extreme spread');

      await openGear(page, 'Firearms');
      await look('gear-firearms', /due/i);
      await labelled(page, 'gear').filter({ hasText: 'Custom' }).click();
      await look('firearm', 'Mark done');
      for (const [opener, name] of [
        ['Edit', 'firearm-form'],
        ['Add task', 'task-form'],
      ] as const) {
        await tap(page, opener);
        await look(name, /^Save$/);
        await tap(page, 'Back');
      }
      await openGear(page, 'Ammunition');
      await look('gear-ammunition', /\$\d/);
      await labelled(page, 'gear').first().click();
      await look('ammunition', 'Use and money');
      for (const [opener, name, awaited] of [
        [/^(Buy|Load)$/, 'buy', /^Save$/],
        ['Edit', 'ammunition-form', /^Save$/],
        ['Full history', 'ammunition-history', /left/],
      ] as const) {
        await tap(page, opener);
        await look(name, awaited);
        await tap(page, 'Back');
      }
      await backToTabs(page);
      await tap(page, 'Costs');
      await look('costs', 'By month');
      await backToTabs(page);
      await openTab(page, 'More');
      await tap(page, /^Sessions/);
      await look('sessions-full', /targets/);
      await page
        .getByRole('button', { name: /\d targets/ })
        .first()
        .click();
      await look('session', /shots at/);
      await tap(page, 'Edit session');
      await look('session-form', /^Save$/);
    });
  });
}
