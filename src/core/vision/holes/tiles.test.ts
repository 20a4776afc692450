import fc from 'fast-check';
import { TILE_PX } from './network';
import { tilesOver } from './tiles';

const side = fc.integer({ min: 1, max: 1200 }).map((cells) => 2 * cells);

test('tiles answer for every cell once, and never for their own inner edges', () => {
  fc.assert(
    fc.property(side, side, (width, height) => {
      const tiles = tilesOver({ width, height });
      expect(tiles.reduce((sum, { keep }) => sum + keep.width * keep.height, 0)).toBe(width * height);
      for (const { origin, keep } of tiles) {
        expect(keep.x - origin.x).toBeGreaterThanOrEqual(keep.x ? 14 : 0);
        const end = keep.y + keep.height;
        expect(origin.y + TILE_PX - end).toBeGreaterThanOrEqual(end < height ? 14 : 0);
      }
    }),
    { seed: 1 },
  );
});
