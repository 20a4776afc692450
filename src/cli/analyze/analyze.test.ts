import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnSync } from 'node:child_process';
import sharp from 'sharp';
import { SAMPLE_TARGET } from '@/constants/sampleTarget';
import truth from '../../../fixtures/sheets/truth.json';

const SAMPLE = 'src/assets/sample-target.jpg';
const folder = mkdtempSync(join(tmpdir(), 'analyze-'));
afterAll(() => rmSync(folder, { recursive: true }));

function cli(...args) {
  return spawnSync(process.execPath, [require.resolve('tsx/cli'), 'src/cli/main.ts', 'analyze', ...args], {
    encoding: 'utf8',
  });
}

function file(name, contents) {
  writeFileSync(join(folder, name), contents);
  return join(folder, name);
}

function batch(jobs, ...args) {
  const lines = jobs.map((job) =>
    typeof job === 'string' ? job : JSON.stringify({ bulletDiameterIn: 0.308, distanceYd: 100, ...job }),
  );
  const { stdout, stderr, status } = cli(
    '--batch',
    file('jobs.jsonl', `\uFEFF${lines.join('\r\n')}\r\n`),
    '--json',
    ...args,
  );
  return {
    results: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    stderr,
    status,
  };
}

const manual = { pxPerInch: SAMPLE_TARGET.pxPerInch, aim: [SAMPLE_TARGET.aim.x, SAMPLE_TARGET.aim.y] };

function expectNear(found, wanted, tolerance) {
  expect(found).toHaveLength(wanted.length);
  for (const [x, y] of wanted)
    expect(Math.min(...found.map(([u, v]) => Math.hypot(u - x, v - y)))).toBeLessThan(tolerance);
}

test('given holes are measured without a photo', () => {
  const at = { pxPerInch: 100, aim: [0, 0] };
  const { results, status, stderr } = batch([
    {
      ...at,
      holes: [
        [0, 0],
        [100, 0],
      ],
    },
    { ...at, holes: [[-50, -25]] },
  ]);
  expect([status, stderr]).toEqual([0, '']);
  expect(results[0].groups[0].metrics).toEqual({
    esIn: 1,
    groupIn: 1.308,
    meanRadiusIn: 0.5,
    windageIn: 0.5,
    elevationIn: 0,
    esMoa: expect.closeTo(0.955, 3),
    groupMoa: expect.closeTo(1.249, 3),
  });
  expect(results[1].groups[0]).toMatchObject({
    shots: [{ inches: [-0.5, 0.25] }],
    metrics: { esIn: null, groupMoa: null },
  });
});

test('every EXIF orientation, PNG and WebP give the same holes', async () => {
  const stored = {
    2: (image) => image.flop(),
    3: (image) => image.rotate(180),
    4: (image) => image.flip(),
    5: (image) => image.flip().rotate(90),
    6: (image) => image.rotate(270),
    7: (image) => image.flop().rotate(90),
    8: (image) => image.rotate(90),
  };
  const photos = [
    file('a.png', await sharp(SAMPLE).png().toBuffer()),
    file('a.webp', await sharp(SAMPLE).webp().toBuffer()),
  ];
  for (const [orientation, turn] of Object.entries(stored)) {
    const jpeg = await turn(sharp(SAMPLE))
      .withMetadata({ orientation: Number(orientation) })
      .jpeg({ quality: 92 })
      .toBuffer();
    photos.push(file(`${orientation}.jpg`, jpeg));
  }
  const { results } = batch(photos.map((photo) => ({ ...manual, photo })));
  expect(results).toHaveLength(9);
  for (const { groups } of results) {
    expectNear(
      groups[0].shots.map(({ photoPx }) => photoPx),
      SAMPLE_TARGET.holes.map(({ x, y }) => [x, y]),
      8,
    );
  }
});

test('printed sheets calibrate themselves, with a group for each bull and no hole of the backer', async () => {
  const names = ['five-spot.jpg', 'one-inch-94.jpg', 'sight-in-upside-down.jpg'];
  const { results } = batch(
    names.map((name) => ({ photo: `fixtures/sheets/${name}` })),
    '--overlay',
    folder,
  );
  names.forEach((name, index) => {
    const { format, printScale, bulls } = truth[name];
    expect(results[index]).toMatchObject({
      calibrated: 'auto',
      format,
      printScale: expect.closeTo(printScale, 2),
    });
    bulls.forEach((holes, bull) =>
      expectNear(
        results[index].groups[bull].shots.map(({ inches }) => inches),
        holes.map(({ inches }) => inches),
        0.06,
      ),
    );
  });
  expect((await sharp(join(folder, 'five-spot.overlay.jpg')).metadata()).format).toBe('jpeg');
});

test('each bad job names its cause, and the batch goes on', () => {
  const { results, status } = batch([
    { ...manual, photo: file('empty.jpg', '') },
    { ...manual, photo: file('cut.jpg', readFileSync(SAMPLE).subarray(0, 40_000)) },
    { ...manual, photo: file('notes.jpg', 'five shots at 100 yd') },
    { ...manual, photo: join(folder, 'absent.jpg') },
    { photo: SAMPLE },
    { ...manual, photo: SAMPLE, pxPerInch: 10 },
    { ...manual, photo: SAMPLE, distanceYd: 0 },
    '{"photo": ',
    { ...manual, photo: SAMPLE },
  ]);
  expect(status).toBe(1);
  expect(results.map(({ error }) => error)).toEqual([
    'The file is empty',
    'The file is cut off or damaged',
    'The file is not a JPEG, PNG or WebP picture',
    'There is no such file',
    'Calibration marks not found',
    expect.stringContaining('from 6 px'),
    'distanceYd must be 1–2000 yd',
    expect.stringContaining('line 8'),
    undefined,
  ]);
});

test('people get a table, and must give the distance its unit', () => {
  const photo = ['fixtures/sheets/one-inch.jpg', '--bullet', ',308', '--distance'];
  expect(cli(...photo, '100 m').stdout).toMatch(/one-inch\.jpg +1 +5 +1\.\d\d in .* R .* U\n.* MOA/);
  expect(cli(...photo, '100')).toMatchObject({ status: 1, stderr: expect.stringContaining('100yd or 100m') });
});
