import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PickerField } from '@/components/forms/PickerField';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import { Section } from '@/components/shared/Section';
import { Txt } from '@/components/shared/Txt';
import { SHOTS_FIRED } from '@/constants/limits';
import { joinParts, plural } from '@/core/records/names';
import { bullsOf, changeLoads } from '@/core/worksheet/bulls';
import { NONE, useGearChoices } from '@/hooks/analyze/useGearChoices';
import { changeSheet } from '@/stores/sheets/openSheets';
import type { BullLoad, Worksheet } from '@/types/target.types';

/** Each bull's ammunition and shots fired. */
export function BullLoads({ sheet }: { sheet: Worksheet }): ReactElement {
  const { ammoOptionsWith } = useGearChoices(sheet.firearmId);
  return (
    <Section title="Each bull">
      {bullsOf(sheet).map(({ index, ammoId, shotsFired, shots }) => {
        const found = sheet.progress.searched && (shots.length ? plural(shots.length, 'hole') : 'not shot');
        const change = (load: Partial<BullLoad>): void =>
          changeSheet(sheet.photoId, (now) => changeLoads(now, (bull) => (bull.index === index ? load : {})));
        return (
          <Row key={index} style={styles.bull}>
            <PickerField
              grow
              label={joinParts(`Bull ${index + 1}`, found)}
              placeholder={NONE.label}
              options={ammoOptionsWith(ammoId)}
              value={ammoId}
              onChange={(chosen) => change({ ammoId: chosen })}
            />
            <Row style={styles.stepper}>
              <IconButton
                icon="remove"
                label={`One shot fewer at bull ${index + 1}`}
                disabled={shotsFired <= SHOTS_FIRED.min}
                onPress={() => change({ shotsFired: shotsFired - 1 })}
              />
              <Txt look="cardTitle" centred style={styles.count}>
                {shotsFired}
              </Txt>
              <IconButton
                icon="add"
                label={`One shot more at bull ${index + 1}`}
                disabled={shotsFired >= SHOTS_FIRED.max}
                onPress={() => change({ shotsFired: shotsFired + 1 })}
              />
            </Row>
          </Row>
        );
      })}
      <Txt look="secondary" tone="muted">
        The number is the shots fired at that bull. A bull with no holes is skipped.
      </Txt>
    </Section>
  );
}

const styles = StyleSheet.create({
  bull: { alignItems: 'flex-end', gap: 0 },
  stepper: { gap: 0, paddingBottom: 3 },
  count: { minWidth: 22 },
});
