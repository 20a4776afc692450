import type { FoundHole } from '@/types/vision.types';
import { arrange, pinpoint } from './arrange';
import { DOUBTFUL_BELOW, REPORTED_FROM } from './confidence';
import type { Opening } from './openings';
import { shotChancesIn } from './shotChances';

const shotsIn = ({ cells }: Opening, chances: number[]): FoundHole[] =>
  arrange(cells, chances.length).map((shot, index) => {
    const confidence = chances[index]!;
    return { ...pinpoint(cells, shot), confidence, estimated: index > 0 && confidence < REPORTED_FROM };
  });

/** Most certain first. A shot count admits plausible holes up to it, and drops only doubtful ones beyond it. */
export function chooseHoles(openings: Opening[], shotsFired?: number): FoundHole[] {
  const least = (rank: number): number => {
    if (!shotsFired) return REPORTED_FROM;
    return rank < shotsFired ? 0 : DOUBTFUL_BELOW;
  };
  const chosen = new Map<Opening, number[]>();
  openings
    .flatMap((opening) => shotChancesIn(opening).map((chance) => ({ opening, chance })))
    .sort((a, b) => b.chance - a.chance)
    .filter(({ chance }, rank) => chance >= least(rank))
    .forEach(({ opening, chance }) => chosen.set(opening, [...(chosen.get(opening) ?? []), chance]));
  return [...chosen]
    .flatMap(([opening, chances]) => shotsIn(opening, chances))
    .sort((a, b) => b.confidence - a.confidence);
}
