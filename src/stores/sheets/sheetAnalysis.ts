import { findSheet } from '@/core/vision/marks/findSheet';
import { withSheetReading } from '@/core/worksheet/calibration';
import { searchSheet } from '@/core/worksheet/searchSheet';
import { withFoundHoles } from '@/core/worksheet/shots';
import { loadHoleNetwork } from '@/services/vision/holeNetwork';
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

/** A failure here shows when the search itself needs the network. */
export const warmUpSearch = (): void => void loadHoleNetwork().catch(() => undefined);

const searchedWith = ({
  photoToSheet,
  region,
  pxPerInch,
  bulletDiameterIn,
  earlierHoles,
}: Worksheet): string => JSON.stringify([photoToSheet, region, pxPerInch, bulletDiameterIn, earlierHoles]);

export async function searchHoles(id: string): Promise<void> {
  const open = openSheet(id);
  if (!open || open.searching !== null) return;
  const { sheet } = open;
  patchOpenSheet(id, { searching: 0, problem: null });
  try {
    const network = await loadHoleNetwork().catch(() => {
      throw new Error('The hole finder could not be loaded');
    });
    const holes = await withSheetPhoto(sheet, (photo) =>
      searchSheet(photo, network, sheet, (searching) => patchOpenSheet(id, { searching })),
    );
    // The user may have gone back and changed the scale meanwhile.
    changeSheet(id, (now) => (searchedWith(now) === searchedWith(sheet) ? withFoundHoles(now, holes) : now), {
      undoable: sheet.progress.searched,
    });
    patchOpenSheet(id, { searching: null });
  } catch (error) {
    patchOpenSheet(id, { searching: null, problem: describeError(error) });
  }
}
