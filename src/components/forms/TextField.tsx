import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { Txt } from '@/components/shared/Txt';
import { palette } from '@/theme/palette';
import { CONTROL_HEIGHT, space } from '@/theme/spacing';
import { textStyles } from '@/theme/typography';
import { Field, inputBox } from './Field';
import type { FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  unit?: string;
  /** An icon button, inside the box. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Give numbers an `inputMode` of "decimal" or "numeric". Those keypads have no minus sign on iOS. */
export function TextField({
  label,
  error,
  hint,
  grow,
  unit,
  action,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} grow={grow}>
      <View style={[inputBox, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.deepGrey}
          selectTextOnFocus={input.inputMode === 'decimal' || input.inputMode === 'numeric'}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {!!unit && <Txt style={styles.unit}>{unit}</Txt>}
        {!!action && <View style={styles.action}>{action}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    color: palette.navy,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * CONTROL_HEIGHT, paddingVertical: space.m, textAlignVertical: 'top' },
  focused: { borderColor: palette.deepAqua, boxShadow: `0 0 0 1px ${palette.deepAqua}` },
  invalid: { borderColor: palette.deepRed },
  action: { marginRight: -space.s },
  unit: { color: palette.deepGrey },
});
