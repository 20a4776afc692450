import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { WAITING_MESSAGE } from '@/core/records/targetStatus';
import { hasSeveralBulls } from '@/core/worksheet/bulls';
import { stepAfterSetup } from '@/core/worksheet/steps';
import { useConfirmSetup } from '@/hooks/analyze/useConfirmSetup';
import { useOnReconnect } from '@/hooks/analyze/useOnReconnect';
import { useSetupForm } from '@/hooks/analyze/useSetupForm';
import { useSheetSteps } from '@/hooks/analyze/useSheetSteps';
import { useAction } from '@/hooks/useAction';
import { isOnline, useNetwork } from '@/stores/networkStore';
import { deleteFromSheet } from '@/stores/sheets/sheetActions';
import { prepareSearch, seekMarks } from '@/stores/sheets/sheetAnalysis';
import type { Worksheet } from '@/types/target.types';
import { BullLoads } from './BullLoads';
import { CalibrationCard } from './CalibrationCard';
import { GearFields } from './GearFields';
import { NumberFields } from './NumberFields';
import { SessionField } from './SessionField';

function mainLabel(sheet: Worksheet): string {
  if (sheet.progress.waitingOn) return 'Analyze now';
  if (sheet.progress.marks === 'unsought') return 'Continue';
  const step = stepAfterSetup(sheet);
  return step === 'Calibration' ? 'Set the scale' : step === 'Holes' ? 'Find holes' : 'Done';
}

export function SetupBody({ sheet }: { sheet: Worksheet }): ReactElement {
  const { photoId, progress } = sheet;
  const online = useNetwork(isOnline);
  const form = useSetupForm(sheet);
  const confirm = useConfirmSetup(photoId);
  const { leave } = useSheetSteps(photoId);
  const discard = useAction('Could not delete', async (next?: 'Camera') => {
    await deleteFromSheet(photoId);
    leave(next);
  });
  const submit = form.handleSubmit(() => confirm.run());
  const { isDirty } = form.formState;

  useEffect(() => void seekMarks(photoId).then(() => prepareSearch(photoId)), [photoId]);
  // The promise to analyse is kept here too, unless the user is in the middle of typing.
  useOnReconnect(() => {
    if (progress.waitingOn && sheet.pxPerInch !== null && !isDirty) void submit();
  });

  const draft = sheet.status === 'draft';
  return (
    <Screen
      ground="light"
      title="Setup"
      actions={draft && <IconButton icon="delete-outline" label="Delete draft" onPress={discard.run} />}
      footer={<Button label={mainLabel(sheet)} busy={confirm.busy} onPress={submit} />}
    >
      {!!progress.waitingOn && !online && (
        <Banner tone="accent" message={`Draft saved. ${WAITING_MESSAGE}`} />
      )}
      <CalibrationCard sheet={sheet} onRetake={() => discard.run('Camera')} />
      <GearFields sheet={sheet} form={form} />
      <NumberFields form={form} perBull={hasSeveralBulls(sheet)} />
      {hasSeveralBulls(sheet) && <BullLoads sheet={sheet} />}
      <SessionField sheet={sheet} />
    </Screen>
  );
}
