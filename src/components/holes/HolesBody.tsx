import { useState } from 'react';
import type { ReactElement } from 'react';
import { CanvasScreen } from '@/components/canvas/CanvasScreen';
import { PhotoCanvas } from '@/components/canvas/PhotoCanvas';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Pill } from '@/components/shared/Pill';
import { resultScene, sheetScene } from '@/core/drawing/sheetScenes';
import { hasSeveralBulls, tallyOf } from '@/core/worksheet/bulls';
import { groupsOf } from '@/core/worksheet/groups';
import { isSample } from '@/core/worksheet/sample';
import { useFirstView } from '@/hooks/analyze/useFirstView';
import { useHoleEditing } from '@/hooks/analyze/useHoleEditing';
import { useMaterials } from '@/hooks/analyze/useMaterials';
import { useSheetContext } from '@/hooks/analyze/useSheetContext';
import { useSheetSteps } from '@/hooks/analyze/useSheetSteps';
import { redo, undo } from '@/stores/sheets/openSheets';
import type { OpenSheet } from '@/stores/sheets/openSheets';
import { CountAdvice } from './CountAdvice';
import { HoleList } from './HoleList';
import { HoleReadouts } from './HoleReadouts';
import { ShotMenu } from './ShotMenu';

/** The finder's own messages already end with what to do. */
const withTapHint = (fault: string): string =>
  fault.endsWith('.') ? fault : `${fault}. Tap each hole to mark it.`;

export function HolesBody({ open }: { open: OpenSheet }): ReactElement {
  const { sheet, past, future, searching, problem } = open;
  const { photoId } = sheet;
  const materials = useMaterials(sheet);
  const { goTo } = useSheetSteps(photoId);
  const [dialog, setDialog] = useState<'list' | number | null>(null);
  const { shown, edit, onTap, gripAt } = useHoleEditing(open, setDialog);
  const groups = groupsOf(shown);
  const closeUp = resultScene(shown, groups).frame;
  const firstView = useFirstView(sheet, closeUp);
  const fault = materials.problem ?? problem;
  const byHand = sheet.calibrated === 'manual' && !isSample(sheet);
  const strays = byHand && !sheet.region && !sheet.progress.corrected && tallyOf(sheet).surplus > 0;
  const hint = fault ? withTapHint(fault) : strays && 'Holes off the sheet? The crop button leaves them out.';
  const close = (): void => setDialog(null);

  return (
    <CanvasScreen
      context={useSheetContext(sheet)}
      title="Holes"
      tools={
        <>
          {hasSeveralBulls(sheet) && <Button look="link" label="Bulls" onPress={() => goTo('Bulls')} />}
          <IconButton icon="format-list-numbered" label="List of holes" onPress={() => setDialog('list')} />
        </>
      }
      footer={
        <>
          <HoleReadouts sheet={shown} groups={groups} searching={searching} />
          <CountAdvice sheet={sheet} searching={searching !== null} edit={edit} />
        </>
      }
      mainAction={
        <Button label="Analyze" disabled={sheet.shots.length === 0} onPress={() => goTo('Results')} />
      }
    >
      <PhotoCanvas
        scene={sheetScene(shown)}
        materials={materials}
        closeUp={closeUp}
        firstView={firstView}
        onTap={onTap}
        gripAt={gripAt}
        overlay={!!hint && <Pill tone="caution" text={hint} />}
        buttons={
          <>
            {byHand && (
              <IconButton
                floating
                icon="crop"
                label="Keep to the sheet"
                onPress={() => goTo('Calibration', { step: 'edges' })}
              />
            )}
            <IconButton
              floating
              icon="undo"
              label="Undo"
              disabled={past.length === 0}
              onPress={() => undo(photoId)}
            />
            <IconButton
              floating
              icon="redo"
              label="Redo"
              disabled={future.length === 0}
              onPress={() => redo(photoId)}
            />
          </>
        }
      />
      {dialog === 'list' && <HoleList sheet={sheet} edit={edit} onChoose={setDialog} onClose={close} />}
      {typeof dialog === 'number' && <ShotMenu sheet={sheet} index={dialog} edit={edit} onClose={close} />}
    </CanvasScreen>
  );
}
