import { useContext } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GroundContext, useInks } from '@/theme/ground';
import { palette } from '@/theme/palette';
import { CONTROL_HEIGHT, radius, space, TOUCH_SIZE } from '@/theme/spacing';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  label: string;
  onPress: () => void;
  look?: 'primary' | 'secondary' | 'danger' | 'link';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Share a `Row` evenly with its neighbours. */
  grow?: boolean;
  small?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  disabled,
  busy,
  grow,
  small,
}: Props): ReactElement {
  const ink = useInks();
  const onNavy = useContext(GroundContext) === 'navy';
  const fill = onNavy ? palette.orange : palette.navy;
  const { color, ...box } = {
    primary: { backgroundColor: fill, borderColor: fill, color: onNavy ? palette.deepNavy : palette.white },
    secondary: { borderColor: ink.accent, color: ink.main },
    danger: { borderColor: ink.bad, color: ink.bad },
    link: { borderColor: 'transparent', color: ink.accent },
  }[look];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      aria-busy={busy}
      aria-label={label}
      style={[styles.button, box, grow && styles.grow, small && styles.small]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={22} color={color} />
      )}
      <Txt look={small ? 'label' : 'strong'} centred style={[styles.label, { color }]}>
        {label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  grow: { flex: 1 },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: space.s },
  label: { flexShrink: 1 },
});
