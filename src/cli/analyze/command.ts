import { Command, Option } from 'commander';
import { BULLET_DIAMETER_IN, SHOTS_FIRED } from '@/constants/limits';
import { sheetFormatSchema } from '@/types/sheet.types';
import { readJsonLines } from '../jsonLines';
import type { JsonLine } from '../jsonLines';
import { distanceOption, numberOption, pixelOption } from './options';
import type { Output } from './runJobs';

interface Options extends Output {
  batch?: string;
  bullet?: number;
  distance?: number;
  shots?: number;
  pxPerInch?: number;
  aim?: number[];
  format?: string;
  printScale?: number;
}

const PER_PHOTO = ['bullet', 'distance', 'shots', 'pxPerInch', 'aim', 'format', 'printScale'];

async function jobsFrom(photos: string[], options: Options): Promise<JsonLine[]> {
  const { batch, bullet, distance, shots, pxPerInch, aim, format, printScale } = options;
  if (batch && photos.length) throw new Error('Give photos or --batch, not both');
  if (batch) {
    const lines = await readJsonLines(batch);
    if (lines.length === 0) throw new Error(`${batch} holds no jobs`);
    return lines;
  }
  if (photos.length === 0) throw new Error('Give at least one photo, or --batch');
  if (!bullet || !distance)
    throw new Error('Give --bullet and --distance, as in --bullet 0.308 --distance 100yd');
  if (!pxPerInch !== !aim) throw new Error('Give --px-per-inch and --aim together, or neither');
  const job = {
    bulletDiameterIn: bullet,
    distanceYd: distance,
    shotsFired: shots,
    pxPerInch,
    aim,
    format,
    printScale,
  };
  return photos.map((photo) => ({ where: photo, value: { ...job, photo } }));
}

export const analyzeCommand = new Command('analyze')
  .description('find the holes in photos and measure their groups')
  .argument('[photo...]', 'JPEG, PNG or WebP files')
  .option('--bullet <inches>', 'bullet diameter', numberOption({ ...BULLET_DIAMETER_IN, unit: 'in' }))
  .option('--distance <length>', 'as in 100yd or 100m', distanceOption)
  .option('--shots <count>', 'shots fired at the whole sheet', numberOption({ ...SHOTS_FIRED, whole: true }))
  .option(
    '--px-per-inch <number>',
    "the scale, for a target without the app's marks",
    numberOption({ min: 1, max: 10_000 }),
  )
  .option('--aim <x,y>', 'the point of aim, in pixels of the upright photo', pixelOption)
  .addOption(
    new Option('--format <format>', 'for a sheet whose code cannot be read').choices(
      sheetFormatSchema.options,
    ),
  )
  .option(
    '--print-scale <share>',
    "as in 0.94, for when the paper's edges do not show",
    numberOption({ min: 0.5, max: 1.5 }),
  )
  .addOption(new Option('--batch <jobs.jsonl>', 'a file with one job on each line').conflicts(PER_PHOTO))
  .option('--overlay <dir>', 'write copies of the photos with the holes marked')
  .option('--json', 'print one line of JSON for each job')
  .action(async (photos: string[], options: Options) => {
    const jobs = await jobsFrom(photos, options);
    const { runJobs } = await import('./runJobs');
    if (!(await runJobs(jobs, options))) process.exitCode = 1;
  });
