import { withoutEarlierHoles } from '@/core/sheets/withoutEarlierHoles';
import { surveyHoles, type Survey } from '@/core/vision/holes/findHoles';
import type { HoleNetworks } from '@/core/vision/holes/network';
import type { Worksheet } from '@/types/target.types';
import type { FoundHole, Photo } from '@/types/vision.types';
import { hasSeveralBulls, tallyOf } from './bulls';
import { bulletPxOf } from './newWorksheet';
import { withFoundHoles } from './shots';

export function surveySheet(
  photo: Photo,
  networks: HoleNetworks,
  sheet: Worksheet,
  onProgress?: (done: number) => void,
): Promise<Survey> {
  const { photoToSheet, region } = sheet;
  return surveyHoles(photo, networks, { photoToSheet, bulletPx: bulletPxOf(sheet), region, onProgress });
}

/** Puts a survey's holes on the sheet, with the help of its shot counts where the user has confirmed them. */
export function withSurvey(sheet: Worksheet, survey: Survey): Worksheet {
  const { earlierHoles } = sheet;
  const holesFor = (expected?: number): FoundHole[] =>
    withoutEarlierHoles(survey(expected && expected + earlierHoles.length), earlierHoles, bulletPxOf(sheet));
  if (!sheet.progress.setupConfirmed) return withFoundHoles(sheet, holesFor());
  if (!hasSeveralBulls(sheet)) return withFoundHoles(sheet, holesFor(sheet.shotsFired - sheet.shotsOffPaper));
  // Only the holes can tell which bulls were shot at, and so how many shots to expect.
  const uncounted = withFoundHoles(sheet, holesFor());
  const { fired, offPaper, missing } = tallyOf(uncounted);
  return missing > 0 && uncounted.shots.length > 0
    ? withFoundHoles(sheet, holesFor(fired - offPaper))
    : uncounted;
}
