import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/spacing';
import { Card } from './Card';
import type { CardProps } from './Card';
import { Row } from './Row';
import { Txt } from './Txt';

interface Props extends Omit<CardProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  accent?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pills, under the text. */
  badges?: ReactNode;
}

/** The three-line card of every list. */
export function ListCard({ title, detail, accent, leading, trailing, badges, ...card }: Props): ReactElement {
  return (
    <Card {...card} style={styles.card}>
      {leading}
      <View style={styles.lines}>
        <Txt look="cardTitle" numberOfLines={2}>
          {title}
        </Txt>
        {!!detail && (
          <Txt look="secondary" tone="muted" numberOfLines={2}>
            {detail}
          </Txt>
        )}
        {!!accent && (
          <Txt look="secondary" tone="accent" numberOfLines={2}>
            {accent}
          </Txt>
        )}
        {!!badges && <Row wrap>{badges}</Row>}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  lines: { flex: 1, gap: space.xs },
});
