import fc from 'fast-check';
import { project, rotation } from '@/core/geometry/transform';
import { scopeCorrection } from './correction';
import { readings } from './formatting';
import { measureGroup } from './group';

const SETUP = { bulletDiameterIn: 0.308, distanceYd: 100 };
const inches = fc.integer({ min: -5000, max: 5000 }).map((thousandths) => thousandths / 1000);
const shots = fc.array(fc.record({ x: inches, y: inches }), { minLength: 2, maxLength: 12 });

test('turning and shifting a group leaves its size alone', () => {
  fc.assert(
    fc.property(shots, inches, (group, turn) => {
      const moved = group.map((shot) => project(rotation(turn), { x: shot.x + turn, y: shot.y }));
      const [before, after] = [measureGroup(group, SETUP), measureGroup(moved, SETUP)];
      expect(after.esIn).toBeCloseTo(before.esIn, 9);
      expect(after.meanRadiusIn).toBeCloseTo(before.meanRadiusIn, 9);
      expect(before.meanRadiusIn).toBeLessThanOrEqual(before.esIn);
    }),
    { seed: 4 },
  );
});

test('an offset reads in every unit with its side, and no side when it rounds to nothing', () => {
  expect(readings(-3.6, 100, { mils: true, metric: true }, 'windage')).toEqual([
    '91.4 mm L',
    '3.44 MOA L',
    '1.00 mil L',
  ]);
  expect(readings(0.001, 100, { mils: false, metric: false }, 'elevation')).toEqual(['0.00 in', '0.00 MOA']);
});

test('the scope is dialled against the offset, and a small offset is within the noise', () => {
  const high = [-0.4, 0, 0.1, 0.5, 1.2].map((x, shot) => ({ x, y: 4.188 + (shot - 2) * 0.1 }));
  expect(scopeCorrection(high, 200, { size: 0.25, unit: 'moa' })).toEqual({
    elevation: { direction: 'Down', clicks: 8, withinNoise: false },
    windage: { direction: 'Left', clicks: 1, withinNoise: true },
  });
  expect(scopeCorrection([{ x: -3.6, y: -1.8 }], 100, { size: 0.1, unit: 'mil' })).toEqual({
    elevation: { direction: 'Up', clicks: 5, withinNoise: null },
    windage: { direction: 'Right', clicks: 10, withinNoise: null },
  });
});
