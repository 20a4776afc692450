import fc from 'fast-check';
import { distance } from '@/core/geometry/points';
import { chooseHoles } from './chooseHoles';
import { DOUBTFUL_BELOW } from './confidence';
import { openingsOf } from './testing/openingsOf';

const SHOT = { x: 81, y: 79 };
const marksWith = (...chances) =>
  openingsOf(chances.map((_, index) => ({ x: 30 + 50 * index, y: 50 }))).map((opening, index) => ({
    ...opening,
    chance: chances[index],
  }));
const missBy = (holes, shot) => Math.min(...holes.map((hole) => distance(hole, shot)));

test('the count drops a doubtful hole but never a confident one', () => {
  const marks = marksWith(0.9, 0.85, 0.52);
  expect(chooseHoles(marks).map(({ confidence }) => confidence < DOUBTFUL_BELOW)).toEqual([
    false,
    false,
    true,
  ]);
  expect(chooseHoles(marks, 2)).toHaveLength(2);
  expect(chooseHoles(marks, 1)).toHaveLength(2);
});

test('the count admits a weak mark but not a hopeless one', () => {
  const marks = marksWith(0.9, 0.3, 0.01);
  expect(chooseHoles(marks)).toHaveLength(1);
  expect(chooseHoles(marks, 5)).toHaveLength(2);
});

test('a slight lobe gets one estimated shot, and only when shots are missing', () => {
  const lobe = { x: 90, y: 83, share: 0.6 };
  const openings = openingsOf([SHOT, lobe]);
  const [seen, fitted, ...rest] = chooseHoles(openings, 5);
  expect(distance(fitted, lobe)).toBeLessThan(1);
  expect([seen.estimated, fitted.estimated]).toEqual([false, true]);
  expect(fitted.confidence).toBeLessThan(DOUBTFUL_BELOW);
  expect(rest).toEqual([]);
  expect(chooseHoles(openings)).toHaveLength(1);
});

test('a round hole is one shot whatever the count, even when it is a quarter wider than the bullet', () => {
  expect(chooseHoles(openingsOf([{ ...SHOT, radius: 15, share: 1.5 }]), 5)).toHaveLength(1);
});

test('a doubtful mark gains nothing from a hole that it touches', () => {
  const holes = chooseHoles(openingsOf([SHOT, { x: 108, y: 79, cover: 0.7 }]));
  expect(holes).toHaveLength(1);
  expect(missBy(holes, SHOT)).toBeLessThan(0.5);
});

test('flawless answers give back any shots that are half a bullet apart or more', () => {
  const side = fc.integer({ min: 400, max: 1100 }).map((tenths) => tenths / 10);
  const group = fc
    .array(fc.record({ x: side, y: side }), { minLength: 2, maxLength: 12 })
    .map((shots) => shots.filter((shot, index) => missBy(shots.slice(0, index), shot) >= 12));
  fc.assert(
    fc.property(group, (shots) => {
      const holes = chooseHoles(openingsOf(shots), shots.length);
      expect(holes).toHaveLength(shots.length);
      for (const shot of shots) expect(missBy(holes, shot)).toBeLessThan(0.5);
    }),
    { seed: 1, numRuns: 30 },
  );
});
