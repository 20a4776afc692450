import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitting } from '@/core/drawing/viewpoint';
import { useLayoutSize } from '@/hooks/analyze/useLayoutSize';
import type { Materials } from '@/services/drawing/paintScene';
import { palette } from '@/theme/palette';
import { radius } from '@/theme/spacing';
import type { Scene } from '@/types/scene.types';
import { ScenePicture } from './ScenePicture';

interface Props {
  scene: Scene;
  materials: Materials;
  height: number;
}

export function StillScene({ scene, materials, height }: Props): ReactElement {
  const [size, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={[styles.frame, { height }]}>
      {size && (
        <ScenePicture scene={scene} materials={materials} view={fitting(scene.frame, size)} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.deepNavy },
});
