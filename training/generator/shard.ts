// Writes a thousand training scenes, which network/scenes.py reads: tsx shard.ts SEED OUT_FOLDER REAL_PHOTOS
import { loadImage } from '@napi-rs/canvas';
import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { Random } from './random';
import { backdropFrom, cutScene, readBoxedPhotos } from './realScene';
import { generateScene, type Scene } from './scene';

const GENERATED_SCENES = 920;
const REAL_PHOTOS = 20;
const CUTS_PER_PHOTO = 4;
const BACKDROPS = 80;

async function writeShard(seed: number, folder: string, realFolder: string): Promise<void> {
  const file = path.join(folder, String(seed).padStart(5, '0'));
  if (existsSync(`${file}.json`)) return;
  sharp.concurrency(1);
  sharp.cache(false);
  const random = new Random(seed);
  const everyPhoto = await readBoxedPhotos(realFolder);
  const photos = Array.from({ length: REAL_PHOTOS }, () => random.pick(everyPhoto));
  const backdrops = await Promise.all(
    Array.from({ length: BACKDROPS }, () => backdropFrom(random, random.pick(everyPhoto))),
  );
  const scenes: Scene[] = [];
  for (let count = 0; count < GENERATED_SCENES; count++) scenes.push(await generateScene(random, backdrops));
  for (const photo of photos) {
    const image = await loadImage(photo.file);
    for (let count = 0; count < CUTS_PER_PHOTO; count++) scenes.push(await cutScene(random, photo, image));
  }
  await writeFile(
    `${file}.jpegs`,
    scenes.map(({ jpeg }) => jpeg),
  );
  await writeFile(
    `${file}.part`,
    JSON.stringify(scenes.map(({ jpeg, ...labels }) => ({ ...labels, bytes: jpeg.length }))),
  );
  await rename(`${file}.part`, `${file}.json`);
  console.log(`Wrote ${file}.json`);
}

const [seed = '', folder = '', realFolder = ''] = process.argv.slice(2);
void writeShard(Number(seed), folder, realFolder);
