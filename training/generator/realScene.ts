import { createCanvas, loadImage, type Image } from '@napi-rs/canvas';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { chain, project, rotation, scaling, translation } from '@/core/geometry/transform';
import { INSPECTOR } from '@/core/vision/holes/network';
import type { Point, Size } from '@/types/geometry.types';
import type { Random } from './random';
import { SCENE_SIDE, type Scene } from './scene';

// The authors' boxes take in the torn rim.
const BULLET_PER_BOX = 0.82;

export interface BoxedPhoto extends Size {
  file: string;
  holes: (Point & { w: number; h: number })[];
}

export async function readBoxedPhotos(folder: string): Promise<BoxedPhoto[]> {
  const { photos }: { photos: BoxedPhoto[] } = JSON.parse(
    await readFile(path.join(folder, 'labels.json'), 'utf8'),
  );
  return photos
    .filter(({ holes }) => holes.length)
    .map((photo) => ({ ...photo, file: path.join(folder, photo.file) }));
}

const median = (values: number[]): number => [...values].sort((a, b) => a - b)[values.length >> 1] ?? NaN;

/** A piece of a real photo, stretched so that its holes are about round and of the inspector's size. */
export async function cutScene(random: Random, { holes }: BoxedPhoto, image: Image): Promise<Scene> {
  const bulletPx = INSPECTOR.bulletPx * Math.exp(random.normal(0.1));
  const boxPx = bulletPx / BULLET_PER_BOX;
  const middle = random.chance(0.65)
    ? random.pick(holes)
    : { x: random.between(0, image.width), y: random.between(0, image.height) };
  const shift = random.point(SCENE_SIDE / 4);
  const view = chain(
    translation(-middle.x, -middle.y),
    scaling(boxPx / median(holes.map(({ w }) => w)), boxPx / median(holes.map(({ h }) => h))),
    rotation(random.angle()),
    translation(SCENE_SIDE / 2 + shift.x, SCENE_SIDE / 2 + shift.y),
  );
  const side = 2 * SCENE_SIDE;
  const canvas = createCanvas(side, side);
  const ctx = canvas.getContext('2d');
  ctx.fillStyle = 'white';
  ctx.fillRect(0, 0, side, side);
  const [a, c, e, b, d, f] = chain(view, scaling(2));
  ctx.setTransform(a, b, c, d, e, f);
  ctx.drawImage(image, 0, 0);
  const jpeg = await sharp(canvas.data(), { raw: { width: side, height: side, channels: 4 } })
    .removeAlpha()
    .resize(SCENE_SIDE, SCENE_SIDE, { kernel: 'cubic' })
    .jpeg({ quality: 95 })
    .toBuffer();
  return { jpeg, sidePx: SCENE_SIDE, shots: holes.map((hole) => project(view, hole)), bulletPx };
}

/** A square of a photo that holds no hole, to stand in for any printed picture or cluttered ground. */
export async function backdropFrom(
  random: Random,
  { file, width, height, holes }: BoxedPhoto,
): Promise<Image> {
  for (;;) {
    const side = Math.round(random.scale(120, 600));
    const [left, top] = [random.whole(0, width - side), random.whole(0, height - side)];
    const clear = ({ x, y, w, h }: BoxedPhoto['holes'][number]): boolean =>
      x + w < left || x - w > left + side || y + h < top || y - h > top + side;
    if (holes.every(clear))
      return loadImage(
        await sharp(file).extract({ left, top, width: side, height: side }).jpeg({ quality: 95 }).toBuffer(),
      );
  }
}
