import { chain, IDENTITY, project, scaling } from '@/core/geometry/transform';
import type { Matrix } from '@/types/geometry.types';
import { sumBy } from '@/utils/sumBy';
import { keyOf, type AnswerMap } from './answerMap';
import { logOddsOf } from './confidence';
import { spotsAmong, type Look } from './looks';
import type { Lead } from './sweep';

const OTHER_WIDTHS = [1.3, 0.8];
const LEAST_HEAT = 0.7;
const SPOTS = { fewest: 2, most: 6 };
/** Two holes with these log-odds show that the stated bullet is near enough. */
const PLAIN_HOLE = 6;
/** How much surer the inspector has to be at another width. A wrong change splits or merges every shot. */
const CLEAR_GAIN = 1.6;
/** About one plain hole. Less is no reason to change, however little was seen before. */
const LEAST_SURENESS = 25;

export type Inspect = (photoToMap: Matrix, map: AnswerMap, look: Look) => Promise<void>;

/**
 * The inspector doubts clean holes of the wrong size, so they cannot be measured. If it doubts the scout's best
 * leads, it is shown them larger and smaller. Returns the width, in stated bullets, that convinces it.
 */
export async function tryWidths(
  inspect: Inspect,
  photoToMap: Matrix,
  seen: AnswerMap,
  leads: Lead[],
): Promise<number> {
  const spots = spotsAmong(
    leads.filter(({ heat }) => heat >= LEAST_HEAT),
    SPOTS.most,
  );
  const spotsAt = (width: number): Look['spot'][] => spots.map((spot) => project(scaling(1 / width), spot));
  const oddsIn = (map: AnswerMap, width: number): number[] =>
    spotsAt(width).map((spot) => Math.max(0, logOddsOf(map.get(keyOf(spot))?.cover ?? 0)));
  // Squared, so that a few plain holes outweigh many specks that pass for holes when enlarged.
  const surenessOf = (odds: number[]): number => sumBy(odds, (each) => each ** 2);

  const stated = oddsIn(seen, 1);
  if (spots.length < SPOTS.fewest || stated.filter((odds) => odds >= PLAIN_HOLE).length >= SPOTS.fewest)
    return 1;
  let best = { width: 1, sureness: Math.max(LEAST_SURENESS, CLEAR_GAIN * surenessOf(stated)) };
  for (const width of OTHER_WIDTHS) {
    const map: AnswerMap = new Map();
    for (const spot of spotsAt(width))
      await inspect(chain(photoToMap, scaling(1 / width)), map, { spot, view: IDENTITY });
    const sureness = surenessOf(oddsIn(map, width));
    if (sureness > best.sureness) best = { width, sureness };
  }
  return best.width;
}
