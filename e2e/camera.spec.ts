import { copyFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { analyzeAndSave, counter, pickPhoto, sheetPhoto } from './support/analyze';
import { launchOptions } from './support/browser';
import { launch } from './support/seed';
import { button, expect, shown, tap, test } from './support/test';

const feed = join(tmpdir(), 'target-analysis-camera.mjpeg');
copyFileSync(sheetPhoto('one-inch'), feed);

test.use({
  launchOptions: launchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${feed}`,
    '--deny-permission-prompts',
  ]),
});

test('a printed sheet goes from the shutter to saved in three taps', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await launch(page);
  await tap(page, 'New target');
  await tap(page, 'Turn the torch on');
  await tap(page, 'Take photo');
  await tap(page, 'Find holes');
  await expect(counter(page)).toHaveText('detected 5 / shots fired 5');
  await analyzeAndSave(page);
  await tap(page, 'Next target');
  await expect(button(page, 'Take photo')).toBeVisible();
});

test('a denied camera is explained, and the library still works', async ({ page }) => {
  await launch(page);
  await tap(page, 'New target');
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await pickPhoto(page, sheetPhoto('one-inch'));
  await expect(shown(page, /^Calibrated$/)).toBeVisible();
});
