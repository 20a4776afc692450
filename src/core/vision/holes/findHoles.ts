import { chain, project, translation } from '@/core/geometry/transform';
import type { FoundHole, HoleSearch, Photo } from '@/types/vision.types';
import { emptyMap, pasteTile, type AnswerMap } from './answerMap';
import { chooseHoles } from './chooseHoles';
import { TILE_PX, type HoleNetwork } from './network';
import { findPeaks, type Peak } from './peaks';
import { searchAreaOf } from './searchArea';
import { blendViews, drawViews, spotsToRecheck } from './secondLook';
import { tilesOver } from './tiles';

const TILE = { width: TILE_PX, height: TILE_PX };
/** The second look takes about as long as this many tiles. */
const SECOND_LOOK_TILES = 2;

const letScreenUpdate = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Finds bullet holes, most certain first. Throws a sentence for the user when the search is past a limit. */
export async function findHoles(
  photo: Photo,
  network: HoleNetwork,
  search: HoleSearch,
): Promise<FoundHole[]> {
  const area = searchAreaOf(photo, search);
  const peaksIn = (map: AnswerMap): Peak[] => findPeaks(map).filter(area.includes);
  const map = emptyMap(area);
  const tiles = tilesOver(area);
  for (const [index, tile] of tiles.entries()) {
    const { rgba } = await photo.render(
      chain(area.fromPhoto, translation(-tile.origin.x, -tile.origin.y)),
      TILE,
    );
    pasteTile(map, tile, await network.run(rgba));
    search.onProgress?.((index + 1) / (tiles.length + SECOND_LOOK_TILES));
    await letScreenUpdate();
  }

  const weights = new Map<number, number>();
  for (const spots of spotsToRecheck(peaksIn(map))) {
    blendViews(map, weights, spots, await network.run(await drawViews(photo, area.fromPhoto, spots)));
    await letScreenUpdate();
  }

  const holes = chooseHoles(peaksIn(map), map, search.shotsFired).filter(area.includes);
  search.onProgress?.(1);
  return holes.map((hole) => ({ ...hole, ...project(area.toSheet, hole) }));
}
