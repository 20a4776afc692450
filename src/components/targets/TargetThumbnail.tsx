import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { useThumbnail } from '@/hooks/useThumbnail';
import { palette } from '@/theme/palette';
import { radius } from '@/theme/spacing';

export function TargetThumbnail({ photoId }: { photoId: string }): ReactElement {
  const uri = useThumbnail(photoId);
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="adjust" size={32} color={palette.sky} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.deepNavy,
  },
});
