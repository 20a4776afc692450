import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette } from '@/theme/palette';
import { textStyles } from '@/theme/typography';
import type { DayFieldProps } from './DayField.types';
import { Field, inputBox } from './Field';

export function DayField({ value, onChange, ...field }: DayFieldProps): ReactElement {
  return (
    <Field {...field}>
      <View style={inputBox}>
        <input
          type="date"
          aria-label={field.label}
          max="9999-12-31"
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={input}
        />
      </View>
    </Field>
  );
}

const input = {
  ...textStyles.body,
  flex: 1,
  minWidth: 0,
  height: 48,
  border: 0,
  background: 'none',
  color: palette.navy,
};
