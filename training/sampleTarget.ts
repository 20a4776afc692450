// Writes the sample that a first run offers, and what is true of it: npx tsx training/sampleTarget.ts
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';
import { across, down, INKS, label, polygon, steps, STROKES } from '@/core/sheets/drawing/shapes';
import { diamondAt, PAPER_SIZES } from '@/core/sheets/layout';
import type { Point } from '@/types/geometry.types';
import { ORIGIN } from './generator/brush';
import { photographTarget, RIFLE_HOLES } from './generator/targetPhoto';

const PHOTO_FILE = 'src/assets/sample-target.jpg';
const FACTS_FILE = 'src/constants/sampleTarget.ts';
const SIZE = { width: 1200, height: 1600 };
const PX_PER_INCH = 130;
const BULLET_IN = 0.308;
const SHOTS = [
  { x: 0.3, y: -0.9 },
  { x: 0.9, y: -1.1 },
  { x: 1.2, y: -0.6 },
  { x: 0.7, y: -0.6 },
  { x: 0.6, y: -0.2 },
];
const RED = '#d8402c';

const grid = (pitch: number, width: number, ink: string) => [
  ...steps(-4, 4, pitch).map((y) => across(y, -3.75, 3.75, width, ink)),
  ...steps(-4, 4, pitch)
    .filter((x) => Math.abs(x) <= 3.75)
    .map((x) => down(x, -4, 4, width, ink)),
];

const shapes = [
  ...grid(0.25, STROKES.hair, INKS.faint),
  polygon(diamondAt(ORIGIN, 1), RED),
  polygon(diamondAt(ORIGIN, 0.6), INKS.paper),
  ...grid(1, STROKES.thin, INKS.rule),
  across(0, -3.75, 3.75, STROKES.bold, INKS.text),
  down(0, -4, 4, STROKES.bold, INKS.text),
  label('SIGHT-IN TARGET', 0, -4.5, { size: 0.36, bold: true }),
  label('1 inch grid', 0, 4.6, { size: 0.22 }),
];

const inPhoto = ({ x, y }: Point): Point => ({
  x: Math.round(SIZE.width / 2 + x * PX_PER_INCH),
  y: Math.round(SIZE.height / 2 + y * PX_PER_INCH),
});

async function writeSample(): Promise<void> {
  const sheet = { ...PAPER_SIZES.letter, shapes };
  const photo = await photographTarget({
    sheet,
    size: SIZE,
    pxPerInch: PX_PER_INCH,
    bulletIn: BULLET_IN,
    shots: SHOTS,
    style: RIFLE_HOLES,
    seed: 4,
  });
  await sharp(photo).jpeg({ quality: 85, mozjpeg: true, progressive: false }).toFile(PHOTO_FILE);
  const facts = {
    ...SIZE,
    pxPerInch: PX_PER_INCH,
    aim: inPhoto(ORIGIN),
    bulletDiameterIn: BULLET_IN,
    distanceYd: 100,
    holes: SHOTS.map(inPhoto),
  };
  const source = `// Written by training/sampleTarget.ts, which also draws the photo. Points are in its pixels.\nexport const SAMPLE_TARGET = ${JSON.stringify(facts)};`;
  await writeFile(
    FACTS_FILE,
    await format(source, { ...(await resolveConfig(FACTS_FILE)), filepath: FACTS_FILE }),
  );
}

void writeSample();
