import fc from 'fast-check';
import { fitHomography } from './homography';
import { cornersOf, distance } from './points';
import { project } from './transform';

const square = cornersOf({ width: 1000, height: 1000 });
const nudge = fc.record({ x: fc.integer({ min: -200, max: 200 }), y: fc.integer({ min: -200, max: 200 }) });

test('four corners land on their partners, and more points give the same transform', () => {
  fc.assert(
    fc.property(fc.array(nudge, { minLength: 4, maxLength: 4 }), (nudges) => {
      const seen = square.map(({ x, y }, i) => ({ x: x + nudges[i].x + 3000, y: y + nudges[i].y }));
      const fit = fitHomography(square, seen);
      square.forEach((corner, i) => expect(distance(project(fit, corner), seen[i])).toBeLessThan(1e-6));

      const more = [...square, { x: 300, y: 650 }, { x: 900, y: 20 }];
      const refit = fitHomography(
        more,
        more.map((point) => project(fit, point)),
      );
      const probe = { x: 123, y: 456 };
      expect(distance(project(refit, probe), project(fit, probe))).toBeLessThan(1e-6);
    }),
    { seed: 1 },
  );
});

const [a, b, c, d] = square;
test.each([
  ['three points', [a, b, c]],
  ['three in line', [a, { x: 500, y: 0 }, b, c]],
  ['one point four times', [a, a, a, a]],
  ['a crossed outline', [a, b, d, { x: 900, y: 1100 }]],
  ['a dented outline', [a, b, { x: 300, y: 300 }, d]],
])('%s has no transform, in either direction', (_name, points) => {
  const partners = square.slice(0, points.length);
  expect(fitHomography(points, partners)).toBeNull();
  expect(fitHomography(partners, points)).toBeNull();
});
