import { withoutEarlierHoles } from '@/core/sheets/withoutEarlierHoles';
import { findHoles } from '@/core/vision/holes/findHoles';
import type { HoleNetwork } from '@/core/vision/holes/network';
import type { Worksheet } from '@/types/target.types';
import type { FoundHole, Photo } from '@/types/vision.types';
import { hasSeveralBulls, tallyOf } from './bulls';
import { bulletPxOf } from './newWorksheet';
import { withFoundHoles } from './shots';

export async function searchSheet(
  photo: Photo,
  network: HoleNetwork,
  sheet: Worksheet,
  onProgress?: (done: number) => void,
): Promise<FoundHole[]> {
  const { photoToSheet, region, earlierHoles } = sheet;
  const bulletPx = bulletPxOf(sheet);
  const search = async (expected?: number): Promise<FoundHole[]> => {
    const shotsFired = expected && expected + earlierHoles.length;
    const holes = await findHoles(photo, network, { photoToSheet, bulletPx, region, shotsFired, onProgress });
    return withoutEarlierHoles(holes, earlierHoles, bulletPx);
  };
  if (!sheet.progress.setupConfirmed) return search();
  if (!hasSeveralBulls(sheet)) return search(sheet.shotsFired - sheet.shotsOffPaper);
  // Only the holes can tell which bulls were shot at, and so how many shots to expect.
  const holes = await search();
  const { fired, offPaper, missing } = tallyOf(withFoundHoles(sheet, holes));
  return missing > 0 && holes.length > 0 ? search(fired - offPaper) : holes;
}
