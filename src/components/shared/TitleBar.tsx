import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GroundContext } from '@/theme/ground';
import { palette } from '@/theme/palette';
import { MAX_CONTENT_WIDTH, space } from '@/theme/spacing';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Txt } from './Txt';

export interface TitleBarProps {
  title: string;
  /** A tab has a larger title and no way back. */
  tab?: boolean;
  /** Icon buttons, on the right. */
  actions?: ReactNode;
}

export function TitleBar({ title, tab, actions }: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <GroundContext value="navy">
      <View style={[styles.ground, { paddingTop: top }]}>
        <Row style={[styles.bar, tab && styles.tabBar]}>
          {!tab && <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
          <Txt role="heading" look={tab ? 'title' : 'heading'} numberOfLines={2} style={styles.title}>
            {title}
          </Txt>
          {actions}
        </Row>
      </View>
    </GroundContext>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: palette.navy },
  bar: {
    minHeight: 56,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.xs,
    padding: space.xs,
  },
  tabBar: { paddingLeft: space.l },
  title: { flex: 1 },
});
