import { readFile } from 'node:fs/promises';
import { describeError } from '@/utils/errors';

/** `where` is "FILE, line N". A line that is not JSON has an `error`, so that the caller can go on. */
export type JsonLine = { where: string } & ({ value: unknown } | { error: string });

function parsed(text: string, where: string): JsonLine {
  try {
    return { where, value: JSON.parse(text) };
  } catch {
    return { where, error: `${where}: not JSON. Each line must hold one whole object` };
  }
}

/** Every line that is not blank. */
export async function readJsonLines(path: string): Promise<JsonLine[]> {
  const text = await readFile(path)
    .then((bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes))
    .catch((error: unknown) => {
      throw new Error(`Could not read ${path}: ${describeError(error)}`);
    });
  return text
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() ? [parsed(line.trim(), `${path}, line ${index + 1}`)] : []));
}
