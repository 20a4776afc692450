import { holeWidthAmong } from './holeWidth';
import { openingsOf } from './testing/openingsOf';

const rowOf = (...radii) => radii.map((radius, index) => ({ x: 41 + 70 * index, y: 79, radius }));
const widthOf = (shots) => holeWidthAmong(openingsOf(shots));

test('holes that are all too wide correct the stated bullet', () => {
  expect(widthOf(rowOf(12, 12, 12))).toBe(1);
  expect(widthOf(rowOf(13.5, 13.5, 13.5))).toBeCloseTo(1.26, 1);
});

test('one odd hole, torn holes and overlapping pairs say nothing about the bullet', () => {
  expect(widthOf(rowOf(15))).toBe(1);
  expect(widthOf(rowOf(12, 15, 15))).toBe(1);
  expect(widthOf(rowOf(12, 12).flatMap((shot) => [shot, { ...shot, x: shot.x + 16 }]))).toBe(1);
});
