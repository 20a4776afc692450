import { chain, invert, translation } from '@/core/geometry/transform';
import type { Matrix, Point } from '@/types/geometry.types';
import type { Photo } from '@/types/vision.types';
import { addAnswer, type AnswerMap } from './answerMap';
import type { Look } from './looks';
import { INSPECTOR, SUM_PER_SHOT, type Network } from './network';

const { sidePx, cellPx, marginPx } = INSPECTOR;
const REACH_PX = sidePx / 2 - marginPx;
const COLUMNS = (2 * REACH_PX) / cellPx;
/** It does nearly as well on a copy of the photo with 16 px to a bullet, which can save decoding a finer one. */
const MOST_ENLARGED = 1.5;

/** The cells of an answer, from its middle. The nearer to that, the more the network saw around them. */
const CELLS = Array.from({ length: COLUMNS ** 2 }, (_, index) => {
  const x = ((index % COLUMNS) + 0.5) * cellPx - REACH_PX;
  const y = (Math.floor(index / COLUMNS) + 0.5) * cellPx - REACH_PX;
  return { x, y, at: index * INSPECTOR.answers, weight: Math.exp((-2 * (x * x + y * y)) / REACH_PX ** 2) };
});

/** Shows the inspector a spot, and averages its answers into the map. */
export async function inspect(
  photo: Photo,
  inspector: Network,
  photoToMap: Matrix,
  map: AnswerMap,
  { spot, view }: Look,
): Promise<void> {
  // On a corner of a cell, the cells of every view fall on those of the map.
  const middle = { x: cellPx * Math.round(spot.x / cellPx), y: cellPx * Math.round(spot.y / cellPx) };
  const toView = chain(translation(-middle.x, -middle.y), view);
  const toCrop = chain(photoToMap, toView, translation(sidePx / 2, sidePx / 2));
  const { rgba } = await photo.render(toCrop, { width: sidePx, height: sidePx }, MOST_ENLARGED);
  const answers = await inspector(rgba);
  const [a, b, c, d, e, f] = invert(toView);
  const onMap = (x: number, y: number): Point => ({ x: a * x + b * y + c, y: d * x + e * y + f });
  for (const cell of CELLS) {
    const { at, weight } = cell;
    const { x, y } = onMap(cell.x, cell.y);
    addAnswer(map, {
      x,
      y,
      share: answers[at]! / SUM_PER_SHOT,
      cover: answers[at + 1]!,
      nearestShot: onMap(cell.x + answers[at + 2]!, cell.y + answers[at + 3]!),
      precision: answers[at + 4]! ** -2,
      weight,
    });
  }
}
