import { distance } from '@/core/geometry/points';
import { chain, project, rotation, scaling, translation } from '@/core/geometry/transform';
import type { Matrix, Point } from '@/types/geometry.types';
import type { Photo } from '@/types/vision.types';
import { answerAt, CENTRE, COVER, middleOf, tileMap, type AnswerMap } from './answerMap';
import { BULLET_AT_NETWORK, CELL_PX, TILE_PX } from './network';
import type { Peak } from './peaks';

const CROP_PX = 64;
const CROPS_ACROSS = TILE_PX / CROP_PX;
/** Answers this near the middle of a crop are used; farther out the network sees the neighbouring crops. */
const TRUSTED_PX = 18;
const SAME_SPOT_PX = 10;
const MOST_SPOTS = 12;
const SURE_PEAK = 0.72;
const EVEN_PEAK = 0.45;

/** Turned and mirrored, so that the network's errors differ from view to view and average out. */
const VIEWS: Matrix[] = [
  rotation(2.4),
  chain(rotation(0.8), scaling(-1, 1)),
  chain(rotation(4.3), scaling(-1, 1)),
  rotation(5.2),
];
const SPOTS_PER_TILE = CROPS_ACROSS ** 2 / VIEWS.length;

/** The places that deserve a second look, a tile's worth at a time: unsure peaks first, then crowded ones. */
export function spotsToRecheck(peaks: Peak[]): Point[][] {
  const crowded = (peak: Peak): boolean =>
    peaks.some((other) => other !== peak && distance(other, peak) < BULLET_AT_NETWORK);
  const spots: Point[] = [];
  const doubt = (peak: Peak): number => Math.abs(peak.height - EVEN_PEAK);
  for (const peak of [...peaks].sort((a, b) => doubt(a) - doubt(b))) {
    if (spots.length === MOST_SPOTS) break;
    if (peak.height >= SURE_PEAK && !crowded(peak)) continue;
    if (spots.every((spot) => distance(spot, peak) > SAME_SPOT_PX)) spots.push(peak);
  }
  return Array.from({ length: Math.ceil(spots.length / SPOTS_PER_TILE) }, (_, index) =>
    spots.slice(index * SPOTS_PER_TILE, (index + 1) * SPOTS_PER_TILE),
  );
}

interface Crop {
  corner: Point;
  fromArea: Matrix;
}

const cropsOf = (spot: Point, place: number): Crop[] =>
  VIEWS.map((view, index) => {
    const slot = place * VIEWS.length + index;
    return {
      corner: { x: (slot % CROPS_ACROSS) * CROP_PX, y: Math.floor(slot / CROPS_ACROSS) * CROP_PX },
      fromArea: chain(translation(-spot.x, -spot.y), view, translation(CROP_PX / 2, CROP_PX / 2)),
    };
  });

/** One tile that holds every view of each spot. */
export async function drawViews(photo: Photo, photoToArea: Matrix, spots: Point[]): Promise<Uint8Array> {
  const tile = new Uint8Array(4 * TILE_PX * TILE_PX);
  for (const { corner, fromArea } of spots.flatMap(cropsOf)) {
    const { rgba } = await photo.render(chain(photoToArea, fromArea), { width: CROP_PX, height: CROP_PX });
    for (let y = 0; y < CROP_PX; y++)
      tile.set(
        rgba.subarray(4 * y * CROP_PX, 4 * (y + 1) * CROP_PX),
        4 * ((corner.y + y) * TILE_PX + corner.x),
      );
  }
  return tile;
}

/** Averages the answers for a tile of views into the map. `weights` holds each cell's weight of views so far. */
export function blendViews(
  map: AnswerMap,
  weights: Map<number, number>,
  spots: Point[],
  answers: Float32Array,
): void {
  const seen = tileMap(answers);
  const reach = TRUSTED_PX / CELL_PX;
  spots.forEach((spot, place) => {
    const toTile = cropsOf(spot, place).map(({ corner, fromArea }) =>
      chain(fromArea, translation(corner.x, corner.y)),
    );
    const [middleColumn, middleRow] = [Math.floor(spot.x / CELL_PX), Math.floor(spot.y / CELL_PX)];
    for (let row = Math.max(0, middleRow - reach); row <= Math.min(map.rows - 1, middleRow + reach); row++)
      for (
        let column = Math.max(0, middleColumn - reach);
        column <= Math.min(map.columns - 1, middleColumn + reach);
        column++
      ) {
        const point = middleOf(column, row);
        // Fading out leaves no step in the map that could pass for a peak.
        const trust = Math.min(1, 2 * (1 - distance(point, spot) / TRUSTED_PX));
        if (trust <= 0) continue;
        const cell = row * map.columns + column;
        const before = weights.get(cell) ?? 1;
        const after = before + trust * VIEWS.length;
        const inViews = toTile.map((transform) => project(transform, point));
        for (const channel of [CENTRE, COVER] as const) {
          const sum = inViews.reduce((total, at) => total + answerAt(seen, at, channel), 0);
          map.values[2 * cell + channel] =
            ((map.values[2 * cell + channel] ?? 0) * before + trust * sum) / after;
        }
        weights.set(cell, after);
      }
  });
}
