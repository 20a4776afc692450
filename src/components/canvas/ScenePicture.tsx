import { useIsFocused } from '@react-navigation/native';
import { createPicture, SkiaPictureView } from '@shopify/react-native-skia';
import { memo, useEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toScreen } from '@/core/drawing/viewpoint';
import { project } from '@/core/geometry/transform';
import { paintMagnifier, paintScene, radiusOnScreen } from '@/services/drawing/paintScene';
import type { Materials } from '@/services/drawing/paintScene';
import type { Point, Size } from '@/types/geometry.types';
import type { Scene, Viewpoint } from '@/types/scene.types';

interface Props {
  scene: Scene;
  materials: Materials;
  view: Viewpoint;
  size: Size;
  magnified?: Point | null;
}

function Painting({ scene, materials: { photo, font }, view, size, magnified }: Props): ReactElement {
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        const placing = toScreen(view, size);
        paintScene(canvas, scene, placing, { photo, font });
        if (magnified)
          paintMagnifier(canvas, scene, placing, { photo, font }, { at: magnified, screen: size });
      }, size),
    [scene, photo, font, view, size, magnified],
  );
  // On the web nothing else frees it.
  useEffect(() => () => picture.dispose(), [picture]);
  return <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />;
}

const drawing = ({ scene, view, size, magnified }: Props): string =>
  JSON.stringify([scene, view, size, magnified]);

/** Scenes are made anew at each render, and painting costs far more than comparing them. */
const SteadyPainting = memo(
  Painting,
  (a, b) =>
    a.materials.photo === b.materials.photo &&
    a.materials.font === b.materials.font &&
    drawing(a) === drawing(b),
);

/** A canvas is one blank to a screen reader, so each named mark has an unseen view over it. */
function MarkNames({ scene, view, size }: Props): ReactElement[] {
  return scene.marks.flatMap((mark) => {
    if (mark.kind === 'line' || !mark.name) return [];
    const { x, y } = project(toScreen(view, size), mark.at);
    const radius = radiusOnScreen(mark, view.zoom);
    const box = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
    return (
      <View
        key={`${mark.name} ${mark.tag ?? x}`}
        accessible
        role="img"
        aria-label={mark.name}
        style={[styles.name, box]}
      />
    );
  });
}

export function ScenePicture(props: Props): ReactElement | null {
  // Each canvas holds the photo in graphics memory, so only the top screen has one.
  if (!useIsFocused()) return null;
  return (
    <View style={styles.layer}>
      <SteadyPainting {...props} />
      <MarkNames {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  name: { position: 'absolute' },
});
