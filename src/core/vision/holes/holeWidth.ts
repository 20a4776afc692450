import { REPORTED_FROM } from './confidence';
import type { Opening } from './openings';
import { shotChancesIn } from './shotChances';

const FEWEST_HOLES = 2;
/** Holes of the wrong size are doubted, and have to count all the same. */
const LEAST_CHANCE = 0.3;
/** The inspector can expect this many shots in one hole that is too wide. */
const MOST_SHOTS_IN_A_SINGLE = 3.5;
/** It draws every outline about halfway between the hole's size and the stated one. */
const OUTLINE_GAIN = 2;
const TOLERATED = 1.14;
const WIDEST = 1.4;

const isSingle = (opening: Opening): boolean =>
  opening.shots < MOST_SHOTS_IN_A_SINGLE && (shotChancesIn(opening)[1] ?? 0) < REPORTED_FROM;

/** How many stated bullets wide the photo's single holes are, or 1 unless they are clearly wider. */
export function holeWidthAmong(openings: Opening[]): number {
  const widths = openings
    .filter((opening) => opening.chance >= LEAST_CHANCE && isSingle(opening))
    .map(({ area }) => 1 + OUTLINE_GAIN * (Math.sqrt(area) - 1))
    .sort((a, b) => a - b);
  if (widths.length < FEWEST_HOLES) return 1;
  // Tears and hidden shots only ever widen a hole, so the narrower ones tell the truth.
  const width = widths[(widths.length - 1) >> 2]!;
  return width > TOLERATED ? Math.min(WIDEST, width) : 1;
}
