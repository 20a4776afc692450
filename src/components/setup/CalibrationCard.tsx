import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StillScene } from '@/components/canvas/StillScene';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { sheetScene } from '@/core/drawing/sheetScenes';
import { calibrationStatus } from '@/core/worksheet/calibrationStatus';
import { useMaterials } from '@/hooks/analyze/useMaterials';
import { useSheetSteps } from '@/hooks/analyze/useSheetSteps';
import { space } from '@/theme/spacing';
import type { Worksheet } from '@/types/target.types';
import { FormatQuestion } from './FormatQuestion';
import { SameSheetToggle } from './SameSheetToggle';

const PREVIEW = { width: 104, height: 134 };

export function CalibrationCard({
  sheet,
  onRetake,
}: {
  sheet: Worksheet;
  onRetake: () => void;
}): ReactElement {
  const materials = useMaterials(sheet);
  const { goTo } = useSheetSteps(sheet.photoId);
  const { headline, detail, tone, retake } = calibrationStatus(sheet);
  const unreadable = sheet.progress.marks === 'unreadable' && sheet.calibrated !== 'manual';
  return (
    <Card style={styles.card}>
      <Row style={styles.row}>
        <View style={styles.preview}>
          <StillScene
            scene={{ ...sheetScene(sheet), marks: [] }}
            materials={materials}
            height={PREVIEW.height}
          />
        </View>
        <View style={styles.status} aria-live="polite">
          <Pill tone={tone} text={headline} />
          <Txt look="secondary" tone="muted">
            {materials.problem ?? detail}
          </Txt>
          {retake && <Button look="secondary" icon="photo-camera" label="Retake" onPress={onRetake} />}
          {sheet.calibrated && (
            <Button
              look="link"
              label={sheet.calibrated === 'auto' ? 'Set by hand' : 'Change scale or aim'}
              onPress={() => goTo('Calibration')}
            />
          )}
        </View>
      </Row>
      {unreadable && <FormatQuestion sheet={sheet} />}
      {sheet.calibrated === 'auto' && <SameSheetToggle sheet={sheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m },
  row: { gap: space.m },
  preview: { width: PREVIEW.width },
  status: { flex: 1, gap: space.s, alignItems: 'flex-start' },
});
