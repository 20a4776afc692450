import { withoutEarlierHoles } from './withoutEarlierHoles';

const BULLET_PX = 30;
const points = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const earlier = points([100, 100], [160, 90], [130, 150], [300, 40]);
const moved = (dx, dy) =>
  earlier.map(({ x, y }, index) => ({ x: x + dx + (index % 2), y: y + dy - (index % 3) }));

test('only the new holes are left, as they were given', () => {
  const fresh = [{ x: 400, y: 400, confidence: 0.9 }];
  expect(withoutEarlierHoles([...moved(2, -3), ...fresh], earlier, BULLET_PX)).toEqual(fresh);
});

test('a new shot that cuts an old hole is kept', () => {
  const fresh = points([111, 104]);
  expect(withoutEarlierHoles([...fresh, ...moved(0, 0)], earlier, BULLET_PX)).toEqual(fresh);
});

test('a shift that all the old holes share is allowed for', () => {
  const fresh = points([98, 99]);
  expect(withoutEarlierHoles([...fresh, ...moved(20, 12)], earlier, BULLET_PX)).toEqual(fresh);
});

test('an old hole that is not seen again takes no new one with it', () => {
  const fresh = points([322, 40]);
  expect(withoutEarlierHoles([...moved(0, 0).slice(0, 3), ...fresh], earlier, BULLET_PX)).toEqual(fresh);
  expect(withoutEarlierHoles(fresh, earlier.slice(3), BULLET_PX)).toEqual(fresh);
  expect(withoutEarlierHoles(fresh, [], BULLET_PX)).toEqual(fresh);
});
