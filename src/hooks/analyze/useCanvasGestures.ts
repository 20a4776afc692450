import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ComposedGesture, PanGesture, PinchGesture } from 'react-native-gesture-handler';
import { centroid, distance, subtract } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';

/** Something under a finger that can be dragged. Places are in the scene. */
export interface Grip {
  at: Point;
  /** Dragged only after a long press, so that panning never moves it. */
  needsHold?: boolean;
  onLift?: () => void;
  onMove: (to: Point) => void;
  onDrop: (to: Point) => void;
  /** A long press that ended without a drag. */
  onHold?: () => void;
}

/** Places are on screen, except where a `Grip` takes them. */
interface Handlers {
  toScene: (onScreen: Point) => Point;
  gripAt: (onScreen: Point) => Grip | null;
  onTap: (onScreen: Point) => void;
  onPan: (by: Point) => void;
  onPinch: (factor: number, focus: Point) => void;
  /** Where the dragged thing is in the scene, or null when the drag is over. */
  onDrag: (at: Point | null) => void;
}

const ORIGIN = { x: 0, y: 0 };
const HOLD_MS = 350;
/** A finger that holds still wanders about this far. */
const SLOP = 6;

interface Touch {
  down: Point;
  /** Between the fingers of a pinch. */
  middle: Point;
  grip: Grip | null;
  draggedTo: Point | null;
}

function drag(pan: PanGesture, touch: Touch, held: boolean, handlers: Handlers): PanGesture {
  return pan
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(({ x, y }) => Object.assign(touch, { down: { x, y }, grip: null, draggedTo: null }))
    .onStart(({ x, y, numberOfPointers }) => {
      const grip = numberOfPointers === 1 ? handlers.gripAt(touch.down) : null;
      touch.grip = grip && (held || !grip.needsHold) ? grip : null;
      touch.grip?.onLift?.();
      // The pan reports only what follows its start, so the photo would lag behind the finger.
      if (!touch.grip && numberOfPointers === 1) handlers.onPan(subtract({ x, y }, touch.down));
      handlers.onDrag(touch.grip?.at ?? null);
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      const { grip, down } = touch;
      if (!grip) return handlers.onPan({ x: changeX, y: changeY });
      if (numberOfPointers > 1 || (!touch.draggedTo && distance(down, { x, y }) < SLOP)) return;
      // Measured from where the finger landed, so the thing neither jumps nor loses the pan's slop.
      touch.draggedTo = subtract(grip.at, subtract(handlers.toScene(down), handlers.toScene({ x, y })));
      grip.onMove(touch.draggedTo);
      handlers.onDrag(touch.draggedTo);
    })
    .onEnd(() => {
      const { grip, draggedTo } = touch;
      touch.grip = null;
      handlers.onDrag(null);
      if (draggedTo) grip?.onDrop(draggedTo);
      else if (held) grip?.onHold?.();
    });
}

function pinch(touch: Touch, handlers: Handlers): PinchGesture {
  return (
    Gesture.Pinch()
      .runOnJS(true)
      // The gesture's own focal point is relative to the view on phones, but to the page on the web.
      .onTouchesMove(({ allTouches }) => Object.assign(touch, { middle: centroid(allTouches) }))
      .onChange(({ scaleChange }) => {
        if (!touch.grip) handlers.onPinch(scaleChange, touch.middle);
      })
  );
}

export function useCanvasGestures(handlers: Handlers): ComposedGesture {
  const [touch] = useState<Touch>({ down: ORIGIN, middle: ORIGIN, grip: null, draggedTo: null });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .onEnd(({ x, y }, completed) => completed && handlers.onTap({ x, y }));
  return Gesture.Race(
    drag(Gesture.Pan().activateAfterLongPress(HOLD_MS).maxPointers(1), touch, true, handlers),
    Gesture.Simultaneous(
      drag(Gesture.Pan().minDistance(SLOP + 1), touch, false, handlers),
      pinch(touch, handlers),
    ),
    tap,
  );
}
