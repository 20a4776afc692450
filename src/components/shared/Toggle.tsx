import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/spacing';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function Toggle({ label, detail, value, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Txt>{label}</Txt>
        {!!detail && (
          <Txt look="secondary" tone="muted">
            {detail}
          </Txt>
        )}
      </View>
      <Icon name={value ? 'toggle-on' : 'toggle-off'} size={48} tone={value ? 'good' : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  text: { flex: 1 },
});
