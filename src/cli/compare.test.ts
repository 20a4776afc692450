import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { shapedGroup } from '@/core/stats/testing/shapedGroup';
import { readResults } from './compareInput';
import { comparisonJson, comparisonText, warningsAbout } from './compareOutput';

const dir = mkdtempSync(join(tmpdir(), 'compare-'));
afterAll(() => rmSync(dir, { recursive: true }));

function read(name, text) {
  writeFileSync(join(dir, name), text);
  return readResults(join(dir, name));
}

const results = (size, distanceYd = 100) =>
  `${JSON.stringify({ distanceYd, groups: [{ shots: shapedGroup(size).map((inches) => ({ inches })) }] })}\n`.repeat(
    10,
  );

test('the tighter file wins, in angles, whichever comes first', async () => {
  const [near, far] = [await read('near', results(1)), await read('far', results(1, 200))];
  expect(comparisonJson([near, far])).toMatchObject({
    sides: [{ shots: 50 }, { shots: 50 }],
    ratio: expect.closeTo(2),
    winner: 1,
  });
  expect(comparisonJson([far, near]).winner).toBe(0);
  expect(comparisonJson([near, near])).toMatchObject({ ratio: 1, p: expect.closeTo(1), winner: null });
  expect(comparisonText([near, far])).toMatch(/far is 50% tighter \(38–60%\)$/);
  expect(warningsAbout([near, far])).toEqual([expect.stringContaining('different distances')]);
});

test('a byte order mark, CRLF, blank lines and failed jobs change nothing', async () => {
  const clean = await read('clean', results(1));
  const saved = await read(
    'saved',
    `\uFEFF${results(1)}\n{"photo":"b.jpg","error":"No"}`.replaceAll('\n', '\r\n'),
  );
  expect(saved.sums).toEqual(clean.sums);
  expect(warningsAbout([clean, saved])).toEqual([expect.stringContaining('1 failed job left out')]);
});

test.each([
  ['', 'holds no group of two or more'],
  [`${results(1)}{"distanceYd"`, 'line 11: not JSON'],
  ['{"distanceYd":0,"groups":[]}', 'line 1 is not a result of analyze --json (distanceYd'],
  [Buffer.from(`\uFEFF${results(1)}`, 'utf16le'), 'not valid for encoding utf-8'],
])('a bad file is refused with its cause %#', async (text, message) => {
  await expect(read('bad', text)).rejects.toThrow(message);
});
