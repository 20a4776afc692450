import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/spacing';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <View style={styles.icon}>
        <Icon name={icon} size={56} tone="accent" />
      </View>
      <Txt role="heading" look="heading" centred>
        {title}
      </Txt>
      <Txt tone="muted" centred>
        {message}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.m, paddingVertical: space.xl, width: '100%', maxWidth: 420, alignSelf: 'center' },
  icon: { alignItems: 'center' },
});
