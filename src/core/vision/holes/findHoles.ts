import { chain, project, translation } from '@/core/geometry/transform';
import type { FoundHole, HoleSearch, Photo } from '@/types/vision.types';
import { emptyMap, pasteTile, type AnswerMap } from './answerMap';
import { chooseHoles } from './chooseHoles';
import { holeWidthIn } from './holeWidth';
import { TILE_PX, type HoleNetwork } from './network';
import { findPeaks, type Peak } from './peaks';
import { searchAreaOf, type SearchArea } from './searchArea';
import { blendViews, drawViews, spotsToRecheck } from './secondLook';
import { tilesOver } from './tiles';

const TILE = { width: TILE_PX, height: TILE_PX };
/** The second look takes about as long as this many tiles. */
const SECOND_LOOK_TILES = 2;

const letScreenUpdate = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

async function firstLook(
  photo: Photo,
  network: HoleNetwork,
  area: SearchArea,
  onProgress?: (done: number) => void,
): Promise<AnswerMap> {
  const map = emptyMap(area);
  const tiles = tilesOver(area);
  for (const [index, tile] of tiles.entries()) {
    const { rgba } = await photo.render(
      chain(area.fromPhoto, translation(-tile.origin.x, -tile.origin.y)),
      TILE,
    );
    pasteTile(map, tile, await network.run(rgba));
    onProgress?.((index + 1) / (tiles.length + SECOND_LOOK_TILES));
    await letScreenUpdate();
  }
  return map;
}

/** Finds bullet holes, most certain first. Throws a sentence for the user when the search is past a limit. */
export async function findHoles(
  photo: Photo,
  network: HoleNetwork,
  search: HoleSearch,
): Promise<FoundHole[]> {
  let area = searchAreaOf(photo, search);
  let map = await firstLook(photo, network, area, search.onProgress);
  const peaks = (): Peak[] => findPeaks(map).filter(area.includes);
  const holeWidth = holeWidthIn(map, peaks());
  if (holeWidth !== 1) {
    area = searchAreaOf(photo, search, holeWidth);
    map = await firstLook(photo, network, area);
  }

  const weights = new Map<number, number>();
  for (const spots of spotsToRecheck(peaks())) {
    blendViews(map, weights, spots, await network.run(await drawViews(photo, area.fromPhoto, spots)));
    await letScreenUpdate();
  }

  const holes = chooseHoles(peaks(), map, search.shotsFired).filter(area.includes);
  search.onProgress?.(1);
  return holes.map((hole) => ({ ...hole, ...project(area.toSheet, hole) }));
}
