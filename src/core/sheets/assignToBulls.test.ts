import fc from 'fast-check';
import { assignToBulls } from './assignToBulls';
import { aimsOf } from './layout';

const aims = aimsOf('app_5spot');
const at = (bull, x, y) => ({ x: aims[bull].x + x, y: aims[bull].y + y });
const within = (reach) =>
  fc.record({ x: fc.integer({ min: -reach, max: reach }), y: fc.integer({ min: -reach, max: reach }) });
const sure = (...bulls) => bulls.map((bull) => ({ bull, ambiguous: false }));

test('groups keep their bulls however far the zero is off, even when another bull is nearer', () => {
  fc.assert(
    fc.property(within(220), fc.array(within(40), { minLength: 5, maxLength: 25 }), (zero, misses) => {
      const holes = misses.map(({ x, y }, shot) => at(shot % 5, zero.x + x, zero.y + y));
      expect(assignToBulls(holes, aims)).toEqual(sure(...misses.map((_, shot) => shot % 5)));
    }),
    { seed: 1 },
  );
});

test('a single group goes to the bull that it is near', () => {
  expect(assignToBulls([at(3, 30, -40), at(3, 60, 10), at(3, 5, -70)], aims)).toEqual(sure(3, 3, 3));
});

test('a single group halfway between two bulls is in doubt', () => {
  const holes = [at(2, 95, 110), at(2, 105, 120), at(2, 100, 105)];
  expect(assignToBulls(holes, aims).map(({ ambiguous }) => ambiguous)).toEqual([true, true, true]);
});

test('a wild shot between two bulls is flagged, and moves no other', () => {
  const groups = aims.flatMap((_, bull) => [at(bull, 20, 10), at(bull, -15, -20)]);
  const assigned = assignToBulls([at(2, 95, 110), ...groups], aims);
  expect(assigned[0].ambiguous).toBe(true);
  expect(assigned.slice(1)).toEqual(sure(0, 0, 1, 1, 2, 2, 3, 3, 4, 4));
});

test('one aim takes every hole, and aims on top of each other are in doubt', () => {
  expect(assignToBulls([at(0, 900, 0)], [aims[0]])).toEqual(sure(0));
  expect(assignToBulls([], aims)).toEqual([]);
  expect(assignToBulls([at(0, 50, 0), at(0, 0, 50)], [aims[0], aims[0]])[0]).toEqual({
    bull: 0,
    ambiguous: true,
  });
});
