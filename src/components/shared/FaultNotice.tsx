import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { palette } from '@/theme/palette';
import { space } from '@/theme/spacing';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Fills the window when the app cannot go on. */
export function FaultNotice({ title, message, onRetry }: Props): ReactElement {
  return (
    <ScrollView style={styles.ground} contentContainerStyle={styles.content}>
      <EmptyState icon="error-outline" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: palette.navy },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
});
