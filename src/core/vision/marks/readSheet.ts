import { chain, invert, project, scaling } from '@/core/geometry/transform';
import { INCHES_TO_SHEET_PX } from '@/core/sheets/layout';
import { measurePaper } from '@/core/sheets/measurePaper';
import { withoutTornCorners } from '@/core/sheets/tornCorners';
import type { Matrix } from '@/types/geometry.types';
import { sheetFormatSchema, type SheetReading } from '@/types/sheet.types';
import type { Photo } from '@/types/vision.types';
import { fitEdges } from './fitEdges';
import type { SquareFit } from './fitSquares';
import { findPaperEdges, PAPER_REACH } from './paperEdges';
import { photoFault } from './photoFault';
import { closeUpOf, samplerOf, type Picture } from './picture';
import { readCode, type CodeReading } from './readCode';
import { traceAims } from './traceAims';
import type { Edge } from './traceEdges';
import { upByRuler } from './upByRuler';

/** Enough for the code's bars to be six pixels high. */
const SHEET_VIEW_PX_PER_INCH = 48;
const WHOLE_SHEET = {
  x: -PAPER_REACH.x,
  y: -PAPER_REACH.y,
  width: 2 * PAPER_REACH.x,
  height: 2 * PAPER_REACH.y,
};
/** On bowed paper no one transform fits everywhere, so favour the aims, where the shots are. */
const AIM_WEIGHT = 6;

/** The aims of whichever format shows most of its own. */
function anyAims(picture: Picture, sheetToPhoto: Matrix): Edge[] {
  return sheetFormatSchema.options
    .map((format) => traceAims(picture, sheetToPhoto, format))
    .reduce((most, edges) => (edges.length > most.length ? edges : most));
}

/**
 * Squares alone prove nothing, since other makers print them too. Nor does one strip, which would still read
 * between two real squares if a hole had been taken for the third.
 */
function isOurs({ standing }: SquareFit, code: CodeReading, aimSeen: boolean): boolean {
  if (code.kind !== 'read') return code.kind === 'unreadable' && aimSeen && standing === 'certain';
  return standing === 'doubtful' ? aimSeen && code.bothStrips : aimSeen || code.bothStrips;
}

/** Reads everything else from a sheet whose squares are fitted. Null when it is not ours after all. */
export async function readSheet(photo: Photo, squares: SquareFit): Promise<SheetReading | null> {
  const { sheetToPhoto } = squares;
  const picture = await closeUpOf(photo, sheetToPhoto, WHOLE_SHEET, SHEET_VIEW_PX_PER_INCH);
  const sample = samplerOf(picture, sheetToPhoto);
  const code = readCode(sample);
  const word = code.kind === 'read' ? code.word : null;

  // Squares and aims look the same every way up, so the flip can wait until they are fitted.
  const aims = word ? traceAims(picture, sheetToPhoto, word.format) : anyAims(picture, sheetToPhoto);
  if (!isOurs(squares, code, aims.length > 0)) return null;
  const cause = photoFault(squares);
  if (cause) return { status: 'poor-photo', cause };

  const flip = code.kind === 'read' ? code.flip : upByRuler(photo, sample, sheetToPhoto);
  if (!flip) return null;

  const inks = [
    { edges: squares.edges, weight: 1 },
    { edges: aims, weight: AIM_WEIGHT },
  ];
  const fitted = (aims.length > 0 && fitEdges(sheetToPhoto, inks)?.sheetToPhoto) || sheetToPhoto;
  const upright = scaling(flip.x, flip.y);
  const photoToSheet = chain(invert(fitted), upright, INCHES_TO_SHEET_PX);

  const marksToPhoto = chain(upright, sheetToPhoto);
  const { outline, printScale } = measurePaper(
    findPaperEdges(photo, picture, marksToPhoto),
    word?.paper ?? null,
  );
  const missing = squares.missing.map((centre) => project(upright, centre));
  const region = withoutTornCorners(outline, missing).map((corner) =>
    project(chain(marksToPhoto, photoToSheet), corner),
  );
  return { status: 'found', format: word?.format ?? null, photoToSheet, region, printScale };
}
