import { readFileSync } from 'node:fs';
import { chain, project } from '@/core/geometry/transform';
import { aimsOf, SHEET_PX_PER_INCH } from '@/core/sheets/layout';
import { openPhoto } from '@/services/photo/openPhoto.node';
import truth from '../../../../../fixtures/sheets/truth.json';
import { findSheet } from '../findSheet';

export const fixture = (name) => readFileSync(`fixtures/sheets/${name}`);

export const read = async (bytes) => findSheet(await openPhoto(bytes));

/** In inches, for the worst hole of a fixture. `moves` take its pixels to those of the photo that was read. */
export function worstError(name, reading, ...moves) {
  const { format, bulls } = truth[name];
  const pxPerInch = SHEET_PX_PER_INCH / (reading.printScale ?? 1);
  const errors = aimsOf(format).flatMap((aim, bull) =>
    bulls[bull].map(({ inches: [right, up], photoPx: [x, y] }) => {
      const hole = project(chain(...moves, reading.photoToSheet), { x, y });
      return Math.hypot((hole.x - aim.x) / pxPerInch - right, (aim.y - hole.y) / pxPerInch - up);
    }),
  );
  return Math.max(...errors);
}
