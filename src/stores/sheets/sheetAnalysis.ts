import type { Survey } from '@/core/vision/holes/findHoles';
import { findSheet } from '@/core/vision/marks/findSheet';
import { withSheetReading } from '@/core/worksheet/calibration';
import { surveySheet, withSurvey } from '@/core/worksheet/searchSheet';
import { loadHoleNetworks } from '@/services/vision/holeNetworks';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import type { SheetReading } from '@/types/sheet.types';
import type { Worksheet } from '@/types/target.types';
import { describeError } from '@/utils/errors';
import { changeSheet, openSheet, patchOpenSheet } from './openSheets';
import { withSheetPhoto } from './sheetPhotos';

/** A true-size print can measure a little under, and no printer shrinks a page this little. */
const NEARLY_TRUE_SIZE = 0.99;
const NOT_FOUND: SheetReading = { status: 'not-found' };

export async function seekMarks(id: string): Promise<void> {
  const sheet = openSheet(id)?.sheet;
  if (sheet?.progress.marks !== 'unsought') return;
  // A photo that cannot be read has no marks, and the next screen says why.
  const reading = await withSheetPhoto(sheet, findSheet).catch(() => NOT_FOUND);
  if (reading.status === 'found' && reading.printScale !== null) {
    changeSettings({ printScale: reading.printScale > NEARLY_TRUE_SIZE ? 1 : reading.printScale });
  }
  const { printScale } = useSettings.getState();
  changeSheet(id, (now) =>
    now.progress.marks === 'unsought' ? withSheetReading(now, reading, printScale) : now,
  );
}

const searchedWith = (sheet: Worksheet): string => {
  const { photoId, photoToSheet, region, pxPerInch, bulletDiameterIn, earlierHoles } = sheet;
  return JSON.stringify([photoId, photoToSheet, region, pxPerInch, bulletDiameterIn, earlierHoles]);
};

async function search(sheet: Worksheet): Promise<Survey> {
  const id = sheet.photoId;
  const networks = await loadHoleNetworks();
  // A sheet that was closed meanwhile would keep its photo in memory for good.
  if (!openSheet(id)) throw new Error('The target was closed');
  return withSheetPhoto(sheet, (photo) =>
    surveySheet(photo, networks, sheet, (searching) => {
      if (openSheet(id)?.searching !== null) patchOpenSheet(id, { searching });
    }),
  );
}

let latest: { question: string; survey: Promise<Survey> } | null = null;

/** Gives the last search's answer when nothing that it depends on has changed. */
function surveyOf(sheet: Worksheet): Promise<Survey> {
  const question = searchedWith(sheet);
  if (latest?.question !== question) {
    latest = { question, survey: search(sheet) };
    latest.survey.catch(() => (latest = null));
  }
  return latest.survey;
}

/** Works ahead while the user reads Setup, which they mostly leave as it is. A failure shows later. */
export function prepareSearch(id: string): void {
  const sheet = openSheet(id)?.sheet;
  if (!sheet || sheet.progress.searched) return;
  const ahead = sheet.pxPerInch === null ? loadHoleNetworks() : surveyOf(sheet);
  ahead.catch(() => undefined);
}

export async function searchHoles(id: string): Promise<void> {
  const open = openSheet(id);
  if (!open || open.searching !== null) return;
  const { sheet } = open;
  patchOpenSheet(id, { searching: 0, problem: null });
  try {
    const survey = await surveyOf(sheet);
    // The user may have gone back and changed the scale meanwhile.
    changeSheet(id, (now) => (searchedWith(now) === searchedWith(sheet) ? withSurvey(now, survey) : now), {
      undoable: sheet.progress.searched,
    });
    patchOpenSheet(id, { searching: null });
  } catch (error) {
    patchOpenSheet(id, { searching: null, problem: describeError(error) });
  }
}
