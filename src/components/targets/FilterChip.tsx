import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import type { IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { Txt } from '@/components/shared/Txt';
import { inks } from '@/theme/palette';
import { radius, space } from '@/theme/spacing';

interface Props {
  title: string;
  /** What it is set to, if anything. */
  value?: string;
  icon?: IconName;
  onPress: () => void;
}

export function FilterChip({ title, value, icon = 'arrow-drop-down', onPress }: Props): ReactElement {
  const color = value ? inks.navy.ground : inks.navy.main;
  return (
    <Touchable
      aria-label={value ? `${title}: ${value}` : title}
      onPress={() => onPress()}
      style={[styles.chip, !!value && styles.set]}
    >
      <Txt look="label" numberOfLines={1} style={[styles.text, { color }]}>
        {value ?? title}
      </Txt>
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.m,
    paddingRight: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: inks.navy.rule,
    backgroundColor: inks.navy.card,
  },
  set: { backgroundColor: inks.navy.accent },
  text: { flexShrink: 1 },
});
