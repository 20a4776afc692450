import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inks, palette } from '@/theme/palette';
import type { Tone } from '@/theme/palette';
import { radius, space } from '@/theme/spacing';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  text: string;
  tone: Tone;
  /** Makes it a readout. */
  label?: string;
  icon?: IconName;
}

export function Pill({ text, tone, label, icon }: Props): ReactElement {
  const color = inks.navy[tone];
  return (
    <View style={styles.readout}>
      {!!label && (
        <Txt look="caption" tone="muted">
          {label}
        </Txt>
      )}
      <View style={[styles.pill, { borderColor: color }]}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <Txt look="label" style={[styles.text, { color }]}>
          {text}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'flex-start', gap: 2, flexShrink: 1 },
  text: { flexShrink: 1 },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    backgroundColor: palette.navy,
  },
});
