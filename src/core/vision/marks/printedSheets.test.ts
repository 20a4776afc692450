import { readFileSync } from 'node:fs';
import { isInside } from '@/core/geometry/points';
import { project } from '@/core/geometry/transform';
import { aimsOf, SHEET_PX_PER_INCH } from '@/core/sheets/layout';
import { openPhoto } from '@/services/photo/openPhoto.node';
import truth from '../../../../fixtures/sheets/truth.json';
import { findSheet } from './findSheet';

const read = async (name) => findSheet(await openPhoto(readFileSync(`fixtures/sheets/${name}`)));

// People keep stacks of printed sheets, so every later release must pass this with the photos as they are.
test.each([
  ['one-inch.jpg', 'app_1in', 1],
  ['one-inch-again.jpg', 'app_1in', 1],
  ['five-spot.jpg', 'app_5spot', 1],
  ['one-inch-94.jpg', 'app_1in', 0.94],
  ['code-covered.jpg', null, 1],
  ['sight-in-upside-down.jpg', 'app_sightin', 1],
  ['diamond-no-edges.jpg', 'app_diamond', null],
])('layout 1 still reads: %s', async (name, format, printScale) => {
  const reading = await read(name);
  expect(reading).toMatchObject({
    status: 'found',
    format,
    printScale: printScale && expect.closeTo(printScale, 2),
  });

  const pxPerInch = SHEET_PX_PER_INCH / (reading.printScale ?? 1);
  aimsOf(truth[name].format).forEach((aim, bull) => {
    for (const { inches, photoPx } of truth[name].bulls[bull]) {
      const hole = project(reading.photoToSheet, { x: photoPx[0], y: photoPx[1] });
      expect((hole.x - aim.x) / pxPerInch).toBeCloseTo(inches[0], 2);
      expect((aim.y - hole.y) / pxPerInch).toBeCloseTo(inches[1], 2);
      expect(isInside(hole, reading.region)).toBe(true);
    }
  });
});

test('a blurred sheet is refused as blurred', async () => {
  expect(await read('blurred.jpg')).toEqual({ status: 'poor-photo', cause: 'blurred' });
});
