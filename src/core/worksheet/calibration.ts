import { isInside } from '@/core/geometry/points';
import { chain, IDENTITY, invert, project, rotation, translation } from '@/core/geometry/transform';
import { aimsOf, SHEET_CENTRE, SHEET_PX_PER_INCH } from '@/core/sheets/layout';
import type { Point } from '@/types/geometry.types';
import type { SheetFormat, SheetReading } from '@/types/sheet.types';
import type { Worksheet } from '@/types/target.types';
import { needingSearch, withProgress } from './newWorksheet';
import { givenBulls, withShots } from './shots';

export type Calibration = Pick<
  Worksheet,
  'calibrated' | 'format' | 'photoToSheet' | 'pxPerInch' | 'region' | 'aims' | 'printScale'
>;

/** Holes stay where they are on the photo, but for found ones that are now off the sheet. */
export function withCalibration(sheet: Worksheet, calibration: Calibration): Worksheet {
  const oldToNew = chain(invert(sheet.photoToSheet), calibration.photoToSheet);
  const moved = <Moved extends Point>(point: Moved): Moved => ({ ...point, ...project(oldToNew, point) });
  const { aims, region } = calibration;
  const shots = sheet.shots
    .map(moved)
    .filter((shot) => shot.source === 'user' || !region || isInside(shot, region));
  const calibrated = {
    ...sheet,
    ...calibration,
    poaX: aims[0]?.x ?? 0,
    poaY: aims[0]?.y ?? 0,
    earlierHoles: sheet.earlierHoles.map(moved),
  };
  // The user may have chosen bulls, which hold for as long as the bulls do.
  return needingSearch(
    withShots(calibrated, aims.length === sheet.aims.length ? shots : givenBulls(shots, aims)),
  );
}

type Print = Pick<Calibration, 'photoToSheet' | 'region' | 'printScale'>;

export function printCalibration(
  { photoToSheet, region, printScale }: Print,
  format: SheetFormat | null,
): Calibration {
  const print = { photoToSheet, region, printScale };
  if (!format) return { ...print, calibrated: null, format: 'custom', pxPerInch: null, aims: [] };
  const pxPerInch = SHEET_PX_PER_INCH / (printScale?.value ?? 1);
  return { ...print, calibrated: 'auto', format, pxPerInch, aims: aimsOf(format) };
}

const formatOf = ({ format }: Worksheet): SheetFormat | null => (format === 'custom' ? null : format);

export function withSheetReading(sheet: Worksheet, reading: SheetReading, lastPrintScale: number): Worksheet {
  if (reading.status === 'not-found') return withProgress(sheet, { marks: 'not-found' });
  if (reading.status === 'poor-photo') return withProgress(sheet, { marks: reading.cause });
  const printScale: Print['printScale'] =
    reading.printScale === null
      ? { value: lastPrintScale, source: 'remembered' }
      : { value: reading.printScale, source: 'edges' };
  const calibrated = withCalibration(sheet, printCalibration({ ...reading, printScale }, reading.format));
  return withProgress(calibrated, { marks: reading.format ? 'found' : 'unreadable' });
}

/** For a sheet whose code could not be read. */
export const withFormat = (sheet: Worksheet, format: SheetFormat): Worksheet =>
  withCalibration(sheet, printCalibration(sheet, format));

export const withConfirmedPrintScale = (sheet: Worksheet, value: number): Worksheet =>
  withCalibration(
    sheet,
    printCalibration({ ...sheet, printScale: { value, source: 'confirmed' } }, formatOf(sheet)),
  );

export function turnedUpsideDown(sheet: Worksheet): Worksheet {
  const { x, y } = SHEET_CENTRE;
  const halfTurn = chain(translation(-x, -y), rotation(Math.PI), translation(x, y));
  const photoToSheet = chain(sheet.photoToSheet, halfTurn);
  const region = sheet.region?.map((corner) => project(halfTurn, corner)) ?? null;
  const turned = withCalibration(
    sheet,
    printCalibration({ ...sheet, photoToSheet, region }, formatOf(sheet)),
  );
  return withShots(turned, givenBulls(turned.shots, turned.aims));
}

/** One scale and one aim, on the photo as it is. */
export const plainCalibration = (pxPerInch: number, aim: Point): Calibration & { pxPerInch: number } => ({
  calibrated: 'manual',
  format: 'custom',
  photoToSheet: IDENTITY,
  pxPerInch,
  region: null,
  aims: [aim],
  printScale: null,
});
