import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncIcon } from '@/components/account/SyncIcon';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { GroundContext } from '@/theme/ground';
import { palette } from '@/theme/palette';
import { MAX_CONTENT_WIDTH, space } from '@/theme/spacing';

interface Props {
  /** What is being worked on, in the top strip. */
  context: string;
  title: string;
  tools?: ReactNode;
  /** Readouts and controls. They scroll if large text makes them tall. */
  footer: ReactNode;
  mainAction: ReactNode;
  children: ReactNode;
}

/** The frame of the two screens that work on the photo. */
export function CanvasScreen({ context, title, tools, footer, mainAction, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row style={[styles.strip, { paddingTop: top + space.xs }]}>
          <Txt look="caption" numberOfLines={1} style={styles.fill}>
            {context}
          </Txt>
          <SyncIcon />
        </Row>
        <GroundContext value="light">
          <Row style={styles.toolBar}>
            <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
            <Txt role="heading" look="cardTitle" numberOfLines={2} style={styles.fill}>
              {title}
            </Txt>
            {tools}
            <Button look="link" label="Help" onPress={() => navigation.navigate('Help')} />
          </Row>
          {children}
          <View style={styles.footer}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
              {footer}
            </ScrollView>
            <View style={styles.mainAction}>{mainAction}</View>
          </View>
        </GroundContext>
      </KeyboardAvoidingView>
    </View>
  );
}

const column = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: space.m,
} as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.offWhite },
  fill: { flex: 1 },
  strip: { paddingHorizontal: space.m, paddingBottom: space.xs, backgroundColor: palette.navy },
  toolBar: { gap: 0, paddingLeft: space.xs },
  footer: { maxHeight: '56%', flexShrink: 1, borderTopWidth: 2, borderColor: palette.navy },
  controls: { ...column, paddingTop: space.s, gap: space.s },
  mainAction: { ...column, paddingVertical: space.s },
});
