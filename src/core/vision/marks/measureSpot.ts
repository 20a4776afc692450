import { boundsOf } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import type { Raster } from '@/types/vision.types';
import { GREEN } from './picture';
import { quantile } from './quantile';

/** A dark patch with light all round it, in the raster's pixels. */
export interface Spot extends Point {
  /** The side of the square that it might be. */
  size: number;
  /** Higher for patches that look more like a printed square. */
  merit: number;
}

const RAYS = 16;
const ANGLES = Array.from({ length: RAYS }, (_, ray) => (2 * Math.PI * ray) / RAYS);
const DIRECTIONS = ANGLES.map((angle) => ({ x: Math.cos(angle), y: Math.sin(angle) }));
const FOURFOLD = ANGLES.map((angle) => ({ x: Math.cos(4 * angle), y: Math.sin(4 * angle) }));
/** A square's radius swings by this share of its mean, four times a turn. */
const SQUARE_SWING = 0.14;
const MEAN_RADIUS_PER_SIDE = 0.561;
const STEPS = 10;

/** Centres and sizes a spot by its outline, and favours one with corners over a round hole. */
export function measureSpot({ rgba, width, height }: Raster, spot: Spot): Spot {
  const levelAt = ({ x, y }: Point, radius: number): number => {
    const column = Math.min(width - 1, Math.max(0, spot.x + x * radius)) | 0;
    const row = Math.min(height - 1, Math.max(0, spot.y + y * radius)) | 0;
    return rgba[(row * width + column) * 4 + GREEN]!;
  };
  const ring = (radius: number): number[] => DIRECTIONS.map((direction) => levelAt(direction, radius));
  const edge = (quantile(ring(spot.size * 0.3), 0.25) + quantile(ring(spot.size), 0.25)) / 2;

  // From the outside in, so that a hole in the middle changes nothing.
  const step = spot.size / STEPS;
  const radii = DIRECTIONS.map((direction) => {
    let radius = spot.size;
    while (radius > step * 3 && levelAt(direction, radius) > edge) radius -= step;
    return radius + step / 2;
  });
  const outline = boundsOf(DIRECTIONS.map(({ x, y }, ray) => ({ x: x * radii[ray]!, y: y * radii[ray]! })));
  const total = radii.reduce((sum, radius) => sum + radius, 0);
  const swing = Math.hypot(
    radii.reduce((sum, radius, ray) => sum + radius * FOURFOLD[ray]!.x, 0),
    radii.reduce((sum, radius, ray) => sum + radius * FOURFOLD[ray]!.y, 0),
  );
  const cornered = Math.min(1, (2 * swing) / total / SQUARE_SWING);
  return {
    x: spot.x + outline.x + outline.width / 2,
    y: spot.y + outline.y + outline.height / 2,
    size: total / RAYS / MEAN_RADIUS_PER_SIDE,
    merit: spot.merit * (1 + cornered),
  };
}
