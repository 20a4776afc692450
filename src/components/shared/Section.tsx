import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/spacing';
import { Row } from './Row';
import { Txt } from './Txt';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Row>
        <Txt role="heading" look="cardTitle" style={styles.title}>
          {title}
        </Txt>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.m }, title: { flex: 1 } });
