import fc from 'fast-check';
import { chain, invert, project, rotation, scaleAt, scaling, translation } from './transform';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('chained steps apply in order', () => {
  expect(project(chain(translation(1, 0), scaling(10)), { x: 1, y: 2 })).toEqual({ x: 20, y: 20 });
});

test('an inverse undoes its transform, and scale survives turning', () => {
  fc.assert(
    fc.property(between(-3, 3), between(0.1, 10), between(-500, 500), (angle, scale, x) => {
      const transform = chain(rotation(angle), scaling(scale), translation(x, 7));
      const back = project(invert(transform), project(transform, { x, y: 3 }));
      expect(back.x).toBeCloseTo(x, 6);
      expect(back.y).toBeCloseTo(3, 6);
      expect(scaleAt(transform, { x, y: 3 })).toBeCloseTo(scale, 6);
    }),
    { seed: 1 },
  );
});
