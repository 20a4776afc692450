import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Txt } from './Txt';

export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible testID={label} style={styles.row}>
      <Txt tone="muted" style={styles.label}>
        {label}
      </Txt>
      <Txt look="strong" style={styles.value}>
        {value}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', justifyContent: 'space-between' },
  label: { flexShrink: 0, maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
