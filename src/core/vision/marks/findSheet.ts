import { distance } from '@/core/geometry/points';
import { project } from '@/core/geometry/transform';
import type { SheetReading } from '@/types/sheet.types';
import type { Photo } from '@/types/vision.types';
import { findDarkSpots } from './darkSpots';
import { fitSquares } from './fitSquares';
import { overviewOf } from './picture';
import { placementsOf, type Placement } from './placements';
import { readSheet } from './readSheet';

interface Search {
  /** The overview's long side, in pixels. */
  longSide: number;
  /** The range of a square's side in that overview. */
  smallest: number;
  largest: number;
  /** How many placements with no sign of a code are tried. Most photos of other targets have only those. */
  uncodedTries: number;
}

/** The second look costs more, and is only for a sheet that is small in the photo. */
const SEARCHES: Search[] = [
  { longSide: 500, smallest: 6, largest: 45, uncodedTries: 4 },
  { longSide: 1000, smallest: 5.2, largest: 9, uncodedTries: 0 },
];
/** Bounds the time spent on a cluttered photo that holds no sheet. */
const MOST_FAILED_FITS = 6;
/** Once a sheet is read, placements with less than this share of its merit are not worth a look. */
const RIVAL_MERIT = 0.5;

interface Sighting {
  placement: Placement;
  reading: SheetReading;
  /** From the middle of the photo, in pixels. */
  offCentre: number;
}

async function sheetsIn(
  photo: Photo,
  { longSide, smallest, largest, uncodedTries }: Search,
): Promise<Sighting[]> {
  const overview = await overviewOf(photo, longSide);
  const middle = { x: photo.width / 2, y: photo.height / 2 };
  const sheets: Sighting[] = [];
  let failures = 0;
  let uncoded = 0;
  for (const placement of placementsOf(overview, findDarkSpots(overview.raster, smallest, largest))) {
    if (failures === MOST_FAILED_FITS || placement.merit < RIVAL_MERIT * (sheets[0]?.placement.merit ?? 0))
      break;
    const taken = sheets.flatMap((sheet) => sheet.placement.spots);
    if (placement.spots.some((spot) => taken.includes(spot))) continue;
    if (!placement.coded && ++uncoded > uncodedTries) continue;

    const squares = await fitSquares(photo, placement);
    const plausible = squares && (placement.coded || squares.standing === 'certain');
    const reading = plausible && (await readSheet(photo, squares));
    if (!squares || !reading) failures++;
    else
      sheets.push({
        placement,
        reading,
        offCentre: distance(project(squares.sheetToPhoto, { x: 0, y: 0 }), middle),
      });
  }
  return sheets;
}

/** Finds one of the app's printed sheets in a photo, and how to flatten it. Of several, the most central. */
export async function findSheet(photo: Photo): Promise<SheetReading> {
  for (const search of SEARCHES) {
    const [central] = (await sheetsIn(photo, search)).sort((a, b) => a.offCentre - b.offCentre);
    if (central) return central.reading;
  }
  return { status: 'not-found' };
}
