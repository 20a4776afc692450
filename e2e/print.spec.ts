import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib/cjs';
import { launch } from './support/seed';
import { expect, field, openTab, shown, tap, test } from './support/test';

const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

async function openPrintTargets(page: Page): Promise<void> {
  await launch(page);
  await openTab(page, 'More');
  await tap(page, /^Print targets/);
}

test('the chosen sheet is previewed and downloaded with no signal, and the paper is remembered', async ({
  page,
  context,
}) => {
  await openPrintTargets(page);
  await context.setOffline(true);
  await expect(radio(page, 'Letter')).toBeChecked();
  await radio(page, 'A4').click();
  await radio(page, /sight-in/).click();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await tap(page, 'Preview');
  await expect(shown(page, '1/4 MOA clicks')).toBeVisible();
  await tap(page, 'Close');

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download PDF')]);
  expect(download.suggestedFilename()).toBe('target-sightin-a4.pdf');
  const pdf = await PDFDocument.load(await readFile(await download.path()));
  expect(pdf.getTitle()).toBe('100 yd sight-in target (A4)');

  await context.setOffline(false);
  await openPrintTargets(page);
  await expect(radio(page, 'A4')).toBeChecked();
});

test('measuring the check ruler sets the print size', async ({ page }) => {
  await openPrintTargets(page);
  await expect(shown(page, 'Printed at 100%')).toBeVisible();
  await tap(page, 'Measure the check ruler');
  await field(page, 'Measured length').fill('14,33');
  await tap(page, 'Save');
  await expect(shown(page, 'Must be 4.2–6.6 in')).toBeVisible();
  await radio(page, 'Centimetres').click();
  await tap(page, 'Save');
  await expect(shown(page, 'Printed at 94%')).toBeVisible();
});
