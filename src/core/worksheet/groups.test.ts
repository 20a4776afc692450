import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { changeLoads, lowerShotsFired, markRestOffPaper, raiseShotsFired, tallyOf } from './bulls';
import { groupsOf, joinTargets, matchToStored } from './groups';
import { withProgress } from './newWorksheet';
import { addShot, dropLeastCertain, moveToBull, withFoundHoles } from './shots';
import { fiveSpot } from './testing/makeWorksheet';

const LOADS = [null, randomUUID(), randomUUID()];
const bull = fc.record({
  holes: fc.integer({ min: 0, max: 4 }),
  shotsFired: fc.integer({ min: 1, max: 6 }),
  ammoId: fc.constantFrom(...LOADS),
});

test('a saved sheet that is opened and saved again gives the same targets, and loses no hole', () => {
  fc.assert(
    fc.property(
      fc.array(bull, { minLength: 5, maxLength: 5 }),
      fc.constantFrom(true, false, null),
      (bulls, combine) => {
        fc.pre(bulls.some(({ holes }) => holes > 0));
        const drawn = changeLoads(fiveSpot(bulls.map(({ holes }) => holes)), ({ index }) => bulls[index]);
        const saved = matchToStored(groupsOf(withProgress(drawn, { combine })), [], randomUUID);
        expect(saved.flatMap(({ shots }) => shots)).toHaveLength(drawn.shots.length);
        expect(matchToStored(groupsOf(joinTargets([...saved].reverse())), saved, randomUUID)).toEqual(saved);
      },
    ),
    { seed: 5 },
  );
});

test('unshot bulls are skipped, and one shot at each bull is one group, measured from each aim', () => {
  expect(groupsOf(fiveSpot([3, 0, 3, 0, 0])).map(({ shotsFired }) => shotsFired)).toEqual([3, 3]);
  const [combined, ...others] = groupsOf(fiveSpot([1, 1, 1, 1, 1], { shotsFired: 1 }));
  expect(others).toEqual([]);
  expect(combined).toMatchObject({ shotsFired: 5, metrics: { esIn: expect.closeTo(0.04, 9) } });
});

test("one bull's surplus does not hide another's shortage, and each remedy mends only its own", () => {
  const sheet = fiveSpot([4, 2]);
  expect(tallyOf(sheet)).toMatchObject({ holes: 6, fired: 6, missing: 1, surplus: 1 });
  expect(tallyOf(raiseShotsFired(sheet))).toMatchObject({ fired: 7, missing: 1, surplus: 0 });
  expect(tallyOf(lowerShotsFired(sheet))).toMatchObject({ fired: 5, missing: 0, surplus: 1 });
  expect(tallyOf(moveToBull(sheet, 0, 1))).toMatchObject({ missing: 0, surplus: 0 });
});

test('a shot that turns up on the paper is no longer off it', () => {
  const sheet = markRestOffPaper(fiveSpot([2]));
  expect(tallyOf(sheet)).toMatchObject({ offPaper: 1, missing: 0 });
  expect(tallyOf(addShot(sheet, sheet.aims[0]))).toMatchObject({ offPaper: 0, surplus: 0 });
});

test("the least certain hole is dropped, never the widest or the user's own", () => {
  const found = fiveSpot([3]);
  const wide = { x: found.aims[0].x - 90, y: found.aims[0].y };
  const kept = dropLeastCertain(addShot(found, wide)).shots;
  expect(kept.map(({ confidence }) => confidence)).toEqual([0.98, 0.99, null]);
});

test('a new search keeps the holes that the user placed, and does not double them', () => {
  const placed = addShot(fiveSpot([]), { x: 550, y: 750 });
  const hole = { confidence: 0.9, estimated: false, y: 750 };
  const { shots } = withFoundHoles(placed, [
    { ...hole, x: 553 },
    { ...hole, x: 600 },
  ]);
  expect(shots.map(({ x, source }) => [x, source])).toEqual([
    [550, 'user'],
    [600, 'ai'],
  ]);
});
