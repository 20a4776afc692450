import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { trimmed } from '@/core/measure/formatting';
import { turnToHandles } from '@/core/worksheet/markings';
import type { MarkingControls } from '@/hooks/analyze/useMarkings';

const NUDGE_DEG = 0.5;

export function LevelControls({ markings, mark }: MarkingControls): ReactElement {
  const { turnDeg } = markings;
  return (
    <Row>
      <IconButton
        icon="rotate-left"
        label="Turn left a little"
        onPress={() => mark({ turnDeg: turnDeg - NUDGE_DEG })}
      />
      <Txt look="strong" centred style={styles.angle}>
        {trimmed(turnDeg, 1)}°
      </Txt>
      <IconButton
        icon="rotate-right"
        label="Turn right a little"
        onPress={() => mark({ turnDeg: turnDeg + NUDGE_DEG })}
      />
      <Button
        grow
        look="secondary"
        label="Level to the handles"
        onPress={() => mark({ turnDeg: turnToHandles(markings) })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ angle: { minWidth: 44 } });
