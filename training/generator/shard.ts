// Writes one file of training scenes: tsx shard.ts SEED OUT_FOLDER REAL_PHOTOS
import { loadImage } from '@napi-rs/canvas';
import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { CELL_PX, PEAK_WIDTH_PX } from '@/core/vision/holes/network';
import { Random } from './random';
import { backdropFrom, cutScene, readBoxedPhotos } from './realScene';
import { generateScene, SCENE_SIDE, type Scene } from './scene';

const GENERATED_SCENES = 920;
const REAL_PHOTOS = 20;
const CUTS_PER_PHOTO = 4;
const CELLS = SCENE_SIDE / CELL_PX;

/** What the network should answer for each cell: a peak at each centre, and the area that bullets passed through. */
function answersFor({ shots, bulletPx }: Scene): Uint8Array {
  const answers = new Uint8Array(CELLS * CELLS * 2);
  const raise = (at: number, value: number): void => {
    answers[at] = Math.max(answers[at] ?? 0, Math.round(255 * Math.min(1, value)));
  };
  const span = (centre: number): [number, number] => [
    Math.max(0, Math.floor((centre - bulletPx) / CELL_PX)),
    Math.min(CELLS, Math.ceil((centre + bulletPx) / CELL_PX)),
  ];
  for (const shot of shots) {
    const [[left, right], [top, bottom]] = [span(shot.x), span(shot.y)];
    for (let row = top; row < bottom; row++)
      for (let column = left; column < right; column++) {
        const away = Math.hypot((column + 0.5) * CELL_PX - shot.x, (row + 0.5) * CELL_PX - shot.y);
        const at = 2 * (row * CELLS + column);
        raise(at, Math.exp(-0.5 * (away / PEAK_WIDTH_PX) ** 2));
        raise(at + 1, 0.5 + (bulletPx / 2 - away) / CELL_PX);
      }
  }
  return answers;
}

async function writeShard(seed: number, folder: string, realFolder: string): Promise<void> {
  const file = path.join(folder, String(seed).padStart(5, '0'));
  if (existsSync(`${file}.scenes`)) return;
  sharp.concurrency(1);
  sharp.cache(false);
  const random = new Random(seed);
  const everyPhoto = await readBoxedPhotos(realFolder);
  const photos = Array.from({ length: REAL_PHOTOS }, () => random.pick(everyPhoto));
  const backdrops = await Promise.all([...photos, ...photos].map((photo) => backdropFrom(random, photo)));
  const scenes: Scene[] = [];
  for (let count = 0; count < GENERATED_SCENES; count++) scenes.push(await generateScene(random, backdrops));
  for (const photo of photos) {
    const image = await loadImage(photo.file);
    for (let count = 0; count < CUTS_PER_PHOTO; count++) scenes.push(await cutScene(random, photo, image));
  }
  await writeFile(
    `${file}.part`,
    scenes.flatMap((scene) => [scene.rgb, answersFor(scene)]),
  );
  await rename(`${file}.part`, `${file}.scenes`);
  console.log(`Wrote ${file}.scenes`);
}

const [seed = '', folder = '', realFolder = ''] = process.argv.slice(2);
void writeShard(Number(seed), folder, realFolder);
