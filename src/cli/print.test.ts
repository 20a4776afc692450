import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PDFDocument } from 'pdf-lib/cjs';
import { printCommand } from './print';

const dir = mkdtempSync(join(tmpdir(), 'print-'));
afterAll(() => rmSync(dir, { recursive: true }));

printCommand.exitOverride().configureOutput({ writeErr: () => undefined });
jest.spyOn(console, 'log').mockImplementation(() => undefined);
const print = (...args) => printCommand.parseAsync(args, { from: 'user' });

test('writes the chosen sheet', async () => {
  const out = join(dir, 'five.pdf');
  await print('app_5spot', '--paper', 'a4', '--out', out);
  expect((await PDFDocument.load(new Uint8Array(readFileSync(out)))).getTitle()).toBe('5-spot target (A4)');
});

test('names the choices for a format or paper that does not exist', async () => {
  const out = join(dir, 'none.pdf');
  await expect(print('bullseye', '--out', out)).rejects.toThrow(
    'app_1in, app_5spot, app_sightin, app_diamond',
  );
  await expect(print('app_1in', '--paper', 'a3', '--out', out)).rejects.toThrow('letter, a4');
});

test('does not overwrite a file that is not a PDF', async () => {
  const out = join(dir, 'photo.jpg');
  writeFileSync(out, 'photo');
  await expect(print('app_1in', '--out', out)).rejects.toThrow('must name a .pdf file');
  expect(readFileSync(out, 'utf8')).toBe('photo');
});
