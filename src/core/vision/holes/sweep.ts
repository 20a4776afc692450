import { chain, scaling, translation } from '@/core/geometry/transform';
import type { Point } from '@/types/geometry.types';
import type { Photo } from '@/types/vision.types';
import { INSPECTOR, SCOUT, type Network } from './network';
import type { SearchArea } from './searchArea';
import { tilesOver, type Tile } from './tiles';

const ZOOM = INSPECTOR.bulletPx / SCOUT.bulletPx;
const CELLS = SCOUT.sidePx / SCOUT.cellPx;
const LOWEST_LEAD = 0.33;
/** A cell this warm is a lead even beside a warmer one, as in a ragged hole. */
const WARM = 0.5;

/** A place in the search area that may be a hole. */
export interface Lead extends Point {
  heat: number;
}

export const tilesOf = ({ width, height }: SearchArea): Tile[] =>
  tilesOver({ width: width / ZOOM, height: height / ZOOM });

export async function leadsIn(photo: Photo, scout: Network, area: SearchArea, tile: Tile): Promise<Lead[]> {
  const { origin, keep } = tile;
  const { cellPx, sidePx } = SCOUT;
  const toTile = chain(area.fromPhoto, scaling(1 / ZOOM), translation(-origin.x, -origin.y));
  const answers = await scout((await photo.render(toTile, { width: sidePx, height: sidePx })).rgba);
  const leads: Lead[] = [];
  for (let y = keep.y; y < keep.y + keep.height; y += cellPx) {
    let cell = ((y - origin.y) * CELLS + keep.x - origin.x) / cellPx;
    for (let x = keep.x; x < keep.x + keep.width; x += cellPx, cell++) {
      const heat = answers[cell]!;
      if (heat < LOWEST_LEAD) continue;
      if (heat >= WARM || [-1, 1, -CELLS, CELLS].every((step) => heat >= (answers[cell + step] ?? 0)))
        leads.push({ x: (x + cellPx / 2) * ZOOM, y: (y + cellPx / 2) * ZOOM, heat });
    }
  }
  return leads;
}
