import { findSheet } from '@/core/vision/marks/findSheet';
import { changeLoads } from '@/core/worksheet/bulls';
import { withSheetReading } from '@/core/worksheet/calibration';
import { joinTargets } from '@/core/worksheet/groups';
import { withProgress } from '@/core/worksheet/newWorksheet';
import { surveySheet, withSurvey } from '@/core/worksheet/searchSheet';
import { selectTargets } from '@/services/storage/liveTargets';
import { findRecord } from '@/services/storage/rows';
import { store, transact } from '@/services/storage/store';
import { loadHoleNetworks } from '@/services/vision/holeNetworks';
import type { Settings } from '@/types/settings.types';
import type { Worksheet } from '@/types/target.types';
import { openSheetPhoto } from './sheetPhoto';
import { keepWorksheet, saveWorksheet } from './worksheetStorage';

async function withHoles(draft: Worksheet, printScale: number): Promise<Worksheet> {
  const photo = await openSheetPhoto(draft);
  try {
    const sought = draft.progress.marks !== 'unsought' || draft.calibrated !== null;
    const sheet = sought ? draft : withSheetReading(draft, await findSheet(photo), printScale);
    if (sheet.pxPerInch === null || sheet.progress.searched) return sheet;
    return withSurvey(sheet, await surveySheet(photo, await loadHoleNetworks(), sheet));
  } finally {
    photo.close();
  }
}

/** Gear that was only offered, never confirmed, must not have rounds counted against it. */
function asUnseen(sheet: Worksheet): Worksheet {
  const unseen = { ...sheet, reviewed: false };
  if (sheet.progress.setupConfirmed) return unseen;
  return changeLoads({ ...unseen, firearmId: null, ammoId: null }, () => ({ ammoId: null }));
}

/**
 * Analyses the drafts that this installation took offline, and returns how many it saved. One that cannot be
 * finished stays a draft, and opening it shows why. One that the user has open is left to them.
 */
export async function analyzeWaiting(
  { installationId, printScale }: Pick<Settings, 'installationId' | 'printScale'>,
  isOpen: (photoId: string) => boolean,
): Promise<number> {
  let saved = 0;
  for (const target of await selectTargets(store(), (query) => query.where('status', '=', 'draft'))) {
    const draft = joinTargets([target]);
    if (draft?.progress.waitingOn !== installationId || isOpen(draft.photoId)) continue;
    const sheet = await withHoles(draft, printScale).catch(() => draft);
    await transact(async (trx) => {
      const untouched = (await findRecord(trx, 'target', draft.id))?.updatedAt === draft.updatedAt;
      if (!untouched || isOpen(draft.photoId)) return;
      if (sheet.shots.length === 0 || !sheet.progress.searched) {
        await keepWorksheet(trx, withProgress(sheet, { waitingOn: null }));
        return;
      }
      await saveWorksheet(trx, asUnseen(sheet));
      saved++;
    });
  }
  return saved;
}
