import { chain, scaling, translation } from '@/core/geometry/transform';
import type { Matrix, Point, Rect, Size } from '@/types/geometry.types';
import type { Viewpoint } from '@/types/scene.types';

const ZOOM_OUT_LIMIT = 0.5;
const ZOOM_IN_LIMIT = 40;

const clamp = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max);

export const fitting = ({ x, y, width, height }: Rect, screen: Size): Viewpoint => ({
  centre: { x: x + width / 2, y: y + height / 2 },
  zoom: Math.min(screen.width / width, screen.height / height),
});

export const toScreen = ({ centre, zoom }: Viewpoint, screen: Size): Matrix =>
  chain(translation(-centre.x, -centre.y), scaling(zoom), translation(screen.width / 2, screen.height / 2));

/** The middle of the screen stays over `bounds`, so the photo cannot be lost. */
export const panned = ({ centre, zoom }: Viewpoint, by: Point, bounds: Rect): Viewpoint => ({
  zoom,
  centre: {
    x: clamp(centre.x - by.x / zoom, bounds.x, bounds.x + bounds.width),
    y: clamp(centre.y - by.y / zoom, bounds.y, bounds.y + bounds.height),
  },
});

/** What is under `focus`, a place on screen, stays under it. */
export function zoomed(view: Viewpoint, factor: number, focus: Point, screen: Size, bounds: Rect): Viewpoint {
  const whole = fitting(bounds, screen).zoom;
  const zoom = clamp(view.zoom * factor, whole * ZOOM_OUT_LIMIT, whole * ZOOM_IN_LIMIT);
  const growth = zoom / view.zoom - 1;
  const shift = { x: (screen.width / 2 - focus.x) * growth, y: (screen.height / 2 - focus.y) * growth };
  return panned({ ...view, zoom }, shift, bounds);
}
