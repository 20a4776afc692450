import { percent } from '@/core/measure/formatting';
import { withConfirmedPrintScale } from '@/core/worksheet/calibration';
import { withProgress } from '@/core/worksheet/newWorksheet';
import { stepAfterSetup } from '@/core/worksheet/steps';
import { useAction } from '@/hooks/useAction';
import type { Action } from '@/hooks/useAction';
import { sessionFor } from '@/services/analysis/sessionForDay';
import { transact } from '@/services/storage/store';
import { ask } from '@/stores/promptStore';
import { changeSettings, useSettings } from '@/stores/settingsStore';
import { changeSheet, openSheet } from '@/stores/sheets/openSheets';
import { rememberSetup } from '@/stores/sheets/sheetActions';
import { seekMarks } from '@/stores/sheets/sheetAnalysis';
import type { Worksheet } from '@/types/target.types';
import { useSheetSteps } from './useSheetSteps';

/** A shrunken print that is only remembered, not measured, is confirmed once in each range session. */
async function confirmPrintScale(
  { photoId, printScale, calibrated, status }: Worksheet,
  sessionId: string,
): Promise<boolean> {
  const doubtful =
    status === 'draft' &&
    calibrated === 'auto' &&
    printScale?.source === 'remembered' &&
    printScale.value !== 1;
  if (!doubtful || useSettings.getState().printScaleConfirmedIn === sessionId) return true;
  const value = await ask({
    title: `Printed at ${percent(printScale.value)}?`,
    message:
      "Your last sheet was. The paper's edges are not in this photo, so its size could not be measured.",
    answers: [
      { label: `Yes, ${percent(printScale.value)}`, value: printScale.value },
      { label: 'No, 100%', value: 1, look: 'secondary' },
    ],
  });
  if (value === null) return false;
  changeSettings({ printScale: value, printScaleConfirmedIn: sessionId });
  changeSheet(photoId, (sheet) => withConfirmedPrintScale(sheet, value));
  return true;
}

export function useConfirmSetup(id: string): Action<[]> {
  const { goTo } = useSheetSteps(id);
  return useAction('Could not go on', async () => {
    await seekMarks(id);
    const sheet = openSheet(id)?.sheet;
    if (!sheet) return;
    const sessionId = await transact((trx) => sessionFor(trx, sheet));
    if (!(await confirmPrintScale(sheet, sessionId))) return;
    changeSheet(id, (now) => withProgress({ ...now, sessionId }, { setupConfirmed: true }));
    rememberSetup(sheet);
    goTo(stepAfterSetup(sheet));
  });
}
