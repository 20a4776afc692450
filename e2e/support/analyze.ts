import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { SAMPLE_TARGET } from '@/constants/sampleTarget';
import type { Point, Size } from '@/types/geometry.types';
import { button, expect, field, openTab, shown, tap } from './test';
import { centreOf, fingersOn } from './touch';

export const PLAIN_PHOTO = 'src/assets/sample-target.jpg';
export const sheetPhoto = (name: string): string => `fixtures/sheets/${name}.jpg`;

export type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export const mark = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('img', { name, exact: true });
export const counter = (page: Page): Locator => shown(page, /^detected \d+ \/ shots fired \d+$/);

export async function pickPhoto(page: Page, file: PickedFile, browsingMs?: number): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Pick from library');
  if (browsingMs) await page.waitForTimeout(browsingMs);
  await (await chooser).setFiles(file);
}

export async function choose(page: Page, picker: string, option: string): Promise<void> {
  await tap(page, new RegExp(`^${picker}.*: `));
  await page.getByRole('radio', { name: option }).first().click();
}

/** Where a pixel of a photo is on screen, while the canvas shows all of it. */
export async function placeOnScreen(page: Page, photo: Size): Promise<(pixel: Point) => Point> {
  const box = (await page.getByTestId('photo').filter({ visible: true }).boundingBox())!;
  const zoom = Math.min(box.width / photo.width, box.height / photo.height);
  return ({ x, y }) => ({
    x: box.x + box.width / 2 + (x - photo.width / 2) * zoom,
    y: box.y + box.height / 2 + (y - photo.height / 2) * zoom,
  });
}

/** From Manual calibration to the holes, with the handles four inches apart. */
export async function calibrateByHand(
  page: Page,
  photo: Size & { pxPerInch: number; aim: Point } = SAMPLE_TARGET,
) {
  const fingers = await fingersOn(page);
  await field(page, 'Known distance').fill('4');
  const onScreen = await placeOnScreen(page, photo);
  for (const [handle, side] of [
    [1, -2],
    [2, 2],
  ] as const) {
    const to = onScreen({ x: photo.width / 2 + side * photo.pxPerInch, y: photo.height * 0.6 });
    await fingers.drag(await centreOf(mark(page, `Handle ${handle}`)), to);
    await expect.poll(async () => (await centreOf(mark(page, `Handle ${handle}`))).y).toBeCloseTo(to.y, 0);
  }
  await tap(page, 'Next: point of aim');
  await expect(shown(page, 'Tap your point of aim')).toBeVisible();
  await settled(page);
  await fingers.tap((await placeOnScreen(page, photo))(photo.aim));
  await expect(mark(page, 'Point of aim')).toBeAttached();
  await page.getByRole('button', { name: 'Find holes' }).click();
}

/** Waits for layout to reach the canvas. */
export async function settled(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}

export async function analyzeAndSave(page: Page): Promise<void> {
  await expect(counter(page)).toBeVisible();
  await tap(page, 'Analyze');
  await tap(page, 'Save');
  await expect(button(page, 'Next target')).toBeVisible();
}

interface Shooting {
  firearm?: string;
  ammunition?: string;
  shots?: number;
  photo?: string;
}

/** Saves a photo of a printed sheet with one tap on Save, and returns to the tabs. */
export async function saveTargetThroughFlow(
  page: Page,
  { firearm, ammunition, shots, photo }: Shooting = {},
) {
  await openTab(page, 'Analyze');
  await pickPhoto(page, photo ?? sheetPhoto('one-inch'));
  await expect(shown(page, /^Calibrated$/)).toBeVisible();
  if (firearm) await choose(page, 'Firearm', firearm);
  if (ammunition) await choose(page, 'Ammunition', ammunition);
  if (shots) await page.getByRole('textbox', { name: /^Shots (fired|per bull)$/ }).fill(String(shots));
  await tap(page, /^(Find holes|Analyze now)$/);
  await analyzeAndSave(page);
  await tap(page, 'Back');
}

/** The text of a row of Results' figures, or of one of its two tiles. */
export const figure = (page: Page, name: string): Locator =>
  page.getByTestId(name).or(page.getByRole('row', { name })).filter({ visible: true }).first();

export const targetCards = (page: Page): Locator => page.getByTestId('target').and(page.getByRole('button'));

export async function blankPhoto({ width, height }: Size): Promise<PickedFile> {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  return { name: 'blank.png', mimeType: 'image/png', buffer };
}

/** From the tabs to the holes of the plain photo. */
export async function findPlainHoles(page: Page): Promise<void> {
  await pickPhoto(page, PLAIN_PHOTO);
  await tap(page, /^(Set the scale|Analyze now)$/);
  await calibrateByHand(page);
  await expect(counter(page)).toBeVisible();
}
