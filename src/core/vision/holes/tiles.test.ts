import fc from 'fast-check';
import { SCOUT } from './network';
import { tilesOver } from './tiles';

const side = fc.integer({ min: 1, max: 600 }).map((cells) => SCOUT.cellPx * cells);

test('tiles answer for every cell once, and never for their own inner edges', () => {
  fc.assert(
    fc.property(side, side, (width, height) => {
      const tiles = tilesOver({ width, height });
      expect(tiles.reduce((sum, { keep }) => sum + keep.width * keep.height, 0)).toBe(width * height);
      for (const { origin, keep } of tiles) {
        expect(keep.x - origin.x).toBeGreaterThanOrEqual(keep.x ? 4 : 0);
        const end = keep.y + keep.height;
        expect(origin.y + SCOUT.sidePx - end).toBeGreaterThanOrEqual(end < height ? 4 : 0);
      }
    }),
    { seed: 1 },
  );
});
