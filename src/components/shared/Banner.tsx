import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useInks } from '@/theme/ground';
import { space } from '@/theme/spacing';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Txt } from './Txt';

const ICONS = { accent: 'info-outline', good: 'check-circle', caution: 'warning', bad: 'error' } as const;

interface Props {
  tone: keyof typeof ICONS;
  message: string;
  /** What the user can do about it. */
  children?: ReactNode;
}

export function Banner({ tone, message, children }: Props): ReactElement {
  const borderColor = useInks()[tone];
  return (
    <Card style={[styles.banner, { borderColor }]}>
      <Row role="alert">
        <Icon name={ICONS[tone]} tone={tone} />
        <Txt look="label" style={styles.message}>
          {message}
        </Txt>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { padding: space.m }, message: { flex: 1 } });
