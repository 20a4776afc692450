import type { Raster } from '@/types/vision.types';
import type { Spot } from './measureSpot';
import { GREEN, NOISE_FLOOR } from './picture';

// Lengths are in sides of the square. A code strip runs from 2 to 12 sides away, before foreshortening.
const CLEARING = 1.25;
const FIRST_LOOK = 3.2;
const FURTHER_LOOKS = [4, 4.8, 5.6, 6.4, 7.2];
const SIDESTEPS = [0, -0.2, 0.2, -0.4, 0.4];
const FLANK = 0.85;
const LEAST_CONTRAST = 1.35;
/** A hole may break the strip once. */
const MOST_GAPS = 1;
/** A spot with no clearing between it and the strip is more likely one of the strip's own bars. */
const JOINED_SHARE = 0.25;

const RAYS = 80;
const FLANK_RAYS = 3;
const ANGLES = Array.from({ length: RAYS }, (_, ray) => (2 * Math.PI * ray) / RAYS);
const COS = ANGLES.map(Math.cos);
const SIN = ANGLES.map(Math.sin);

/** How surely a narrow band of ink leads away from a spot, from 0 to 1. */
export function stripBeside({ rgba, width, height }: Raster, spot: Spot): number {
  const levelAt = (ray: number, out: number, aside: number): number => {
    const x = spot.x + (COS[ray]! * out - SIN[ray]! * aside) * spot.size;
    const y = spot.y + (SIN[ray]! * out + COS[ray]! * aside) * spot.size;
    return x < 0 || y < 0 || x >= width || y >= height
      ? NaN
      : rgba[((y | 0) * width + (x | 0)) * 4 + GREEN]! + NOISE_FLOOR;
  };

  /** How far to the side the ink lies, if there is any. */
  function inkAt(ray: number, out: number, ahead: number): number | undefined {
    const paper = Math.min(levelAt(ray, out, ahead - FLANK), levelAt(ray, out, ahead + FLANK));
    return SIDESTEPS.find((step) => levelAt(ray, out, ahead + step) * LEAST_CONTRAST < paper);
  }

  function follow(ray: number): number {
    let gaps = 0;
    let drift = 0;
    for (const out of FURTHER_LOOKS) {
      const aside = inkAt(ray, out, drift * out);
      if (aside !== undefined) drift += aside / out / 2;
      else if (++gaps > MOST_GAPS) return 0;
    }
    const joined = inkAt(ray, CLEARING, 0) !== undefined;
    return (joined ? JOINED_SHARE : 1) / (1 + gaps);
  }

  const ring = ANGLES.map((_, ray) => levelAt(ray, FIRST_LOOK, 0));
  let best = 0;
  for (let ray = 0; ray < RAYS && best < 1; ray++) {
    const light = ring[ray]! * LEAST_CONTRAST;
    if (light < ring[(ray + FLANK_RAYS) % RAYS]! && light < ring[(ray + RAYS - FLANK_RAYS) % RAYS]!)
      best = Math.max(best, follow(ray));
  }
  return best;
}
