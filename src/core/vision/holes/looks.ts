import { distance } from '@/core/geometry/points';
import { chain, IDENTITY, rotation, scaling } from '@/core/geometry/transform';
import type { Matrix, Point } from '@/types/geometry.types';
import { arrange } from './arrange';
import { INSPECTOR } from './network';
import type { Opening } from './openings';
import type { Lead } from './sweep';

const SPOTS_APART_PX = 0.75 * INSPECTOR.bulletPx;
/** Bounds the work on a photo of gravel or of a riddled backer. */
const MOST_SPOTS = 1000;
const ENOUGH_SECOND_LOOKS = 30;
const VIEWS_PER_SHOT = 2;
const LEAST_DOUBT = 0.03;
const CROWDED_FROM = 1.3;
/** The shots of a ragged hole are placed better from several views, however sure the inspector is of them. */
const DOUBT_IN_A_CROWD = 0.1;

/** Turned and mirrored, so that the network's errors differ from view to view and average out. */
const FURTHER_VIEWS = [
  rotation(Math.PI),
  chain(rotation(Math.PI / 2), scaling(-1, 1)),
  chain(rotation(Math.PI / 2), scaling(1, -1)),
  scaling(-1, 1),
  rotation(Math.PI / 2),
  scaling(1, -1),
  rotation(-Math.PI / 2),
];

export interface Look {
  spot: Point;
  /** Quarter turns and mirrorings only. */
  view: Matrix;
}

/** The warmest leads, leaving out each that a look at another will show as well. */
export function spotsAmong(leads: Lead[], most: number): Lead[] {
  const spots: Lead[] = [];
  for (const lead of [...leads].sort((a, b) => b.heat - a.heat)) {
    if (spots.length === most) break;
    if (spots.every((spot) => distance(spot, lead) > SPOTS_APART_PX)) spots.push(lead);
  }
  return spots;
}

export const firstLooks = (leads: Lead[]): Look[] =>
  spotsAmong(leads, MOST_SPOTS).map((spot) => ({ spot, view: IDENTITY }));

const doubtOf = ({ chance, shots }: Opening): number =>
  Math.min(chance, Math.max(1 - chance, shots > CROWDED_FROM ? DOUBT_IN_A_CROWD : 0));

/** Each is centred on a shot, where the inspector sees best. The plainest shot gets one more. */
function furtherLooksAt({ cells, shots }: Opening): Look[] {
  const spots = arrange(cells, Math.max(1, Math.round(shots)));
  return Array.from({ length: VIEWS_PER_SHOT * spots.length + 1 }, (_, index) => ({
    spot: spots[Math.floor(index / VIEWS_PER_SHOT) % spots.length]!,
    view: FURTHER_VIEWS[index % FURTHER_VIEWS.length]!,
  }));
}

/** Further views, where they are most likely to change the answer. */
export function secondLooks(openings: Opening[]): Look[] {
  const looks: Look[] = [];
  const unsure = openings.filter((opening) => doubtOf(opening) >= LEAST_DOUBT);
  for (const opening of unsure.sort((a, b) => doubtOf(b) - doubtOf(a)))
    if (looks.length < ENOUGH_SECOND_LOOKS) looks.push(...furtherLooksAt(opening));
  return looks;
}
