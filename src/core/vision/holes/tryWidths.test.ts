import { IDENTITY } from '@/core/geometry/transform';
import { keyOf } from './answerMap';
import { tryWidths } from './tryWidths';

/** Takes the inspector's log-odds for each of the scout's marks, by the width that it is shown them at. */
function widthFor(oddsAt) {
  const leads = oddsAt[1].map((_, index) => ({ x: 50 + 100 * index, y: 50, heat: 0.9 }));
  const inspect = async ([scale], map, { spot }) => {
    const odds = oddsAt[Number((1 / scale).toFixed(1))][Math.floor(spot.x / scale / 100)];
    map.set(keyOf(spot), { cover: 1 / (1 + Math.exp(-odds)) });
  };
  const seen = new Map();
  for (const spot of leads) inspect(IDENTITY, seen, { spot });
  return tryWidths(inspect, IDENTITY, seen, leads);
}

test.each([
  ['two plain holes need no further look', { 1: [7, 7, -3] }, 1],
  ['doubted holes are plain as wider ones', { 1: [1, 0, -1], 1.3: [5, 5, 4], 0.8: [-3, -3, -3] }, 1.3],
  ['doubted holes are plain as narrower ones', { 1: [2, 2, 1], 1.3: [-3, -3, -3], 0.8: [6, 5, 5] }, 0.8],
  [
    'enlarged specks do not outvote holes',
    { 1: [7, 5, -3, -3, -3], 1.3: [3, 2, -5, -5, -5], 0.8: [4, 3, 3, 3, 3] },
    1,
  ],
  ['enlarged specks on an unshot target change nothing', { 1: [-2, -2], 1.3: [-5, -5], 0.8: [3, 3] }, 1],
])('%s', async (_, oddsAt, width) => {
  expect(await widthFor(oddsAt)).toBe(width);
});
