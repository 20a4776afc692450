import type { ReactElement } from 'react';
import { CanvasScreen } from '@/components/canvas/CanvasScreen';
import { PhotoCanvas } from '@/components/canvas/PhotoCanvas';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Pill } from '@/components/shared/Pill';
import { Segments } from '@/components/shared/Segments';
import type { Option } from '@/components/shared/Segments';
import { Toggle } from '@/components/shared/Toggle';
import { Txt } from '@/components/shared/Txt';
import { photoSizeOf } from '@/core/drawing/sheetScenes';
import { MARKS_NOT_FOUND } from '@/core/worksheet/calibrationStatus';
import { useMarkings } from '@/hooks/analyze/useMarkings';
import { useMaterials } from '@/hooks/analyze/useMaterials';
import { useSheetContext } from '@/hooks/analyze/useSheetContext';
import type { MarkingStep } from '@/types/routes/analyze.types';
import type { Worksheet } from '@/types/target.types';
import { EdgeControls } from './EdgeControls';
import { KnownLength } from './KnownLength';
import { LevelControls } from './LevelControls';

const STEPS: Option<MarkingStep>[] = [
  { value: 'scale', label: 'Scale' },
  { value: 'aim', label: 'Aim' },
  { value: 'level', label: 'Level' },
  { value: 'edges', label: 'Edges' },
];

const INSTRUCTIONS: Record<MarkingStep, string> = {
  scale: 'Drag the handles onto two points a known distance apart.',
  aim: 'Tap your point of aim. Drag it to adjust.',
  level: 'Turn the photo until the arrow points up the target.',
  edges: "Optional. Drag the handles onto the sheet's corners.",
};

export function CalibrationBody({ sheet }: { sheet: Worksheet }): ReactElement {
  const materials = useMaterials(sheet);
  const controls = useMarkings(sheet);
  const { markings, mark, step, problem, next } = controls;
  const ofStep: Record<MarkingStep, ReactElement> = {
    scale: <KnownLength {...controls} />,
    aim: (
      <Toggle
        label="Several bulls"
        detail="Tap each aim in turn"
        value={controls.severalAims}
        onChange={controls.setSeveralAims}
      />
    ),
    level: <LevelControls {...controls} />,
    edges: <EdgeControls {...controls} photoSize={photoSizeOf(sheet)} />,
  };
  return (
    <CanvasScreen
      context={useSheetContext(sheet)}
      title="Manual calibration"
      mainAction={
        <Button
          label={markings.aims.length || step === 'aim' ? 'Find holes' : 'Next: point of aim'}
          onPress={next}
        />
      }
      footer={
        <>
          <Segments label="Step" options={STEPS} value={step} onChange={controls.setStep} />
          <Txt look="secondary" role={problem ? 'alert' : undefined} tone={problem ? 'bad' : 'main'}>
            {problem ?? INSTRUCTIONS[step]}
          </Txt>
          {ofStep[step]}
        </>
      }
    >
      <PhotoCanvas
        scene={controls.scene}
        materials={materials}
        onTap={controls.onTap}
        gripAt={controls.gripAt}
        cornersClear={step === 'edges'}
        overlay={
          <>
            {step === 'scale' && sheet.progress.marks === 'not-found' && !sheet.calibrated && (
              <Pill tone="caution" text={MARKS_NOT_FOUND} />
            )}
            {!!materials.problem && <Pill tone="bad" text={materials.problem} />}
            <Pill tone="main" icon="arrow-upward" text="Up" />
          </>
        }
        buttons={
          <IconButton
            floating
            icon="rotate-right"
            label="Rotate a quarter turn"
            onPress={() => mark({ turnDeg: (markings.turnDeg + 90) % 360 })}
          />
        }
      />
    </CanvasScreen>
  );
}
