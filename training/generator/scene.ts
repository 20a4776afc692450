import { createCanvas, type Image } from '@napi-rs/canvas';
import { distance } from '@/core/geometry/points';
import { chain, project, rotation, scaling, translation } from '@/core/geometry/transform';
import { describeSheet } from '@/core/sheets/describeSheet';
import { INSPECTOR } from '@/core/vision/holes/network';
import type { Matrix, Point } from '@/types/geometry.types';
import { paperSchema, sheetFormatSchema } from '@/types/sheet.types';
import { flood, mottle, placed, type Brush } from './brush';
import { drawLighting, photograph, type Picture } from './camera';
import { drawDistractor, markWithPen } from './clutter';
import { css, inkColour, mix, paperColour } from './colour';
import { drawFlecks, drawPhoto, drawPimples, drawSurroundings, wearPrint } from './grounds';
import { chainOfShots, drawHoles, drawTags } from './holes';
import { anyHoleKind, holeStyle, pelletStyle, wadcutterStyle } from './holeStyle';
import { drawPicture } from './picture';
import { drawBlocks, drawBull, drawGrid, drawScoringRings, type Palette } from './prints';
import type { Random } from './random';
import { drawSheet } from './sheet';

export const SCENE_SIDE = 288;
const OVERSAMPLING = 1.375;

/** Shots and bullet are measured as if the picture were `SCENE_SIDE` wide, which is the inspector's scale. */
export interface Scene extends Picture {
  shots: Point[];
  bulletPx: number;
}

type Print = (brush: Brush, palette: Palette, photos: Image[]) => void;

const sightingIn: Print = (brush, palette) => {
  const { random, reach } = brush;
  if (random.chance(0.8)) drawGrid(brush, css(mix(palette.ink, palette.paper, random.between(0, 0.6))));
  random.times(0, 2, () => drawBull(brush, random.point(reach), random.scale(1, 6), palette));
};

const solid: Print = (brush, { paper, ink }) => {
  flood(brush, css(ink));
  if (brush.random.chance(0.4)) drawGrid(brush, css(paper));
};

const ownSheet: Print = (brush) => {
  const { random } = brush;
  const bulletIn = random.scale(0.17, 0.5);
  const sheet = describeSheet(random.pick(sheetFormatSchema.options), random.pick(paperSchema.options));
  const seen = random.chance(0.3) ? random.point(1) : { x: random.between(-4, 4), y: random.between(-5, 5) };
  placed(brush, { x: seen.x / bulletIn, y: seen.y / bulletIn }, 0, () => drawSheet(brush, sheet, bulletIn));
};

const PRINTS: [weight: number, print: { draw: Print; dark: boolean }][] = [
  [36, { draw: drawScoringRings, dark: false }],
  [21, { draw: sightingIn, dark: false }],
  [8, { draw: ownSheet, dark: false }],
  [8, { draw: drawBlocks, dark: false }],
  [9, { draw: solid, dark: true }],
  [7, { draw: (brush, _, photos) => drawPhoto(brush, photos), dark: false }],
  [17, { draw: (brush, _, photos) => drawPicture(brush, photos), dark: true }],
];

function scatterShots({ random, reach }: Brush, tight: boolean): Point[] {
  const shots: Point[] = [];
  random.times(tight ? 6 : 3, tight ? 12 : 9, () => {
    const count = tight
      ? random.pick([1, 2, 3, 3, 4, 5, 5, 5, 5, 6, 8])
      : random.weighted([
          [22, 1],
          [3, 2],
          [1, 3],
        ]);
    const group = chainOfShots(
      random,
      random.point(reach * 0.8),
      count,
      tight ? 0.38 : 0.55,
      tight ? 0.95 : 1.4,
    );
    if (group.every((shot) => shots.every((other) => distance(shot, other) > (tight ? 1.3 : 0.9))))
      shots.push(...group);
  });
  return shots;
}

/** From bullet diameters to scene pixels, with a wrongly stated bullet size and some tilt left in. */
function viewOf(random: Random, careless: number): { view: Matrix; bulletPx: number } {
  const sizeError = random.chance(careless)
    ? random.scale(0.72, 1.35)
    : Math.exp(random.normal(0.015 + careless / 7));
  const bulletPx = INSPECTOR.bulletPx * sizeError;
  const squash = Math.exp(random.normal(random.chance(careless) ? 0.13 : 0.025));
  const tiltAxis = random.angle();
  const view = chain(
    rotation((random.chance(0.7) ? random.normal(0.05) : random.angle()) - tiltAxis),
    scaling(bulletPx * squash, bulletPx / squash),
    rotation(tiltAxis),
    translation(SCENE_SIDE / 2, SCENE_SIDE / 2),
  );
  return { view, bulletPx };
}

export async function generateScene(random: Random, photos: Image[]): Promise<Scene> {
  const offTarget = random.chance(0.08);
  const tight = !offTarget && random.chance(0.25);
  // The shots in a ragged hole can be told apart only when the bullet's size is about right.
  const { view, bulletPx } = viewOf(random, tight ? 0.06 : 0.3);
  const canvas = createCanvas(SCENE_SIDE * OVERSAMPLING, SCENE_SIDE * OVERSAMPLING);
  const ctx = canvas.getContext('2d');
  const [a, c, e, b, d, f] = chain(view, scaling(OVERSAMPLING));
  ctx.setTransform(a, b, c, d, e, f);
  ctx.lineCap = ctx.lineJoin = 'round';
  const brush = { ctx, random, reach: SCENE_SIDE / 2 / bulletPx };
  const palette = { paper: paperColour(random), ink: inkColour(random) };
  const print = random.weighted(PRINTS);
  const shots = offTarget ? [] : scatterShots(brush, tight);

  flood(brush, css(palette.paper));
  if (offTarget) drawSurroundings(brush, photos);
  else print.draw(brush, palette, photos);
  random.times(1, tight ? 4 : random.pick([8, 16, 24]), () => drawDistractor(brush, palette));
  if (random.chance(0.2)) wearPrint(brush, (opacity) => css(palette.paper, opacity));
  if (random.chance(0.25)) drawFlecks(brush);
  if (random.chance(0.1)) drawPimples(brush);
  if (random.chance(0.1)) markWithPen(brush, shots);
  const style = random.weighted([
    [print.draw === drawScoringRings ? 16 : 0, pelletStyle],
    [15, wadcutterStyle],
    [85, () => holeStyle(random, anyHoleKind(random, print.dark), palette.paper)],
  ])(random, palette.paper);
  drawHoles(brush, shots, style);
  if (random.chance(0.15)) drawTags(brush, shots, style);
  if (random.chance(0.6))
    mottle(brush, random.scale(0.05, 0.3), random.scale(0.04, 0.3), random.pick([1, 1, 6]));
  drawLighting(brush);

  const picture = await photograph(random, canvas, SCENE_SIDE / INSPECTOR.bulletPx);
  return { ...picture, shots: shots.map((shot) => project(view, shot)), bulletPx };
}
