import { distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import { emptyMap, middleOf, type AnswerMap } from '../answerMap';

/** The network's answer for bullets of this radius through these points, with this height of peak and of cover. */
export function mapOfShots(shots: Point[], { radius = 8, height = 0.5, cover = 1 } = {}): AnswerMap {
  const map = emptyMap({ width: 200, height: 100 });
  for (let cell = 0; cell < map.columns * map.rows; cell++) {
    const point = middleOf(cell % map.columns, Math.floor(cell / map.columns));
    const nearest = Math.min(...shots.map((shot) => distance(shot, point)));
    map.values[2 * cell] = height * Math.exp(-(nearest ** 2) / 12);
    map.values[2 * cell + 1] = Math.min(cover, Math.max(0, 0.5 + (radius - nearest) / 2));
  }
  return map;
}
