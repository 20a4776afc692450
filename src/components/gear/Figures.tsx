import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { NO_FIGURE } from '@/core/measure/formatting';

interface Props {
  /** By label. */
  figures: Record<string, string | number | null | undefined>;
  children?: ReactNode;
}

/** The large numbers at the head of a page. */
export function Figures({ figures, children }: Props): ReactElement {
  return (
    <Card>
      <Row wrap>
        {Object.entries(figures).map(([label, figure]) => (
          <View key={label} accessible style={styles.figure}>
            <Txt look="secondary" tone="muted">
              {label}
            </Txt>
            <Txt look="figure" testID={label}>
              {figure?.toLocaleString('en-US') ?? NO_FIGURE}
            </Txt>
          </View>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexShrink: 1 } });
