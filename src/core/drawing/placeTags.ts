import { distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';

export interface Disc extends Point {
  radius: number;
}

const TAG_RADIUS = 9;
const UP_RIGHT = -Math.PI / 4;
const TURNS = [0, -2, 2, 4, -1, 1, -3, 3].map((eighths) => UP_RIGHT + (eighths * Math.PI) / 4);
/** Past this many, looking for room would slow a drag. */
const MOST_ARRANGED = 80;

/** A place beside each disc for its number, clear of the other discs and numbers where there is room. */
export function placeTags(discs: readonly Disc[]): Point[] {
  const taken = [...discs];
  const turns = discs.length > MOST_ARRANGED ? [UP_RIGHT] : TURNS;
  return discs.map(({ x, y, radius }) => {
    const reach = radius + TAG_RADIUS + 1;
    const places = turns.map((turn) => ({ x: x + reach * Math.cos(turn), y: y + reach * Math.sin(turn) }));
    const crowding = (place: Point): number =>
      taken.reduce((sum, disc) => sum + Math.max(0, disc.radius + TAG_RADIUS - distance(disc, place)), 0);
    const crowdings = places.length > 1 ? places.map(crowding) : [0];
    const best = places[crowdings.indexOf(Math.min(...crowdings))] ?? { x, y };
    taken.push({ ...best, radius: TAG_RADIUS });
    return best;
  });
}
