import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { cornersOf } from '@/core/geometry/points';
import type { Point, Size } from '@/types/geometry.types';
import type { SheetDrawing } from '@/types/sheet.types';
import { box, flood, glow, line, mottle, type Brush } from './brush';
import { expose } from './camera';
import { BLACK, css, WHITE } from './colour';
import { drawHoles } from './holes';
import type { HoleStyle } from './holeStyle';
import { Random } from './random';
import { drawSheet } from './sheet';

/** A whole sheet, square-on in the middle of the photo. */
export interface TargetShoot {
  sheet: SheetDrawing;
  size: Size;
  pxPerInch: number;
  bulletIn: number;
  /** Inches from the middle of the sheet, with y down. */
  shots: Point[];
  style: HoleStyle;
  seed: number;
}

/** A jacketed rifle bullet through copy paper on cardboard. */
export const RIFLE_HOLES: HoleStyle = {
  opening: 0.7,
  lobes: 0.07,
  jag: 0.09,
  backer: [42, 32, 25],
  patches: null,
  backerHole: 0,
  shadow: { angle: 1, length: 0.15, strength: 0.6 },
  wipe: { colour: [62, 62, 66], strength: 0.8, patchiness: 0.45 },
  core: WHITE,
  rim: 0.4,
  cracks: { count: 8, reach: 0.6, width: 0.025, strength: 0.6, darkness: 0.35 },
  petals: 0.08,
  bruise: 0,
  halo: null,
};

function drawStapledSheet(brush: Brush, { sheet, bulletIn }: TargetShoot): void {
  const [width, height] = [sheet.width / bulletIn, sheet.height / bulletIn];
  flood(brush, css([176, 138, 96]));
  mottle(brush, 0.35, 0.25, 40);
  for (const blur of [0.04, 0.09, 0.16])
    box(brush, blur - width / 2, blur - height / 2, width, height, css(BLACK, 0.14));
  drawSheet(brush, sheet, bulletIn);
  const inset = 0.28 / bulletIn;
  for (const { x, y } of cornersOf({
    x: inset - width / 2,
    y: inset - height / 2,
    width: width - 2 * inset,
    height: height - 2 * inset,
  })) {
    const [across, down] = [0.15 / bulletIn, (-Math.sign(x * y) * 0.15) / bulletIn];
    const staple = [
      { x: x - across, y: y - down },
      { x: x + across, y: y + down },
    ];
    line(brush, staple, 0.045 / bulletIn, css(BLACK, 0.45));
    line(brush, staple, 0.022 / bulletIn, css([190, 192, 198]));
  }
}

/** Draws a shot target on its backer, and returns it as a JPEG file. */
export async function photographTarget(shoot: TargetShoot): Promise<Buffer> {
  const { size, pxPerInch, bulletIn, shots, style, seed } = shoot;
  const canvas = createCanvas(size.width, size.height);
  const ctx = canvas.getContext('2d');
  const bulletPx = pxPerInch * bulletIn;
  ctx.setTransform(bulletPx, 0, 0, bulletPx, size.width / 2, size.height / 2);
  const reach = Math.max(size.width, size.height) / 2 / bulletPx;
  const brush = { ctx, random: new Random(seed), reach };
  drawStapledSheet(brush, shoot);
  drawHoles(
    brush,
    shots.map(({ x, y }) => ({ x: x / bulletIn, y: y / bulletIn })),
    style,
  );
  glow(brush, { x: -reach / 4, y: -reach / 3 }, 2 * reach, css([30, 25, 20], 0.04), css([30, 25, 30], 0.26));
  const rgb = await sharp(canvas.data(), { raw: { ...size, channels: 4 } })
    .removeAlpha()
    .blur(0.6)
    .raw()
    .toBuffer();
  expose(brush.random, rgb, { gain: 1, gamma: 1, warmth: 0.008, green: 0, noise: 7 });
  return sharp(rgb, { raw: { ...size, channels: 3 } })
    .jpeg({ quality: 88 })
    .toBuffer();
}
