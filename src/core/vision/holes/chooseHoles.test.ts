import { distance } from '@/core/geometry/points';
import { chooseHoles } from './chooseHoles';
import { DOUBTFUL_BELOW } from './confidence';
import { mapOfShots } from './testing/mapOfShots';

const peaksOf = (...confidences) =>
  confidences.map((confidence, index) => ({ x: 20 + 35 * index, y: 50, confidence }));
const choose = (peaks, shotsFired) => chooseHoles(peaks, mapOfShots(peaks), shotsFired);

test('the count drops a doubtful hole but never a confident one', () => {
  const peaks = peaksOf(0.9, 0.85, 0.52);
  expect(choose(peaks).map(({ confidence }) => confidence < DOUBTFUL_BELOW)).toEqual([false, false, true]);
  expect(choose(peaks, 2)).toHaveLength(2);
  expect(choose(peaks, 1)).toHaveLength(2);
});

test('the count admits a weak peak but not a hopeless one', () => {
  const peaks = peaksOf(0.9, 0.3, 0.05);
  expect(choose(peaks)).toHaveLength(1);
  expect(choose(peaks, 5)).toHaveLength(2);
});

test('a lobe that no peak explains gets one estimated shot, and only when shots are missing', () => {
  const seen = [{ x: 50, y: 50, confidence: 0.9 }];
  const lobe = { x: 59, y: 53 };
  const map = mapOfShots([...seen, lobe]);
  const [, fitted, ...rest] = chooseHoles(seen, map, 5);
  expect(distance(fitted, lobe)).toBeLessThan(2);
  expect(fitted.estimated).toBe(true);
  expect(fitted.confidence).toBeLessThan(DOUBTFUL_BELOW);
  expect(rest).toEqual([]);
  expect(chooseHoles(seen, map)).toHaveLength(1);
});

test('a round hole is one shot, even when it is a quarter wider than the bullet', () => {
  const seen = [{ x: 50, y: 50, confidence: 0.9 }];
  expect(chooseHoles(seen, mapOfShots(seen, { radius: 10 }), 5)).toHaveLength(1);
});
