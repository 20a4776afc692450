import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import type { Option } from '@/components/shared/Segments';
import { Touchable } from '@/components/shared/Touchable';
import { Txt } from '@/components/shared/Txt';
import { palette } from '@/theme/palette';
import { space } from '@/theme/spacing';
import { Dialog } from './Dialog';

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Under the list, such as a way to add an option. */
  footer?: ReactNode;
}

export function OptionsDialog<Value>({
  title,
  options,
  value,
  onPick,
  onClose,
  footer,
}: Props<Value>): ReactElement {
  return (
    <Dialog list title={title} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={options}
        extraData={value}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item.value === value}
            onPress={() => {
              onClose();
              onPick(item.value);
            }}
            style={styles.option}
          >
            <View style={styles.text}>
              <Txt look="strong">{item.label}</Txt>
              {!!item.detail && (
                <Txt look="secondary" tone="muted">
                  {item.detail}
                </Txt>
              )}
            </View>
            {item.value === value && <Icon name="check" tone="accent" />}
          </Touchable>
        )}
      />
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: palette.lightGrey,
  },
  text: { flex: 1 },
  footer: { padding: space.l, gap: space.s },
});
