import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { isSample } from '@/core/worksheet/sample';
import type { Results } from '@/hooks/analyze/useResults';
import { useSheetSteps } from '@/hooks/analyze/useSheetSteps';
import type { OpenSheet } from '@/stores/sheets/openSheets';

const DOUBLE_TAP_MS = 600;

/** Takes the place of Save, so its button ignores the second tap of a double tap. */
function Saved({ onNext }: { onNext: () => void }): ReactElement {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Row>
      <Row role="status" style={styles.saved}>
        <Icon name="check-circle" tone="good" />
        <Txt look="strong" tone="good">
          Saved
        </Txt>
      </Row>
      <Button grow icon="photo-camera" label="Next target" disabled={!armed} onPress={onNext} />
    </Row>
  );
}

export function ResultActions({
  open: { sheet, unsaved },
  results,
}: {
  open: OpenSheet;
  results: Results;
}): ReactElement {
  const { goTo, leave } = useSheetSteps(sheet.photoId);
  const { group, save, compare, savedHere } = results;
  const sample = isSample(sheet);
  return (
    <>
      <Row>
        <Button grow small look="secondary" icon="edit" label="Edit holes" onPress={() => goTo('Holes')} />
        {!sample && (
          <Button
            grow
            small
            look="secondary"
            icon="compare-arrows"
            label="Compare"
            disabled={!group}
            onPress={compare.run}
          />
        )}
      </Row>
      {sample && <Button icon="photo-camera" label="Measure your own" onPress={() => leave('Camera')} />}
      {!sample && unsaved && (
        <Button icon="save" label="Save" busy={save.busy} disabled={!group} onPress={save.run} />
      )}
      {savedHere && !unsaved && <Saved onNext={() => leave('Camera')} />}
    </>
  );
}

const styles = StyleSheet.create({ saved: { flex: 1, justifyContent: 'center' } });
