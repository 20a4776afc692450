import { SAMPLE_TARGET } from '@/constants/sampleTarget';
import { makeAmmunition } from '@/core/records/testing/makeRecords';
import {
  analyzeAndSave,
  choose,
  counter,
  figure,
  mark,
  pickPhoto,
  placeOnScreen,
  PLAIN_PHOTO,
  saveTargetThroughFlow,
  settled,
  sheetPhoto,
  targetCards,
} from './support/analyze';
import { launch, launchWith } from './support/seed';
import { button, expect, field, openTab, shown, tap, test } from './support/test';
import { centreOf, fingersOn } from './support/touch';

test('acceptance 4: a printed sheet is calibrated with no manual step', async ({ page }) => {
  await launch(page);
  await pickPhoto(page, sheetPhoto('one-inch'));
  await expect(shown(page, /^Calibrated$/)).toBeVisible();
  await tap(page, 'Find holes');
  await expect(counter(page)).toHaveText('detected 5 / shots fired 5');
  await expect(page.getByText('Manual calibration')).toHaveCount(0);
  await tap(page, 'Analyze');
  await expect(figure(page, 'Extreme spread')).toContainText(/1\.1[4-9] in/);
  await expect(figure(page, 'Windage')).toContainText(/0\.(5[7-9]|6[01]) in R/);
});

test('acceptance 5: a photo with no marks leads to Manual calibration', async ({ page }) => {
  await launch(page);
  await pickPhoto(page, PLAIN_PHOTO);
  await expect(shown(page, 'Calibration marks not found')).toBeVisible();
  await tap(page, 'Set the scale');
  await expect(page.getByRole('heading', { name: 'Manual calibration' })).toBeVisible();
  await expect(shown(page, 'Calibration marks not found')).toBeVisible();

  await field(page, 'Known distance').fill('49');
  await expect(shown(page, 'Must be 0.1–48 in')).toBeVisible();
  await field(page, 'Known distance').fill('1');
  await settled(page);
  const { x, y } = await centreOf(mark(page, 'Handle 2'));
  await (await fingersOn(page)).drag(await centreOf(mark(page, 'Handle 1')), { x: x - 8, y });
  await tap(page, 'Next: point of aim');
  await expect(shown(page, 'at least 50 px apart')).toBeVisible();
});

test('corners keep the search to part of a photo, their size gives the scale, and several aims make bulls', async ({
  page,
}) => {
  await launch(page);
  await pickPhoto(page, PLAIN_PHOTO);
  await tap(page, 'Set the scale');
  await page.getByRole('radio', { name: 'Edges' }).click();
  await page.getByRole('switch', { name: 'Search only inside the corners' }).click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await field(page, 'Width').fill('5');
  await field(page, 'Height').fill('4');
  await settled(page);
  const fingers = await fingersOn(page);
  const onScreen = await placeOnScreen(page, SAMPLE_TARGET);
  // Leaves out the lowest of the five holes.
  for (const [corner, [x, y]] of [
    [275, 228],
    [925, 228],
    [925, 748],
    [275, 748],
  ].entries()) {
    const handle = mark(page, `Corner ${corner + 1}`);
    await fingers.drag(await centreOf(handle), onScreen({ x: x!, y: y! }));
    await expect.poll(async () => (await centreOf(handle)).y).toBeCloseTo(onScreen({ x: x!, y: y! }).y, 0);
  }
  await tap(page, 'Next: point of aim');
  await page.getByRole('switch', { name: 'Several bulls' }).click();
  await settled(page);
  for (const [bull, x] of [340, 730].entries()) {
    await fingers.tap((await placeOnScreen(page, SAMPLE_TARGET))({ x, y: 670 }));
    await expect(mark(page, bull ? 'Aim 2' : 'Point of aim')).toBeAttached();
  }
  await tap(page, 'Find holes');
  await expect(counter(page)).toHaveText('detected 4 / shots fired 5');
  await expect(mark(page, /^Hole \d · bull 2/)).toHaveCount(4);
  await expect(shown(page, /^0\.9\d in$/)).toBeVisible();

  await tap(page, 'Keep to the sheet');
  await expect(mark(page, /^Corner/)).toHaveCount(4);
});

