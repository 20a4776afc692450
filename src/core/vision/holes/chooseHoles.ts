import { distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import type { FoundHole } from '@/types/vision.types';
import type { AnswerMap } from './answerMap';
import { confidenceOf, DOUBTFUL_BELOW, PLAUSIBLE_FROM, REPORTED_FROM } from './confidence';
import { BULLET_AT_NETWORK } from './network';
import { CLOSEST_SHOTS_PX, type Peak } from './peaks';
import { fitShotBeside } from './raggedHole';

/** Fills a short count with the best of the weak peaks and of the discs that fit ragged holes. */
function makeUpCount(
  found: FoundHole[],
  weak: FoundHole[],
  map: AnswerMap,
  allowed: (point: Point) => boolean,
  shotsFired: number,
): FoundHole[] {
  const holes = [...found];
  const fitted = new Map<FoundHole, FoundHole[]>();
  const fitBeside = (hole: FoundHole): FoundHole[] => {
    const shot = fitShotBeside(map, hole, holes);
    if (!shot || !allowed(shot)) return [];
    return [{ x: shot.x, y: shot.y, confidence: Math.min(REPORTED_FROM, shot.support), estimated: true }];
  };
  while (holes.length < shotsFired) {
    for (const hole of holes) if (!fitted.has(hole)) fitted.set(hole, fitBeside(hole));
    const free = weak.filter((peak) => holes.every((hole) => distance(hole, peak) >= CLOSEST_SHOTS_PX));
    const [next] = [...free, ...[...fitted.values()].flat()].sort((a, b) => b.confidence - a.confidence);
    if (!next) break;
    holes.push(next);
    for (const hole of holes) if (distance(hole, next) < 2 * BULLET_AT_NETWORK) fitted.delete(hole);
  }
  return holes;
}

/**
 * Turns peaks, highest first, into holes. A shot count settles the doubtful ones, but a confident hole is
 * never dropped for it and none is added that the picture does not support.
 */
export function chooseHoles(
  peaks: Peak[],
  map: AnswerMap,
  allowed: (point: Point) => boolean,
  shotsFired?: number,
): FoundHole[] {
  const candidates = peaks.map(({ x, y, height }) => ({
    x,
    y,
    confidence: confidenceOf(height),
    estimated: false,
  }));
  const likely = candidates.filter(({ confidence }) => confidence >= REPORTED_FROM);
  if (!shotsFired) return likely;
  if (likely.length >= shotsFired)
    return likely.filter(({ confidence }, rank) => rank < shotsFired || confidence >= DOUBTFUL_BELOW);
  const weak = candidates.slice(likely.length).filter(({ confidence }) => confidence >= PLAUSIBLE_FROM);
  return makeUpCount(likely, weak, map, allowed, shotsFired);
}
