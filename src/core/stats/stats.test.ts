import fc from 'fast-check';
import { decisive, judge } from './judge';
import { pool, sumsOf } from './pool';
import { estimateSigma } from './sigma';
import { seededShooter } from './testing/shooter';
import { fitTrend } from './trend';
import { zeroMargin } from './zeroMargin';

const points = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const SQUARE = points([1, 1], [1, -1], [-1, 1], [-1, -1]);

test('σ, its interval and the margin of a zero match the tables', () => {
  // SS = 8 on 6 degrees of freedom: c = 0.95937, χ² = 1.2373 and 14.4494, t = 2.4469.
  const { value, interval } = estimateSigma(sumsOf(SQUARE));
  expect([value, ...interval]).toEqual([1.2036, 0.7441, 2.5427].map((figure) => expect.closeTo(figure, 3)));
  expect(zeroMargin(SQUARE)).toBeCloseTo(1.4127, 3);
});

test('one shot has no σ and no margin, and adds nothing to a comparison', () => {
  const single = sumsOf(points([3, 4]));
  expect(estimateSigma(single)).toBeNull();
  expect(zeroMargin(points([3, 4]))).toBeNull();
  const { group } = seededShooter(1);
  const [a, b] = [sumsOf(group(9, 1)), sumsOf(group(9, 2))];
  expect(judge([[pool([a, single, single]), b]]).p).toBeCloseTo(judge([[a, b]]).p, 12);
});

test('a pair of two-shot groups names no winner', () => {
  expect(judge([[sumsOf(points([0, 0], [0.01, 0])), sumsOf(points([0, 0], [5, 0]))]]).p).toBe(1);
});

test('a judgement ignores scale, point of impact and the order of the sides', () => {
  const sizes = fc.array(fc.integer({ min: 3, max: 12 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.nat(), sizes, fc.integer({ min: 1, max: 50 }), (seed, counts, factor) => {
      const { group } = seededShooter(seed);
      const shot = counts.map((count) => [group(count, 1), group(count + 2, 1.5)]);
      const moved = (shots) => sumsOf(shots.map(({ x, y }) => ({ x: x * factor + 7, y: y * factor - 3 })));
      const plain = judge(shot.map(([a, b]) => [sumsOf(a), sumsOf(b)]));
      const turned = judge(shot.map(([a, b]) => [moved(b), moved(a)]));
      expect(turned.p).toBeCloseTo(plain.p, 8);
      expect(turned.ratio.value * plain.ratio.value).toBeCloseTo(1, 8);
      expect(turned.ratio.interval()[0] * plain.ratio.interval()[1]).toBeCloseTo(1, 8);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("Holm's correction stops at the first miss", () => {
  const kept = (...ps) => decisive(ps.map((p) => ({ p }))).map(({ p }) => p);
  expect(kept(0.04, 0.01, 0.02)).toEqual([0.01, 0.02, 0.04]);
  expect(kept(0.04, 0.01, 0.03)).toEqual([0.01]);
  expect(kept(0.02, 0.02, 0.02)).toEqual([]);
});

test('a trend needs three sessions that span some time at one distance', () => {
  const outing = (time, distanceYd = 100, size = 1) => ({
    ...sumsOf(SQUARE.map(({ x, y }) => ({ x: x * size, y: y * size }))),
    time,
    distanceYd,
  });
  expect(fitTrend([outing(0), outing(1)])).toBeNull();
  expect(fitTrend([outing(5), outing(5), outing(5)])).toBeNull();
  expect(fitTrend([outing(0, 50), outing(1, 100), outing(2, 200)])).toBeNull();
  expect(fitTrend([outing(0, 100, 1), outing(1, 100, 2), outing(2, 100, 4)]).change.value).toBeCloseTo(4, 9);
});
