import type { Matrix, Point, Rect, Size } from './geometry.types';

export type MarkInk = 'sure' | 'doubtful' | 'flyer' | 'aim' | 'measure' | 'faint';

interface Placed {
  at: Point;
  ink: MarkInk;
  /** Drawn beside it. */
  tag?: string;
  /** Read out by a screen reader. */
  name?: string;
}

/** Something drawn over the photo. Places and radii are in the scene's pixels; all else is sized for the screen. */
export type Mark =
  | (Placed & { kind: 'hole'; radius: number; dashed?: boolean; crossed?: boolean })
  | (Placed & { kind: 'aim' | 'centre' | 'handle' })
  | { kind: 'line'; from: Point; to: Point; ink: MarkInk; dashed?: boolean };

export interface Scene {
  photoSize: Size;
  photoToScene: Matrix;
  marks: Mark[];
  /** What shows before the user zooms. */
  frame: Rect;
}

/** The part of a scene that is on screen. */
export interface Viewpoint {
  centre: Point;
  /** Points on screen to a pixel of the scene. */
  zoom: number;
}
