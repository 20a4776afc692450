import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '@/theme/palette';
import { CONTROL_HEIGHT, radius } from '@/theme/spacing';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** A white tile, for use over a photo. */
  floating?: boolean;
}

export function IconButton({ icon, label, onPress, disabled, floating }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, floating && styles.floating]}
    >
      <Icon name={icon} size={26} color={floating ? palette.navy : undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  floating: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
  },
});
