import { distance } from '@/core/geometry/points';
import type { FoundHole } from '@/types/vision.types';
import type { AnswerMap } from './answerMap';
import { DOUBTFUL_BELOW, PLAUSIBLE_FROM, REPORTED_FROM } from './confidence';
import { CELLS_PER_BULLET, outlinesAround, type Cell } from './outlines';
import type { Peak } from './peaks';
import { fitOneMore } from './raggedHole';

const AGREE_PX = 1.5;

const isLikely = ({ confidence }: FoundHole): boolean => confidence >= REPORTED_FROM;

/** The holes taken so far from one opening in the paper. */
interface Opening {
  cells: Cell[];
  peaks: FoundHole[];
  holes: FoundHole[];
}

/** What an opening would hold with one more shot, and how well the picture supports that. */
interface Offer {
  holes: FoundHole[];
  confidence: number;
}

function offerOf(map: AnswerMap, { cells, peaks, holes }: Opening, cellsPerHole: number): Offer | null {
  if (!holes.length) {
    const [surest] = peaks;
    return surest && surest.confidence >= PLAUSIBLE_FROM
      ? { holes: [surest], confidence: surest.confidence }
      : null;
  }
  const fit = fitOneMore(map, cells, holes, cellsPerHole);
  if (!fit) return null;
  const confidence = Math.min(REPORTED_FROM, fit.support);
  return {
    confidence,
    holes: fit.shots.map((shot, index) => {
      // A peak is more exact than the fit wherever the two agree.
      const { x, y } = peaks.find((peak) => distance(peak, shot) < AGREE_PX) ?? shot;
      return { ...(holes[index] ?? { confidence, estimated: true }), x, y };
    }),
  };
}

/** Where every hole is wider than the stated bullet, that alone is no sign of a second shot. */
function usualSizeOf(openings: Opening[]): number {
  const sizes = openings
    .filter(({ holes }) => holes.length === 1)
    .map(({ cells }) => cells.length)
    .sort((a, b) => a - b);
  const lowerMedian = sizes.length > 1 ? sizes[(sizes.length - 1) >> 1] : 0;
  return Math.max(CELLS_PER_BULLET, lowerMedian ?? 0);
}

/** Adds the best supported shot, again and again, until the count is met or nothing supports another. */
function makeUpCount(candidates: FoundHole[], map: AnswerMap, missing: number): FoundHole[] {
  const found = outlinesAround(map, candidates).map(({ cells, seeds }) => ({
    cells,
    peaks: seeds,
    holes: seeds.filter(isLikely),
  }));
  const cellsPerHole = usualSizeOf(found);
  const openings = found.map((opening) => ({ ...opening, offer: offerOf(map, opening, cellsPerHole) }));
  for (let added = 0; added < missing; added++) {
    const [best] = [...openings].sort((a, b) => (b.offer?.confidence ?? 0) - (a.offer?.confidence ?? 0));
    if (!best?.offer) break;
    best.holes = best.offer.holes;
    best.offer = offerOf(map, best, cellsPerHole);
  }
  return openings.flatMap(({ holes }) => holes).sort((a, b) => b.confidence - a.confidence);
}

/**
 * Turns peaks, most certain first, into holes. A shot count settles the doubtful ones, but a confident hole is
 * never dropped for it and none is added that the picture does not support.
 */
export function chooseHoles(peaks: Peak[], map: AnswerMap, shotsFired?: number): FoundHole[] {
  const candidates = peaks.map(({ x, y, confidence }) => ({ x, y, confidence, estimated: false }));
  const likely = candidates.filter(isLikely);
  if (!shotsFired) return likely;
  if (likely.length >= shotsFired)
    return likely.filter(({ confidence }, rank) => rank < shotsFired || confidence >= DOUBTFUL_BELOW);
  return makeUpCount(candidates, map, shotsFired - likely.length);
}