test('a five-load sheet is saved as five targets, remembers its layout, and outlasts one bull', async ({
  page,
}) => {
  const loads = [41, 41.5, 42, 42.5, 43].map((charge) =>
    makeAmmunition({ name: `Charge ${charge.toFixed(1)}` }),
  );
  await launchWith(page, loads);
  await pickPhoto(page, sheetPhoto('five-spot'));
  await field(page, 'Shots per bull').fill('3');
  for (const [bull, { name }] of loads.entries()) await choose(page, `Bull ${bull + 1}`, name);
  await tap(page, 'Find holes');
  await expect(counter(page)).toHaveText('detected 15 / shots fired 15');
  await analyzeAndSave(page);
  await expect(page.getByTestId('bull')).toHaveText(
    loads.map(({ name }, bull) => new RegExp(`Bull ${bull + 1} · 3 shots${name}`)),
  );

  await tap(page, 'Delete');
  await tap(page, 'Only bull 1');
  await expect(page.getByTestId('bull')).toHaveCount(4);
  await launch(page);
  await openTab(page, 'Targets');
  await expect(targetCards(page)).toHaveCount(4);
  await targetCards(page).filter({ hasText: 'Charge 42.5' }).click();
  await expect(page.getByRole('heading', { name: 'Bull 4' })).toBeVisible();
  await expect(shown(page, 'The photo is not on this device')).toHaveCount(0);

  await launch(page);
  await pickPhoto(page, sheetPhoto('five-spot'));
  await expect(button(page, 'Bull 5: Charge 43.0')).toBeVisible();
});

test('bulls with one load combine, and a hole can be moved to another bull', async ({ page }) => {
  await launch(page);
  await pickPhoto(page, sheetPhoto('five-spot'));
  await field(page, 'Shots per bull').fill('3');
  await tap(page, 'Find holes');
  await expect(counter(page)).toBeVisible();
  await (await fingersOn(page)).hold(await centreOf(mark(page, /^Hole 1 /)));
  await tap(page, 'Bull 2');
  await expect(mark(page, /^Hole 1 · bull 2/)).toBeAttached();
  await tap(page, 'Undo');
  await tap(page, 'Analyze');
  await page.getByRole('switch', { name: 'Combine into one group' }).click();
  await tap(page, 'Save');
  await tap(page, 'Back');
  await expect(targetCards(page)).toHaveText([/^1\.\d\d in.*15 shots/]);
});

test('"Same sheet as before" leaves out the earlier holes', async ({ page }) => {
  await launch(page);
  await saveTargetThroughFlow(page);
  await pickPhoto(page, sheetPhoto('one-inch-again'));
  await page.getByRole('switch', { name: 'Same sheet as before' }).click();
  await field(page, 'Shots fired').fill('3');
  await tap(page, 'Find holes');
  await expect(counter(page)).toHaveText('detected 3 / shots fired 3');
});

test('a shrunken print is measured from its edges, and confirmed once a session when they do not show', async ({
  page,
}) => {
  await launch(page);
  await pickPhoto(page, sheetPhoto('one-inch-94'));
  await expect(shown(page, /Print size 9[34](\.\d)?%, from the paper's edges/)).toBeVisible();
  for (const asked of [true, false]) {
    await launch(page);
    await pickPhoto(page, sheetPhoto('diamond-no-edges'));
    await expect(shown(page, /Print size 9[34](\.\d)?%, the last known/)).toBeVisible();
    await tap(page, 'Find holes');
    if (asked) await tap(page, /^Yes, 9/);
    await expect(counter(page)).toBeVisible();
  }
});

test('an unreadable code asks for the format, and a blurred photo offers a retake', async ({ page }) => {
  await launch(page);
  await pickPhoto(page, sheetPhoto('code-covered'));
  await choose(page, 'Sheet format', '1" grid');
  await expect(shown(page, /^Calibrated$/)).toBeVisible();
  await tap(page, 'Delete draft');
  await pickPhoto(page, sheetPhoto('blurred'));
  await expect(shown(page, 'too blurred')).toBeVisible();
  await tap(page, 'Retake');
  await expect(page.getByRole('heading', { name: 'New target' })).toBeVisible();
});
