import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GroundContext } from '@/theme/ground';
import { inks } from '@/theme/palette';
import type { Ground } from '@/theme/palette';
import { MAX_CONTENT_WIDTH, space } from '@/theme/spacing';
import { TitleBar } from './TitleBar';
import type { TitleBarProps } from './TitleBar';

interface Props extends TitleBarProps {
  ground?: Ground;
  /** The child scrolls by itself, as a FlatList with `listContent` does. */
  list?: boolean;
  /** The main action, kept under the thumb and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ ground = 'navy', list, footer, children, ...titleBar }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const ink = inks[ground];
  return (
    <GroundContext value={ground}>
      <View style={[styles.fill, { backgroundColor: ink.ground, paddingBottom: titleBar.tab ? 0 : bottom }]}>
        {/* Android draws edge to edge, so it no longer resizes for the keyboard by itself. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <TitleBar {...titleBar} />
          {list ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {!!footer && (
            <View style={[styles.footerRule, { borderColor: ink.rule }]}>
              <View style={styles.footer}>{footer}</View>
            </View>
          )}
        </KeyboardAvoidingView>
      </View>
    </GroundContext>
  );
}

const column = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: space.l } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, gap: space.l },
  list: { ...column, gap: space.m },
  footerRule: { borderTopWidth: 1 },
  footer: { ...column, paddingVertical: space.m, gap: space.s },
});

/** The `contentContainerStyle` of a list that fills a screen. */
export const listContent = styles.list;
