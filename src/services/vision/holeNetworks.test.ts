import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { SAMPLE_TARGET } from '@/constants/sampleTarget';
import { cornersOf, distance } from '@/core/geometry/points';
import { chain, IDENTITY, project, rotation, scaling, translation } from '@/core/geometry/transform';
import { describeSheet } from '@/core/sheets/describeSheet';
import { findHoles } from '@/core/vision/holes/findHoles';
import { openPhoto } from '@/services/photo/openPhoto.node';
import { sheetFormatSchema } from '@/types/sheet.types';
import { scoreRaggedGroup, spreadOf } from '../../../bench/holes/raggedGroups';
import { Random } from '../../../training/generator/random';
import { photographTarget, RIFLE_HOLES } from '../../../training/generator/targetPhoto';
import { loadHoleNetworks } from './holeNetworks.node';

const sample = readFileSync('src/assets/sample-target.jpg');
const bulletPx = SAMPLE_TARGET.pxPerInch * SAMPLE_TARGET.bulletDiameterIn;
const aroundGroup = cornersOf({ x: 500, y: 550, width: 400, height: 400 });

async function holesIn(bytes, search = {}) {
  const whole = { photoToSheet: IDENTITY, bulletPx, region: null };
  return findHoles(await openPhoto(bytes), await loadHoleNetworks(), { ...whole, ...search });
}

function expectHolesAt(holes, points, withinPx = bulletPx / 10) {
  expect(holes).toHaveLength(points.length);
  for (const point of points)
    expect(Math.min(...holes.map((hole) => distance(hole, point)))).toBeLessThan(withinPx);
}

test('the sample gives its five holes with rising progress, and a larger count invents none', async () => {
  const progress = [];
  const holes = await holesIn(sample, { shotsFired: 8, onProgress: (done) => progress.push(done) });
  expectHolesAt(holes, SAMPLE_TARGET.holes);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
});

test.each([
  ['PNG', (image) => image.png({ compressionLevel: 1 })],
  ['WebP', (image) => image.webp({ effort: 0 })],
  ['16-bit grey PNG', (image) => image.toColourspace('grey16').png({ compressionLevel: 1 })],
  ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['JPEG, orientation 2', (image) => image.flop().withMetadata({ orientation: 2 })],
  ['JPEG, orientation 3', (image) => image.rotate(180).withMetadata({ orientation: 3 })],
  ['JPEG, orientation 4', (image) => image.flip().withMetadata({ orientation: 4 })],
  ['JPEG, orientation 5', (image) => image.flop().rotate(270).withMetadata({ orientation: 5 })],
  ['JPEG, orientation 6', (image) => image.rotate(270).withMetadata({ orientation: 6 })],
  ['JPEG, orientation 7', (image) => image.flop().rotate(90).withMetadata({ orientation: 7 })],
  ['JPEG, orientation 8', (image) => image.rotate(90).withMetadata({ orientation: 8 })],
])('%s gives the same holes', async (_, save) => {
  expectHolesAt(
    await holesIn(await save(sharp(sample)).toBuffer(), { region: aroundGroup }),
    SAMPLE_TARGET.holes,
  );
});

test.each([0.72, 1.25])('a bullet stated at %d of its size gives the same holes', async (share) => {
  expectHolesAt(
    await holesIn(sample, { bulletPx: share * bulletPx, region: aroundGroup }),
    SAMPLE_TARGET.holes,
  );
});

test('holes come back in sheet pixels, negative ones too, and only from the region', async () => {
  const photoToSheet = chain(
    [1, 0, 0, 0, 1, 0, 0.00004, 0, 1],
    rotation(0.5),
    scaling(2),
    translation(-3000, -3000),
  );
  const onSheet = (point) => project(photoToSheet, point);
  const region = cornersOf({ x: 500, y: 550, width: 400, height: 150 }).map(onSheet);
  const holes = await holesIn(sample, { photoToSheet, bulletPx: 2 * bulletPx, region });
  expectHolesAt(holes, SAMPLE_TARGET.holes.slice(0, 2).map(onSheet), bulletPx / 5);
  expect(await holesIn(sample, { region: cornersOf({ x: 5000, y: 0, width: 99, height: 99 }) })).toEqual([]);
});

