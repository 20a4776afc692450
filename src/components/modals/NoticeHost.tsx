import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { UNDO_MS } from '@/constants/timing';
import { notify, usePrompts } from '@/stores/promptStore';
import { GroundContext } from '@/theme/ground';
import { palette } from '@/theme/palette';
import { CONTROL_HEIGHT, radius, space } from '@/theme/spacing';

// Clears the tab bar and a screen's main button.
const LIFT = 148;
const PLAIN_NOTICE_MS = 4000;

export function NoticeHost(): ReactElement | null {
  const notice = usePrompts((prompts) => prompts.notice);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => notify(null), notice.action ? UNDO_MS : PLAIN_NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  if (!notice) return null;
  const { message, action } = notice;
  return (
    <GroundContext value="light">
      <View style={[styles.place, { bottom: bottom + LIFT, pointerEvents: action ? 'box-none' : 'none' }]}>
        <Row role="status" aria-live="polite" style={styles.notice}>
          <Txt look="label" style={styles.message}>
            {message}
          </Txt>
          {action && (
            <Button
              look="link"
              label={action.label}
              onPress={() => {
                notify(null);
                action.run();
              }}
            />
          )}
        </Row>
      </View>
    </GroundContext>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.l, right: space.l, alignItems: 'center' },
  notice: {
    width: '100%',
    maxWidth: 500,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.4)',
  },
  message: { flex: 1, paddingVertical: space.s },
});
