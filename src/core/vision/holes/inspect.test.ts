import { distance } from '@/core/geometry/points';
import { chain, IDENTITY, project, rotation, scaling } from '@/core/geometry/transform';
import { inspect } from './inspect';

const SHOT = { x: 107, y: 95 };

test('turned and mirrored views land on the same cells and point to the same shot', async () => {
  let shown;
  const photo = { render: async (transform) => ({ rgba: (shown = project(transform, SHOT)) }) };
  const pointAtShot = async () =>
    Array.from({ length: 256 }, (_, cell) => {
      const [across, down] = [shown.x - 18 - 4 * (cell % 16), shown.y - 18 - 4 * (cell >> 4)];
      return [0, Math.hypot(across, down) / 100, across, down, 1];
    }).flat();
  const map = new Map();
  for (const view of [IDENTITY, rotation(Math.PI / 2), chain(rotation(Math.PI / 2), scaling(-1, 1))])
    await inspect(photo, pointAtShot, IDENTITY, map, { spot: { x: 101, y: 99 }, view });

  expect(map.size).toBe(256);
  for (const cell of map.values()) {
    expect(distance(cell.nearestShot, SHOT)).toBeCloseTo(0);
    expect(100 * cell.cover).toBeCloseTo(distance(cell, SHOT));
  }
});
