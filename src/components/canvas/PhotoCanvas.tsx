import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/shared/IconButton';
import { fitting, panned, toScreen, zoomed } from '@/core/drawing/viewpoint';
import { invert, project } from '@/core/geometry/transform';
import { useCanvasGestures } from '@/hooks/analyze/useCanvasGestures';
import type { Grip } from '@/hooks/analyze/useCanvasGestures';
import { useLayoutSize } from '@/hooks/analyze/useLayoutSize';
import type { Materials } from '@/services/drawing/paintScene';
import { palette } from '@/theme/palette';
import { space } from '@/theme/spacing';
import type { Point, Rect, Size } from '@/types/geometry.types';
import type { Scene, Viewpoint } from '@/types/scene.types';
import { ScenePicture } from './ScenePicture';

interface Props {
  scene: Scene;
  materials: Materials;
  /** Places are in the scene. `zoom` turns a finger's reach into its pixels. */
  onTap: (at: Point, zoom: number) => void;
  gripAt: (at: Point, zoom: number) => Grip | null;
  /** What the zoom button goes to. Without it, it enlarges the middle. */
  closeUp?: Rect | null;
  /** What shows until the user moves the view. Without it, the whole scene. */
  firstView?: Rect | null;
  /** Floating buttons, down the right edge. */
  buttons?: ReactNode;
  /** Lifts the buttons to the middle of that edge. */
  cornersClear?: boolean;
  /** Laid over the top left. */
  overlay?: ReactNode;
}

const BUTTON_ZOOM = 3;

// A browser follows a touch with a click, which would land in the menu that a long press has just opened.
const preventClick = (event: GestureResponderEvent): void => event.preventDefault();

function Viewer({
  scene,
  materials,
  onTap,
  gripAt,
  closeUp,
  firstView,
  buttons,
  cornersClear,
  size,
}: Props & { size: Size }): ReactElement {
  const whole = fitting(scene.frame, size);
  const [chosen, setChosen] = useState<Viewpoint | null>(null);
  const [magnified, setMagnified] = useState<Point | null>(null);
  const closerOn = (part?: Rect | null): Viewpoint | null => {
    const close = part && fitting(part, size);
    return close && close.zoom > whole.zoom * 1.2 ? close : null;
  };
  const first = closerOn(firstView) ?? whole;
  const view = chosen ?? first;
  const toScene = (onScreen: Point): Point => project(invert(toScreen(view, size)), onScreen);
  const gesture = useCanvasGestures({
    toScene,
    gripAt: (at) => gripAt(toScene(at), view.zoom),
    onTap: (at) => onTap(toScene(at), view.zoom),
    onPan: (by) => setChosen((now) => panned(now ?? first, by, scene.frame)),
    onPinch: (factor, focus) => setChosen((now) => zoomed(now ?? first, factor, focus, size, scene.frame)),
    onDrag: setMagnified,
  });
  const zoomIn = (): void => setChosen(closerOn(closeUp) ?? { ...view, zoom: whole.zoom * BUTTON_ZOOM });
  return (
    <>
      <ScenePicture scene={scene} materials={materials} view={view} size={size} magnified={magnified} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="photo" onTouchEnd={preventClick} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View style={[styles.buttons, cornersClear && styles.midway]}>
        {buttons}
        {view.zoom > whole.zoom * 1.05 ? (
          <IconButton
            floating
            icon="zoom-out-map"
            label="Show the whole sheet"
            onPress={() => setChosen(firstView ? whole : null)}
          />
        ) : (
          <IconButton floating icon="zoom-in" label="Zoom in" onPress={zoomIn} />
        )}
      </View>
    </>
  );
}

/** The photo with its marks, to pinch, pan, tap and drag on. */
export function PhotoCanvas(props: Props): ReactElement {
  const [size, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.canvas}>
      {size && <Viewer {...props} size={size} />}
      <View style={styles.overlay}>{props.overlay}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, minHeight: 80, overflow: 'hidden', backgroundColor: palette.deepNavy },
  buttons: { position: 'absolute', right: space.s, bottom: space.s, gap: space.s, pointerEvents: 'box-none' },
  midway: { top: space.s, justifyContent: 'center' },
  overlay: {
    position: 'absolute',
    left: space.s,
    top: space.s,
    right: space.s,
    gap: space.xs,
    pointerEvents: 'none',
  },
});
