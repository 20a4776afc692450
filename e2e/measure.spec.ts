import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { SAMPLE_TARGET } from '@/constants/sampleTarget';
import { distance } from '@/core/geometry/points';
import { makeFirearm } from '@/core/records/testing/makeRecords';
import {
  analyzeAndSave,
  blankPhoto,
  calibrateByHand,
  choose,
  counter,
  figure,
  findPlainHoles,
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
import { button, expect, field, shown, tap, test } from './support/test';
import { centreOf, fingersOn } from './support/touch';

test('acceptance 3: holes 100 px apart at 100 px per inch measure 1.00 in, and one hole has only an offset', async ({
  page,
}) => {
  const photo = { width: 600, height: 600, pxPerInch: 100, aim: { x: 200, y: 200 } };
  await launch(page);
  await pickPhoto(page, await blankPhoto(photo));
  await tap(page, 'Set the scale');
  await calibrateByHand(page, photo);
  await expect(counter(page)).toHaveText('detected 0 / shots fired 5');
  await expect(button(page, 'Analyze')).toBeDisabled();

  const fingers = await fingersOn(page);
  await fingers.tap((await placeOnScreen(page, photo))({ x: 300, y: 200 }));
  await tap(page, 'Analyze');
  await expect(figure(page, 'Group size')).toHaveText(/edge—$/);
  await expect(figure(page, 'Windage')).toContainText('1.00 in R0.96 MOA R');

  await tap(page, 'Edit holes');
  await settled(page);
  await fingers.tap((await placeOnScreen(page, photo))(photo.aim));
  await expect(counter(page)).toHaveText('detected 2 / shots fired 5');
  await tap(page, 'Analyze');
  await expect(figure(page, 'Extreme spread')).toContainText('1.00 in0.96 MOA');
  await expect(figure(page, 'Group size')).toContainText('1.31 in1.25 MOA');
  await expect(shown(page, '2 holes marked, but 5 shots fired')).toBeVisible();
});

test('acceptance 6: adding and removing a hole updates the counter and the figures', async ({ page }) => {
  await launch(page);
  await findPlainHoles(page);
  await expect(counter(page)).toHaveText('detected 5 / shots fired 5');
  await tap(page, 'Show the whole sheet');
  const fingers = await fingersOn(page);
  const onScreen = await placeOnScreen(page, SAMPLE_TARGET);

  await fingers.tap(onScreen({ x: 366, y: 722 }));
  await expect(counter(page)).toHaveText('detected 6 / shots fired 5');
  await expect(shown(page, /^(2\.9\d|3\.0\d) in$/)).toBeVisible();
  await expect(button(page, 'Set shots fired to 6')).toBeVisible();

  await fingers.tap(onScreen({ x: 756, y: 722 }));
  await expect(counter(page)).toHaveText('detected 5 / shots fired 5');
  await expect(shown(page, /^2\.7\d in$/)).toBeVisible();

  await tap(page, 'Undo');
  await expect(counter(page)).toHaveText('detected 6 / shots fired 5');
  await tap(page, 'Redo');
  await tap(page, 'Analyze');
  await expect(figure(page, 'Extreme spread')).toContainText(/2\.7\d in/);
});

test('acceptance 12: the help guide scrolls to its end', async ({ page }) => {
  await launch(page);
  await tap(page, /^Try a sample target/);
  await tap(page, 'Help');
  const last = page.getByTestId('topic').last();
  await expect(last).not.toBeInViewport();
  const fingers = await fingersOn(page);
  await expect(async () => {
    await fingers.drag({ x: 200, y: 780 }, { x: 200, y: 120 });
    await expect(last).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('pinch, pan, drag and the shot menu work on the sample, which is never stored', async ({ page }) => {
  await launch(page);
  await tap(page, /^Try a sample target/);
  await expect(counter(page)).toHaveText('detected 5 / shots fired 5');
  const fingers = await fingersOn(page);
  const hole = mark(page, /^Hole 1/);
  const width = async () => (await hole.boundingBox())!.width;
  // With every shot found, the screen opens close enough to check each hole.
  await expect.poll(width).toBeGreaterThan(30);
  await tap(page, 'Show the whole sheet');
  await expect.poll(width).toBeLessThan(30);
  const [small, before] = [await width(), await centreOf(hole)];

  await fingers.pinch(before, 40, 280);
  await expect.poll(width).toBeGreaterThan(2 * small);
  const zoomed = await centreOf(hole);
  expect(distance(zoomed, before)).toBeLessThan(30);

  const aim = await centreOf(mark(page, 'Point of aim'));
  await fingers.drag(zoomed, { x: zoomed.x - 60, y: zoomed.y });
  await expect.poll(async () => (await centreOf(mark(page, 'Point of aim'))).x).toBeLessThan(aim.x - 30);
  await expect(button(page, 'Undo')).toBeDisabled();

  const from = await centreOf(hole);
  await fingers.holdAndDrag(from, { x: from.x, y: from.y - 120 });
  await expect.poll(async () => (await centreOf(hole)).y).toBeCloseTo(from.y - 120, 0);

  await fingers.hold(await centreOf(hole));
  await tap(page, 'Mark as flyer');
  await fingers.hold(await centreOf(mark(page, /^Hole 4/)));
  await tap(page, 'Another shot here');
  await tap(page, 'Set shots fired to 6');
  await tap(page, 'Analyze');
  await expect(shown(page, 'Without 1 flyer')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
  await launch(page);
  await expect(shown(page, 'Measure your first group')).toBeVisible();
});

test('holes can be reviewed and removed without gestures, and the rest marked off the paper', async ({
  page,
}) => {
  await launch(page);
  await tap(page, /^Try a sample target/);
  await expect(counter(page)).toBeVisible();
  await tap(page, 'List of holes');
  await tap(page, 'Remove hole 2');
  await tap(page, 'Close');
  await tap(page, 'Mark 1 off the paper');
  await expect(shown(page, 'Holes, with 1 off the paper')).toBeVisible();
});

test('a double tap saves once, the click value is asked once, and the next target needs no typing', async ({
  page,
}) => {
  await launch(page);
  await pickPhoto(page, sheetPhoto('one-inch'));
  await tap(page, 'Firearm: None');
  await field(page, 'New firearm').fill('Bench rifle');
  await tap(page, 'Add');
  await field(page, 'Distance').fill('3000');
  await tap(page, 'Find holes');
  await expect(shown(page, 'Must be 1–2,000 yd')).toBeVisible();
  await field(page, 'Distance').fill(' 91,44 ');
  await page.getByRole('radio', { name: 'm', exact: true }).click();
  await tap(page, 'Find holes');
  await tap(page, 'Analyze');
  await tap(page, 'Set the click value');
  await page.getByRole('radio', { name: '1/4 MOA' }).click();
  await expect(page.getByTestId('Elevation correction')).toContainText('Down 3 clicks');
  await button(page, 'Save').dblclick();
  await expect(shown(page, /^Saved$/)).toBeVisible();
  await tap(page, 'Back');
  await expect(targetCards(page)).toHaveCount(1);

  await pickPhoto(page, sheetPhoto('one-inch'));
  await tap(page, 'Find holes');
  await analyzeAndSave(page);
  await expect(page.getByTestId('Windage correction')).toContainText('Left 2 clicks');
  await tap(page, 'Back');
  await expect(targetCards(page)).toHaveText([
    /5 shots at 91\.4 m.*Bench rifle/,
    /5 shots at 91\.4 m.*Bench rifle/,
  ]);
});

test('a saved target can be shared, edited, left unchanged, and deleted with undo', async ({ page }) => {
  await launchWith(page, [makeFirearm()]);
  await saveTargetThroughFlow(page);
  await targetCards(page).click();
  await expect(mark(page, 'Group centre')).toBeAttached();
  const download = page.waitForEvent('download');
  await tap(page, 'Share');
  const picture = await sharp(await (await download).path()).stats();
  expect(picture.entropy).toBeGreaterThan(4);

  for (const [answer, card] of [
    ['Discard changes', /20\d\d$/],
    ['Save changes', /Test rifle$/],
  ] as const) {
    await tap(page, 'Edit setup');
    await choose(page, 'Firearm', 'Test rifle');
    await tap(page, 'Done');
    await tap(page, 'Back');
    await tap(page, answer);
    await expect(targetCards(page)).toHaveText(card);
    await targetCards(page).click();
  }
  await tap(page, 'Delete');
  await expect(targetCards(page)).toHaveCount(0);
  await tap(page, 'Undo');
  await expect(targetCards(page)).toHaveCount(1);
});

test('a bad file is refused with its cause, and leaves no draft', async ({ page }) => {
  await launch(page);
  const files = [
    [Buffer.alloc(0), 'The file is empty'],
    [readFileSync(PLAIN_PHOTO).subarray(0, 30_000), 'cut off'],
    [Buffer.from('not a photo at all'), 'not a JPEG, PNG or WebP'],
  ] as const;
  for (const [buffer, cause] of files) {
    await pickPhoto(page, { name: 'target.jpg', mimeType: 'image/jpeg', buffer });
    await expect(shown(page, cause)).toBeVisible();
    await tap(page, 'OK');
  }
  await expect(targetCards(page)).toHaveCount(0);
});

test('a sideways photo is stored upright without its EXIF, in the session of the day it was taken', async ({
  page,
}) => {
  const buffer = await sharp(PLAIN_PHOTO)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .withExif({
      IFD2: { DateTimeOriginal: '2024:03:09 23:50:00' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .toBuffer();
  await launch(page);
  await pickPhoto(page, { name: 'old.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Session: 9 Mar 2024 (new)')).toBeVisible();
  const stored = await page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((done) => (request.onsuccess = () => done(request.result)));
    const [photo] = await result(
      (await result(indexedDB.open('files'))).transaction('files').objectStore('files').getAll(),
    );
    return [...new Uint8Array(await photo.arrayBuffer())];
  });
  const { width, height, exif } = await sharp(Buffer.from(stored)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('when the hole finder cannot load, the user is told and can mark the holes', async ({ page }) => {
  await page.route('**/*.tflite', (route) => route.abort());
  await launch(page);
  await tap(page, /^Try a sample target/);
  await expect(shown(page, 'The hole finder could not be loaded')).toBeVisible();
  await (await fingersOn(page)).tap({ x: 200, y: 300 });
  await expect(button(page, 'Analyze')).toBeEnabled();
});
