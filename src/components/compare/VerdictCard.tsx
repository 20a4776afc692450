import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import type { Verdict } from '@/core/history/verdict';
import { space } from '@/theme/spacing';
import { VerdictDetails } from './VerdictDetails';

const LOOKS = {
  winner: { name: 'verified', tone: 'good' },
  close: { name: 'balance', tone: 'caution' },
  none: { name: 'info-outline', tone: 'accent' },
} as const;

export function VerdictCard({ verdict }: { verdict: Verdict }): ReactElement {
  const [open, setOpen] = useState(false);
  const { findings, leftOut, caveat } = verdict;
  return (
    <>
      <Card testID="verdict" onPress={() => setOpen(true)} style={styles.card}>
        {findings.map(({ outcome, sentence }, index) => (
          <Row key={index} style={styles.finding}>
            <Icon {...LOOKS[outcome]} />
            <Txt look={index === 0 && findings.length === 1 ? 'cardTitle' : 'strong'} style={styles.sentence}>
              {sentence}
            </Txt>
          </Row>
        ))}
        {!!(leftOut ?? caveat) && (
          <Txt look="secondary" tone="muted">
            {[leftOut, caveat].join(' ').trim()}
          </Txt>
        )}
        <Row style={styles.more}>
          <Txt look="label" tone="accent">
            Details
          </Txt>
          <Icon name="chevron-right" size={20} tone="accent" />
        </Row>
      </Card>
      {open && <VerdictDetails verdict={verdict} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m },
  finding: { alignItems: 'flex-start' },
  sentence: { flex: 1 },
  more: { gap: 0, alignSelf: 'flex-end' },
});
