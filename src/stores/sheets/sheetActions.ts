import { joinTargets } from '@/core/worksheet/groups';
import { setupToRemember } from '@/core/worksheet/setupForm';
import { createDraft } from '@/services/analysis/createDraft';
import { discardEdit, saveWorksheet } from '@/services/analysis/worksheetStorage';
import type { Capture } from '@/services/camera/capture.types';
import { releaseUri } from '@/services/files/appFiles';
import { targetsOfPhoto } from '@/services/storage/liveTargets';
import { transact } from '@/services/storage/store';
import { deleteWithUndo } from '@/stores/deleteWithUndo';
import { isOnline, useNetwork } from '@/stores/networkStore';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import type { Target, Worksheet } from '@/types/target.types';
import { openSheet, patchOpenSheet, refreshSheet, showSheet } from './openSheets';

/** Returns the new sheet's id. */
export async function startSheet(capture: Capture): Promise<string> {
  const { lastSetup, installationId } = useSettings.getState();
  const sheet = await createDraft(
    capture,
    lastSetup,
    isOnline(useNetwork.getState()) ? null : installationId,
  );
  releaseUri(capture.uri);
  showSheet(sheet.photoId, { sheet, unsaved: true });
  return sheet.photoId;
}

/** Correcting an old target must not change what the next one is offered. */
export function rememberSetup(sheet: Worksheet): void {
  if (sheet.status === 'draft')
    changeSettings({ lastSetup: setupToRemember(sheet, useSettings.getState().lastSetup) });
}

export async function saveSheet(id: string): Promise<Target[]> {
  const sheet = openSheet(id)?.sheet;
  if (!sheet) throw new Error('This target was deleted');
  const targets = await transact((trx) => saveWorksheet(trx, { ...sheet, reviewed: true }));
  rememberSetup(sheet);
  const saved = joinTargets(targets);
  showSheet(id, saved && { sheet: saved, unsaved: false });
  return targets;
}

export async function discardChanges(id: string): Promise<void> {
  await transact((trx) => discardEdit(trx, id));
  patchOpenSheet(id, { unsaved: false });
  await refreshSheet(id);
}

/** Deletes the sheet's targets, or only those that `chosen` picks. */
export async function deleteFromSheet(
  id: string,
  chosen: (target: Target) => boolean = () => true,
): Promise<void> {
  const targets = await transact(async (trx) => {
    await discardEdit(trx, id);
    return targetsOfPhoto(trx, id);
  });
  await deleteWithUndo(
    targets.filter(chosen).map((target) => target.id),
    'Target deleted',
  );
  patchOpenSheet(id, { unsaved: false });
}
