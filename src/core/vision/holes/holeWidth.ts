import type { AnswerMap } from './answerMap';
import { REPORTED_FROM } from './confidence';
import { CELLS_PER_BULLET, outlinesAround } from './outlines';
import type { Peak } from './peaks';

const FEWEST_HOLES = 2;
/** The network copes with holes up to this much wider than it expects, and then starts to see two in each. */
const TOLERATED = 1.13;
const WIDEST = 1.4;
/** It draws small holes nearly full size, so an outline this narrow means holes of about `NARROW`. */
const NARROWEST_OUTLINE = 0.96;
const NARROW = 0.85;

/** How many stated bullets wide the photo's single holes are, or 1 when that is near enough or cannot be told. */
export function holeWidthIn(map: AnswerMap, peaks: Peak[]): number {
  const openings = outlinesAround(
    map,
    peaks.filter(({ confidence }) => confidence >= REPORTED_FROM),
  );
  const sizes = openings
    .filter(({ seeds }) => seeds.length === 1)
    .map(({ cells }) => cells.length)
    .sort((a, b) => a - b);
  if (sizes.length < Math.max(FEWEST_HOLES, openings.length / 3)) return 1;
  const width = Math.sqrt((sizes[(sizes.length - 1) >> 1] ?? 0) / CELLS_PER_BULLET);
  if (width < NARROWEST_OUTLINE) return NARROW;
  return width > TOLERATED ? Math.min(WIDEST, width) : 1;
}
