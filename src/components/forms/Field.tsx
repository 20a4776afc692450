import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/shared/Txt';
import { palette } from '@/theme/palette';
import { CONTROL_HEIGHT, radius, space } from '@/theme/spacing';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Share a `FieldRow` evenly with its neighbours. */
  grow?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, grow && styles.grow]}>
      <Txt look="label" tone="muted">
        {label}
      </Txt>
      {children}
      {!!(error ?? hint) && (
        <Txt role={error ? 'alert' : undefined} look="secondary" tone={error ? 'bad' : 'muted'}>
          {error ?? hint}
        </Txt>
      )}
    </View>
  );
}

export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.midGrey,
    backgroundColor: palette.white,
  },
});

/** The white box of an input. */
export const inputBox = styles.box;