test.each([
  [{ bulletPx: 5.9 }, /only 5.9 px wide/],
  [{ bulletPx: 401 }, /401 px wide/],
  [{ bulletPx: NaN }, /scale is not valid/],
  [{ photoToSheet: [1, 0, 0, 0, 1, 0, 0, -0.0007, 1], bulletPx: 200 }, /area to search/],
])('a search past a limit is refused: %j', async (search, message) => {
  await expect(holesIn(sample, search)).rejects.toThrow(message);
});

test.each(sheetFormatSchema.options.map((format, index) => [format, [0.224, 0.264, 0.355, 0.45][index]]))(
  'an unshot %s sheet gives no holes, even when shots are expected',
  async (format, bulletIn) => {
    const shoot = {
      size: { width: 900, height: 1160 },
      pxPerInch: 100,
      shots: [],
      style: RIFLE_HOLES,
      seed: 1,
    };
    const photo = await photographTarget({ ...shoot, sheet: describeSheet(format, 'letter'), bulletIn });
    expect(await holesIn(photo, { bulletPx: 100 * bulletIn, shotsFired: 5 })).toEqual([]);
  },
);

test('holes as round as printed dots are found, on a printed edge and on the aim too', async () => {
  const shots = [
    [0, 0],
    [0.4, 0.1],
    [-0.3, 0.35],
    [0.1, -0.55],
    [-0.7, -0.4],
  ].map(([x, y]) => ({ x, y }));
  const { wipe, cracks } = RIFLE_HOLES;
  const style = {
    ...RIFLE_HOLES,
    opening: 1,
    lobes: 0,
    jag: 0,
    rim: 0,
    petals: 0,
    wipe: { ...wipe, strength: 0 },
    cracks: { ...cracks, count: 0 },
  };
  const shoot = { size: { width: 400, height: 400 }, pxPerInch: 150, bulletIn: 0.308, style, seed: 2 };
  const photo = await photographTarget({ ...shoot, sheet: describeSheet('app_1in', 'letter'), shots });
  const photoToSheet = chain(translation(-200, -200), scaling(1 / 150));
  expectHolesAt(await holesIn(photo, { photoToSheet, bulletPx: 0.308 }), shots, 0.02);
});

test('the shots of ragged five-shot holes are told apart, and give the spread', async () => {
  const scores = [];
  for (let index = 0; index < 10; index++)
    scores.push(await scoreRaggedGroup(await loadHoleNetworks(), 'wiped', index, true));
  expect(scores.reduce((sum, { placed }) => sum + placed, 0)).toBeGreaterThanOrEqual(45);
  expect(scores.filter(({ spreadErrorIn }) => spreadErrorIn <= 0.03).length).toBeGreaterThanOrEqual(9);
});

test('a twenty-shot hole, wider than one look, gives its spread and no shot outside it', async () => {
  const random = new Random(1);
  const shots = Array.from({ length: 20 }, () => ({ x: random.normal(0.18), y: random.normal(0.18) }));
  const shoot = {
    size: { width: 400, height: 400 },
    pxPerInch: 150,
    bulletIn: 0.224,
    style: RIFLE_HOLES,
    seed: 1,
  };
  const photo = await photographTarget({ ...shoot, sheet: describeSheet('app_1in', 'letter'), shots });
  const photoToSheet = chain(translation(-200, -200), scaling(1 / 150));
  const holes = await holesIn(photo, { photoToSheet, bulletPx: 0.224, shotsFired: 20 });
  expect(Math.abs(spreadOf(holes) - spreadOf(shots))).toBeLessThan(0.03);
  for (const hole of holes)
    expect(Math.min(...shots.map((shot) => distance(shot, hole)))).toBeLessThan(0.112);
});
