import { holeWidthIn } from './holeWidth';
import { findPeaks } from './peaks';
import { mapOfShots } from './testing/mapOfShots';

function widthOf(radius, count = 3) {
  const shots = Array.from({ length: count }, (_, index) => ({ x: 31 + 50 * index, y: 51 }));
  const map = mapOfShots(shots, { radius });
  return holeWidthIn(map, findPeaks(map));
}

test('holes clearly wider or narrower than the stated bullet ask for a search at their own size', () => {
  expect(widthOf(8)).toBe(1);
  expect(Math.abs(widthOf(10) - 1.25)).toBeLessThan(0.1);
  expect(widthOf(7)).toBeLessThan(0.9);
});

test('one hole is too few to tell the size', () => {
  expect(widthOf(10, 1)).toBe(1);
});
