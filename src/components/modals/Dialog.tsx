import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { GroundContext } from '@/theme/ground';
import { palette } from '@/theme/palette';
import { radius, space } from '@/theme/spacing';

interface Props {
  title: string;
  onClose: () => void;
  /** The child scrolls by itself. */
  list?: boolean;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, onClose, list, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GroundContext value="light">
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={styles.card}>
            <Row style={styles.titleRow}>
              <Txt role="heading" look="heading" style={styles.title}>
                {title}
              </Txt>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            {list ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
          </View>
        </KeyboardAvoidingView>
      </GroundContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
  card: {
    width: '90%',
    maxWidth: 500,
    maxHeight: '85%',
    borderRadius: radius.dialog,
    backgroundColor: palette.white,
    overflow: 'hidden',
  },
  titleRow: { padding: space.s, paddingLeft: space.l, borderBottomWidth: 1, borderColor: palette.lightGrey },
  title: { flex: 1 },
  content: { padding: space.l, gap: space.m },
});
