// Makes the networks in src/assets/models from nothing: npm run train -- REAL_PHOTOS
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Command } from 'commander';

const WORK = path.join(__dirname, '.work');
const ENVIRONMENT = path.join(WORK, 'env');
const PACKAGES = ['python=3.11', 'tensorflow-cpu=2.17', 'numpy=1.26', 'ruff', 'mypy'];
const SHIPPED_NETWORKS = path.join(__dirname, '../src/assets/models');
/** In this order, since the inspector learns from what the scout finds. */
const NETWORKS = [
  { name: 'scout', shareOfSteps: 1 / 5 },
  { name: 'inspector', shareOfSteps: 1 },
];

interface Options {
  seed: number;
  shards: number;
  steps: number;
  out: string;
}

async function run(program: string, ...args: (string | number)[]): Promise<void> {
  const env = { ...process.env, TF_CPP_MIN_LOG_LEVEL: '2', TF_ENABLE_ONEDNN_OPTS: '1' };
  const [status] = await once(spawn(program, args.map(String), { stdio: 'inherit', env }), 'exit');
  if (status !== 0) throw new Error(`${path.basename(program)} failed`);
}

const tool = (name: string): string => path.join(ENVIRONMENT, 'bin', name);
const script = (name: string): string => path.join(__dirname, 'network', name);

async function setUpPython(): Promise<void> {
  if (!existsSync(tool('python')))
    await run('micromamba', 'create', '-y', '-q', '-p', ENVIRONMENT, '-c', 'conda-forge', ...PACKAGES).catch(
      (error: Error) => {
        throw new Error(`Training needs micromamba on the PATH to set up TensorFlow: ${error.message}`);
      },
    );
  await run(tool('ruff'), 'check', '--quiet', __dirname);
  await run(tool('mypy'), '--config-file', path.join(__dirname, 'mypy.ini'), script(''));
}

/** Each shard has its own seed, so the result does not depend on the number of cores, and a stopped run resumes. */
async function generateScenes(folder: string, photos: string, { seed, shards }: Options): Promise<void> {
  mkdirSync(folder, { recursive: true });
  const waiting = Array.from({ length: shards }, (_, index) => seed * 1000 + index);
  const work = async (): Promise<void> => {
    for (let next = waiting.shift(); next !== undefined; next = waiting.shift())
      await run(
        process.execPath,
        '--import',
        'tsx',
        path.join(__dirname, 'generator/shard.ts'),
        next,
        folder,
        photos,
      );
  };
  await Promise.all(Array.from({ length: availableParallelism() }, work));
}

async function train(photos: string, options: Options): Promise<void> {
  if (!existsSync(path.join(photos, 'labels.json'))) throw new Error(`There is no labels.json in ${photos}`);
  const { seed, shards, steps, out } = options;
  const folder = path.join(WORK, `run-${seed}-${shards}-${steps}`);
  if (existsSync(folder)) console.log(`Going on with the unfinished run in ${folder}`);
  await setUpPython();
  await generateScenes(folder, photos, options);
  mkdirSync(out, { recursive: true });
  for (const { name, shareOfSteps } of NETWORKS)
    await run(
      tool('python'),
      script('fit.py'),
      name,
      folder,
      '--steps',
      Math.ceil(steps * shareOfSteps),
      '--seed',
      seed,
    );
  for (const { name } of NETWORKS) await run(tool('python'), script('export.py'), name, folder, out);
  // Otherwise the next run would take these scenes for its own, even after the generator has changed.
  rmSync(folder, { recursive: true });
}

new Command('train')
  .description('Generates pictures, trains the hole finder’s two networks and exports them')
  .argument('<photos>', 'the folder of real training photos, with its labels.json')
  .option('--seed <n>', 'decides every picture and the first weights', Number, 1)
  .option('--shards <n>', 'thousands of scenes, 15 MB each', Number, 48)
  .option('--steps <n>', 'batches that the inspector trains on', Number, 45000)
  .option('--out <folder>', 'where the networks go', SHIPPED_NETWORKS)
  .action(train)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
