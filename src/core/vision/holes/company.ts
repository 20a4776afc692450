import { distance } from '@/core/geometry/points';
import { INSPECTOR } from './network';
import type { Opening } from './openings';

/** Only holes this sure vouch for others, so that clutter cannot vouch for clutter. */
const PLAIN_FROM = 0.95;
const FEWEST_HOLES = 2;
/** A mark this many times as far from a hole as the holes are from each other neither gains nor loses. */
const EVEN_AT_GAPS = 2.5;
const LEAST_GAP_PX = 2 * INSPECTOR.bulletPx;
/** The odds change by no more than this, so a plain flyer stays confident. */
const FACTOR = { least: 0.33, most: 3 };

/**
 * A very round bullet hole looks like a punched one, and a tack hole like a bullet's. But shots come in groups, so a
 * mark among plain holes is likelier to be one, and a mark far from them is less so.
 */
export function weighByCompany(openings: Opening[]): Opening[] {
  const holes = openings.filter(({ chance }) => chance >= PLAIN_FROM);
  if (holes.length < FEWEST_HOLES) return openings;
  const gapOf = (opening: Opening): number =>
    holes.reduce(
      (least, hole) =>
        hole === opening ? least : Math.min(least, distance(hole.cells[0]!, opening.cells[0]!)),
      Infinity,
    );
  const usualGap = Math.max(LEAST_GAP_PX, holes.map(gapOf).sort((a, b) => a - b)[holes.length >> 1]!);
  return openings.map((opening) => {
    const { chance } = opening;
    const factor = Math.min(FACTOR.most, Math.max(FACTOR.least, (EVEN_AT_GAPS * usualGap) / gapOf(opening)));
    return { ...opening, chance: (factor * chance) / (factor * chance + 1 - chance) };
  });
}
