import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInks } from '@/theme/ground';
import { radius, space } from '@/theme/spacing';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const ink = useInks();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: ink.card, borderColor: ink.rule }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: ink.main }]}
          >
            <Txt look="label" centred style={chosen && { color: ink.ground }}>
              {option.label}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: radius.card, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.card - 2,
  },
});
