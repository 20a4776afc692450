import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useInks } from '@/theme/ground';
import { radius, space } from '@/theme/spacing';
import { Touchable } from './Touchable';

export interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** When given, the card is a checkbox. */
  checked?: boolean;
  /** For one choice of several. */
  role?: 'radio';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, onLongPress, checked, style, ...content }: CardProps): ReactElement {
  const ink = useInks();
  const box = [
    styles.card,
    { backgroundColor: ink.card, borderColor: checked ? ink.accent : ink.rule },
    style,
  ];
  if (!onPress) return <View {...content} style={box} />;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      {...content}
      aria-checked={checked}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={box}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.l, gap: space.s, borderRadius: radius.card, borderWidth: 1 },
});
