import { distance } from '@/core/geometry/points';
import { emptyMap, middleOf } from './answerMap';
import { chooseHoles } from './chooseHoles';
import { DOUBTFUL_BELOW } from './confidence';

/** A map in which bullets of this radius passed through these points. */
function outlineOf(shots, radius = 8) {
  const map = emptyMap({ width: 200, height: 100 });
  for (let cell = 0; cell < map.columns * map.rows; cell++) {
    const point = middleOf(cell % map.columns, Math.floor(cell / map.columns));
    const nearest = Math.min(...shots.map((shot) => distance(shot, point)));
    map.values[2 * cell] = 0.5 * Math.exp(-(nearest ** 2) / 12);
    map.values[2 * cell + 1] = Math.min(1, Math.max(0, 0.5 + (radius - nearest) / 2));
  }
  return map;
}

const peaksOf = (...heights) => heights.map((height, index) => ({ x: 20 + 35 * index, y: 50, height }));
const choose = (peaks, shotsFired) => chooseHoles(peaks, outlineOf(peaks), shotsFired);

test('the count drops a doubtful hole but never a confident one', () => {
  const peaks = peaksOf(0.9, 0.85, 0.52);
  expect(choose(peaks).map(({ confidence }) => confidence < DOUBTFUL_BELOW)).toEqual([false, false, true]);
  expect(choose(peaks, 2)).toHaveLength(2);
  expect(choose(peaks, 1)).toHaveLength(2);
});

test('the count admits a weak peak but not a hopeless one', () => {
  const peaks = peaksOf(0.9, 0.43, 0.21);
  expect(choose(peaks)).toHaveLength(1);
  expect(choose(peaks, 5)).toHaveLength(2);
});

test('a lobe that no peak explains gets one estimated shot, and only when shots are missing', () => {
  const seen = [{ x: 50, y: 50, height: 0.9 }];
  const lobe = { x: 59, y: 53 };
  const map = outlineOf([...seen, lobe]);
  const [, fitted, ...rest] = chooseHoles(seen, map, 5);
  expect(distance(fitted, lobe)).toBeLessThan(2);
  expect(fitted.estimated).toBe(true);
  expect(fitted.confidence).toBeLessThan(DOUBTFUL_BELOW);
  expect(rest).toEqual([]);
  expect(chooseHoles(seen, map)).toHaveLength(1);
});

test('a round hole is one shot, even when it is a quarter wider than the bullet', () => {
  const seen = [{ x: 50, y: 50, height: 0.9 }];
  expect(chooseHoles(seen, outlineOf(seen, 10), 5)).toHaveLength(1);
});
