import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { letterOf } from '@/core/history/sideBySide';
import { space } from '@/theme/spacing';
import { markOf } from './marks';

/** A target's shape and letter. */
export function Mark({ index }: { index: number }): ReactElement {
  const { color, outline } = markOf(index);
  return (
    <Row style={styles.mark}>
      <Svg aria-hidden width={20} height={20}>
        <Path d={outline(10, 10, 7)} fill={color} />
      </Svg>
      <Txt look="cardTitle">{letterOf(index)}</Txt>
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { gap: space.xs } });
