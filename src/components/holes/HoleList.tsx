import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import { Touchable } from '@/components/shared/Touchable';
import { Txt } from '@/components/shared/Txt';
import { shotNotes } from '@/core/drawing/sheetScenes';
import { readings } from '@/core/measure/formatting';
import { offsetsOf } from '@/core/measure/group';
import { joinParts } from '@/core/records/names';
import { removeShot } from '@/core/worksheet/shots';
import { useUnits } from '@/hooks/useUnits';
import type { SheetChange } from '@/stores/sheets/openSheets';
import { searchHoles } from '@/stores/sheets/sheetAnalysis';
import type { Worksheet } from '@/types/target.types';

interface Props {
  sheet: Worksheet;
  edit: (change: SheetChange) => void;
  onChoose: (index: number) => void;
  onClose: () => void;
}

/** Everything that the photo's gestures do to a hole, but for moving it, without gestures. */
export function HoleList({ sheet, edit, onChoose, onClose }: Props): ReactElement {
  const units = useUnits();
  const offsets = offsetsOf(sheet, sheet.shots);
  const searchAgain = (): void => {
    onClose();
    void searchHoles(sheet.photoId);
  };
  return (
    <Dialog title="List of holes" onClose={onClose}>
      {sheet.shots.length === 0 && <Txt tone="muted">No holes are marked yet.</Txt>}
      {sheet.shots.map((shot, index) => {
        const { x = null, y = null } = offsets[index] ?? {};
        const [across] = readings(x, sheet.distanceYd, units, 'windage');
        const [up] = readings(y, sheet.distanceYd, units, 'elevation');
        return (
          <Row key={index}>
            <Touchable onPress={() => onChoose(index)} style={styles.hole}>
              <Txt look="strong">{joinParts(`Hole ${index + 1}`, shotNotes(shot, sheet))}</Txt>
              <Txt look="secondary" tone="muted">
                {joinParts(across, up)}
              </Txt>
            </Touchable>
            <IconButton
              icon="delete-outline"
              label={`Remove hole ${index + 1}`}
              onPress={() => edit((now) => removeShot(now, index))}
            />
          </Row>
        );
      })}
      <Button look="secondary" icon="search" label="Search again" onPress={searchAgain} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ hole: { flex: 1 } });
