import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import type { IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { Txt } from '@/components/shared/Txt';
import { palette } from '@/theme/palette';
import { space } from '@/theme/spacing';
import { Field, inputBox } from './Field';
import type { FieldProps } from './Field';

interface Props extends FieldProps {
  text: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function OpenerField({ text, icon, onPress, ...field }: Props): ReactElement {
  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}: ${text}`} onPress={onPress} style={inputBox}>
        <Txt numberOfLines={2} style={styles.text}>
          {text}
        </Txt>
        <Icon name={icon} color={palette.navy} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: space.xs, color: palette.navy } });
