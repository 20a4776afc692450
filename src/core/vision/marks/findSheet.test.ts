import sharp from 'sharp';
import { boundsOf } from '@/core/geometry/points';
import { scaling, translation } from '@/core/geometry/transform';
import { describeSheet } from '@/core/sheets/describeSheet';
import { CODEWORDS } from '@/core/sheets/formatCode';
import { PAPER_SIZES, SHEET_PX_PER_INCH } from '@/core/sheets/layout';
import { scan } from './testing/drawSvg';
import { fixture, read, worstError } from './testing/fixtures';

const NAME = 'one-inch.jpg';
const [WIDTH, HEIGHT] = [1500, 2000];
const altered = (change, name = NAME) =>
  change(sharp(fixture(name)))
    .jpeg()
    .toBuffer();
const board = (width, height, parts) =>
  sharp({ create: { width, height, channels: 3, background: '#a08a50' } })
    .composite(parts)
    .jpeg()
    .toBuffer();

test.each(CODEWORDS)('$format on $paper reads, and its region is the paper', async ({ format, paper }) => {
  const reading = await read(await scan(describeSheet(format, paper)));
  expect(reading).toMatchObject({ status: 'found', format, printScale: 1 });
  const { width, height } = boundsOf(reading.region);
  for (const margin of [
    PAPER_SIZES[paper].width - width / SHEET_PX_PER_INCH,
    PAPER_SIZES[paper].height - height / SHEET_PX_PER_INCH,
  ]) {
    expect(margin).toBeGreaterThan(0);
    expect(margin).toBeLessThan(0.2);
  }
});

test.each([
  ['turned on its side', (image) => image.rotate(90), [0, -1, HEIGHT, 1, 0, 0, 0, 0, 1]],
  ['mirrored by a front camera', (image) => image.flop(), [-1, 0, WIDTH, 0, 1, 0, 0, 0, 1]],
  ['shrunk by a messenger', (image) => image.resize(WIDTH * 0.3), scaling(0.3)],
  ['washed out by glare', (image) => image.linear(0.6, 100), scaling(1)],
  ['printed on yellow paper', (image) => image.linear([1, 0.95, 0.35], [0, 0, 0]), scaling(1)],
  ['taken at dusk', (image) => image.linear(0.25), scaling(1)],
])('a photo %s measures the same', async (_how, change, move) => {
  const reading = await read(await altered(change));
  expect(reading).toMatchObject({ status: 'found', format: 'app_1in' });
  expect(worstError(NAME, reading, move)).toBeLessThan(0.02);
});

test('a photo cropped close to the squares still calibrates', async () => {
  const whole = await scan(describeSheet('app_5spot', 'a4'), 100);
  const cropped = await sharp(whole).extract({ left: 215, top: 365, width: 770, height: 870 }).toBuffer();
  expect(await read(cropped)).toMatchObject({ status: 'found', format: 'app_5spot', printScale: null });
});

test('without its code, a sheet is still set upright by its ruler', async () => {
  const name = 'code-covered.jpg';
  const reading = await read(await altered((image) => image.rotate(180), name));
  expect(reading.format).toBeNull();
  expect(worstError(name, reading, [-1, 0, WIDTH, 0, -1, HEIGHT, 0, 0, 1])).toBeLessThan(0.01);
});

test('a sheet far away in a 12 MP photo is found', async () => {
  const input = await altered((image) => image.resize(WIDTH * 0.35));
  const reading = await read(await board(4032, 3024, [{ input, left: 2900, top: 500 }]));
  expect(worstError(NAME, reading, scaling(0.35), translation(2900, 500))).toBeLessThan(0.02);
});

test.each([
  [NAME, 'five-spot.jpg', 'app_1in'],
  ['five-spot.jpg', NAME, 'app_5spot'],
])('of two sheets, the central one is taken: %s', async (central, other, format) => {
  const parts = [
    { input: fixture(other), left: 0, top: 0 },
    { input: fixture(central), left: WIDTH, top: 0 },
  ];
  const reading = await read(await board(4000, HEIGHT, parts));
  expect(reading.format).toBe(format);
  expect(worstError(central, reading, translation(WIDTH, 0))).toBeLessThan(0.02);
});

test.each([
  ['blurred', () => fixture('blurred.jpg')],
  ['blurred', () => altered((image) => image.convolve({ width: 35, height: 3, kernel: Array(105).fill(1) }))],
  ['dark', () => altered((image) => image.linear(0.11))],
  ['steep', () => altered((image) => image.resize(WIDTH, HEIGHT * 0.5, { fit: 'fill' }), 'one-inch-94.jpg')],
])('a photo that is too %s says so', async (cause, photo) => {
  expect(await read(await photo())).toEqual({ status: 'poor-photo', cause });
});
