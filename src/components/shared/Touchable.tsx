import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '@/theme/spacing';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Large enough for a thumb, and shows that it was pressed. */
export function Touchable({ style, ...pressable }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.off,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  off: { opacity: 0.4 },
});
