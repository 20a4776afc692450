import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { space } from '@/theme/spacing';

export function Row({ wrap, style, ...view }: ViewProps & { wrap?: boolean }): ReactElement {
  return <View {...view} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrap: { flexWrap: 'wrap' },
});
