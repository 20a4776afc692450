import { centroid } from '@/core/geometry/points';
import { zeroMargin } from '@/core/stats/zeroMargin';
import type { Click } from '@/types/gear.types';
import type { Point } from '@/types/geometry.types';
import { inchesToMoa, moaToMils } from './units';

export interface Dial {
  /** The way to move the point of impact, as turrets are marked. */
  direction: 'Up' | 'Down' | 'Left' | 'Right';
  clicks: number;
  /** A rifle that is zeroed would often land this far off by chance. Null for a single shot. */
  withinNoise: boolean | null;
}

/** `offsets` are inches right of and above the aim. */
export function scopeCorrection(
  offsets: readonly Point[],
  distanceYd: number,
  click: Click,
): { elevation: Dial; windage: Dial } {
  const centre = centroid(offsets);
  const margin = zeroMargin([...offsets]);
  const dial = (offIn: number, direction: Dial['direction']): Dial => {
    const moa = inchesToMoa(Math.abs(offIn), distanceYd);
    const clicks = Math.round((click.unit === 'mil' ? moaToMils(moa) : moa) / click.size);
    return { direction, clicks, withinNoise: margin === null ? null : Math.abs(offIn) < margin };
  };
  return {
    elevation: dial(centre.y, centre.y > 0 ? 'Down' : 'Up'),
    windage: dial(centre.x, centre.x > 0 ? 'Left' : 'Right'),
  };
}
