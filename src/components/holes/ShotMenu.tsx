import type { ReactElement } from 'react';
import { Field } from '@/components/forms/Field';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { isDoubtful } from '@/core/drawing/sheetScenes';
import { hasSeveralBulls } from '@/core/worksheet/bulls';
import { confirmShot, moveToBull, removeShot, repeatShot, setFlyer } from '@/core/worksheet/shots';
import type { SheetChange } from '@/stores/sheets/openSheets';
import type { Worksheet } from '@/types/target.types';

interface Props {
  sheet: Worksheet;
  index: number;
  edit: (change: SheetChange) => void;
  onClose: () => void;
}

export function ShotMenu({ sheet, index, edit, onClose }: Props): ReactElement | null {
  const shot = sheet.shots[index];
  if (!shot) return null;
  const apply = (change: SheetChange) => (): void => {
    edit(change);
    onClose();
  };
  return (
    <Dialog title={`Hole ${index + 1}`} onClose={onClose}>
      {isDoubtful(shot) && (
        <Button icon="check" label="This is right" onPress={apply((now) => confirmShot(now, index))} />
      )}
      <Button
        look="secondary"
        icon="add-circle-outline"
        label="Another shot here"
        onPress={apply((now) => repeatShot(now, index))}
      />
      <Button
        look="secondary"
        icon="outlined-flag"
        label={shot.flyer ? 'Not a flyer' : 'Mark as flyer'}
        onPress={apply((now) => setFlyer(now, index, !shot.flyer))}
      />
      {hasSeveralBulls(sheet) && (
        <Field label={`Move from bull ${shot.bull + 1} to`}>
          <Row wrap>
            {sheet.aims.map(
              (_, bull) =>
                bull !== shot.bull && (
                  <Button
                    key={bull}
                    small
                    look="secondary"
                    label={`Bull ${bull + 1}`}
                    onPress={apply((now) => moveToBull(now, index, bull))}
                  />
                ),
            )}
          </Row>
        </Field>
      )}
      <Button
        look="danger"
        icon="delete-outline"
        label="Remove"
        onPress={apply((now) => removeShot(now, index))}
      />
    </Dialog>
  );
}
