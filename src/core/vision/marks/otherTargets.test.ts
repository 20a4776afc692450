import sharp from 'sharp';
import { cornersOf } from '@/core/geometry/points';
import { describeSheet } from '@/core/sheets/describeSheet';
import { INKS, polygon, steps } from '@/core/sheets/drawing/shapes';
import { barCentre, STRIPS } from '@/core/sheets/formatCode';
import { PAPER_SIZES, SQUARE_CENTRES } from '@/core/sheets/layout';
import { scan } from './testing/drawSvg';
import { read } from './testing/fixtures';

const NOT_FOUND = { status: 'not-found' };

const box = ({ x, y }, width, height = width, ink = INKS.mark) =>
  polygon(cornersOf({ x: x - width / 2, y: y - height / 2, width, height }), ink);
const disc = ({ x, y }, radius) =>
  polygon(
    steps(0, 6.2, 0.2).map((angle) => ({ x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) })),
    INKS.mark,
  );
const lattice = (reachX, reachY, pitch) =>
  steps(-reachX, reachX, pitch).flatMap((x, column) =>
    steps(-reachY, reachY, pitch).map((y, row) => ({ x, y, column, row })),
  );
const noise = (index) => Math.sin(index * index * 12.9898) > 0;

const ours = describeSheet('app_1in', 'letter').shapes;
const corners = SQUARE_CENTRES.map((centre) => box(centre, 0.5));
const erased = (centre) => box(centre, 0.9, 0.9, INKS.paper);
const noCode = [...ours, ...STRIPS.map((strip) => box({ x: 0, y: 4 * strip }, 5.4, 0.5, INKS.paper))];
const otherCode = STRIPS.flatMap((strip) =>
  steps(0, 19, 1).map((cell) => box(barCentre(strip, cell, noise(cell + 40 + 20 * strip)), 0.25, 0.125)),
);

test.each([
  ['a blank page', []],
  ['a checkerboard', lattice(3.5, 4, 0.5).flatMap((at) => ((at.column + at.row) % 2 ? [] : box(at, 0.5)))],
  ['a grid of square aims', lattice(3.5, 4, 1).map((at) => box(at, 0.5))],
  [
    'a QR code',
    [...lattice(3, 3, 0.25).flatMap((at, index) => (noise(index) ? box(at, 0.25) : [])), ...corners.slice(1)],
  ],
  ['a bullseye with squares just where ours are', [...corners, disc({ x: 0, y: 0 }, 1)]],
  ['a square aim with squares just where ours are', [...corners, box({ x: 0, y: 0 }, 1.414)]],
  [
    'our aim between squares of another size',
    [...noCode, ...SQUARE_CENTRES.map((centre) => box(centre, 0.62))],
  ],
  [
    'our aim between squares at another spacing',
    [
      ...noCode,
      ...SQUARE_CENTRES.map(erased),
      ...SQUARE_CENTRES.map(({ x, y }) => box({ x, y: (y * 7) / 8 }, 0.5)),
    ],
  ],
  [
    'our aim between dots',
    [...noCode, ...SQUARE_CENTRES.flatMap((centre) => [erased(centre), disc(centre, 0.27)])],
  ],
  [
    'our aim and squares, with neither code nor ruler',
    [...noCode, box({ x: 0, y: 4.9 }, 8, 0.7, INKS.paper)],
  ],
  ['a layout with a code that this release does not know', [...noCode, ...otherCode]],
  ['our sheet with two squares side by side', [...ours, ...SQUARE_CENTRES.slice(2).map(erased)]],
  ['our sheet with two opposite squares', [...ours, erased(SQUARE_CENTRES[0]), erased(SQUARE_CENTRES[2])]],
  [
    'our sheet with two squares, and a hole near the place of a third',
    [...ours, ...SQUARE_CENTRES.slice(2).map(erased), disc({ x: 3, y: 3.3 }, 0.24)],
  ],
])('%s does not calibrate', async (_what, shapes) => {
  expect(await read(await scan({ ...PAPER_SIZES.letter, shapes }))).toEqual(NOT_FOUND);
});

test.each([
  [1, 1],
  [3, 900],
  [40, 30],
])('a picture of %i by %i pixels is searched without fault', async (width, height) => {
  const picture = sharp({ create: { width, height, channels: 3, background: 'grey' } });
  expect(await read(await picture.png().toBuffer())).toEqual(NOT_FOUND);
});
