import { distance } from '@/core/geometry/points';
import { project } from '@/core/geometry/transform';
import type { SheetReading } from '@/types/sheet.types';
import type { Photo } from '@/types/vision.types';
import { findDarkSpots } from './darkSpots';
import { fitSquares, type SquareFit } from './fitSquares';
import { overviewOf } from './picture';
import { placementsOf, type Placement } from './placements';
import { readSheet } from './readSheet';

interface Search {
  /** The overview's long side, in pixels. */
  longSide: number;
  /** The range of a square's side in that overview. */
  smallest: number;
  largest: number;
}

/** The second look costs more, and is only for a sheet that is small in the photo. */
const SEARCHES: Search[] = [
  { longSide: 500, smallest: 6, largest: 45 },
  { longSide: 1000, smallest: 5, largest: 12 },
];
/** Bounds the time spent on a cluttered photo that holds no sheet. */
const MOST_FAILED_FITS = 6;

/** Every sheet whose squares fit, the most central first. */
async function fittedSheets(photo: Photo, { longSide, smallest, largest }: Search): Promise<SquareFit[]> {
  const overview = await overviewOf(photo, longSide);
  const fits: SquareFit[] = [];
  const fitted: Placement[] = [];
  let failures = 0;
  for (const placement of placementsOf(overview, findDarkSpots(overview.raster, smallest, largest))) {
    // Squares of two sheets side by side can pass for a third, so one that borrows two may still be real.
    const repeats = fitted.some(
      ({ spots }) => placement.spots.filter((spot) => spots.includes(spot)).length > 2,
    );
    if (repeats) continue;
    const fit = await fitSquares(photo, placement);
    if (fit) {
      fits.push(fit);
      fitted.push(placement);
    } else if (++failures === MOST_FAILED_FITS) break;
  }
  const middle = { x: photo.width / 2, y: photo.height / 2 };
  const offCentre = (fit: SquareFit): number => distance(project(fit.sheetToPhoto, { x: 0, y: 0 }), middle);
  return fits.sort((a, b) => offCentre(a) - offCentre(b));
}

/** Finds one of the app's printed sheets in a photo, and how to flatten it. */
export async function findSheet(photo: Photo): Promise<SheetReading> {
  for (const search of SEARCHES) {
    for (const fit of await fittedSheets(photo, search)) {
      const reading = await readSheet(photo, fit);
      if (reading.status !== 'not-found') return reading;
    }
  }
  return { status: 'not-found' };
}
