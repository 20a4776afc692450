import { project } from '@/core/geometry/transform';
import type { FoundHole, HoleSearch, Photo } from '@/types/vision.types';
import type { AnswerMap } from './answerMap';
import { chooseHoles } from './chooseHoles';
import { weighByCompany } from './company';
import { holeWidthAmong } from './holeWidth';
import { inspect } from './inspect';
import { firstLooks, secondLooks } from './looks';
import type { HoleNetworks } from './network';
import { openingsIn, type Opening } from './openings';
import { searchAreaOf, type SearchArea } from './searchArea';
import { pacedBy, type Stage } from './stages';
import { leadsIn, tilesOf, type Lead } from './sweep';
import { tryWidths, type Inspect } from './tryWidths';

/** One sweep of the area, with one look at each lead. */
interface Pass {
  area: SearchArea;
  leads: Lead[];
  map: AnswerMap;
  firstOpenings: Opening[];
}

/** The holes for a shot count, or for none. Asking again with another count needs no new search. */
export type Survey = (shotsFired?: number) => FoundHole[];

/** Throws a sentence for the user when the search is past a limit. */
export async function surveyHoles(
  photo: Photo,
  { scout, inspector }: HoleNetworks,
  search: HoleSearch,
): Promise<Survey> {
  const inStage = pacedBy(search.onProgress);
  const inspectOne: Inspect = (...args) => inspect(photo, inspector, ...args);

  async function searchAt(holeWidth: number, sweep: Stage, looking: Stage): Promise<Pass> {
    const area = searchAreaOf(photo, search, holeWidth);
    const swept = await inStage(sweep, tilesOf(area), (tile) => leadsIn(photo, scout, area, tile));
    const leads = swept.flat().filter(area.includes);
    const map: AnswerMap = new Map();
    await inStage(looking, firstLooks(leads), (look) => inspectOne(area.fromPhoto, map, look));
    return { area, leads, map, firstOpenings: openingsIn(map, leads) };
  }

  const stated = await searchAt(1, 'sweep', 'firstLooks');
  const tried = await tryWidths(inspectOne, stated.area.fromPhoto, stated.map, stated.leads);
  const holeWidth = tried === 1 ? holeWidthAmong(stated.firstOpenings) : tried;
  const { area, leads, map, firstOpenings } =
    holeWidth === 1 ? stated : await searchAt(holeWidth, 'resizedSweep', 'resizedLooks');
  await inStage('secondLooks', secondLooks(firstOpenings), (look) => inspectOne(area.fromPhoto, map, look));
  const openings = weighByCompany(openingsIn(map, leads));
  search.onProgress?.(1);

  return (shotsFired) =>
    chooseHoles(openings, shotsFired)
      .filter(area.includes)
      .map((hole) => ({ ...hole, ...project(area.toSheet, hole) }));
}

/** Finds bullet holes, most certain first. */
export const findHoles = async (
  photo: Photo,
  networks: HoleNetworks,
  search: HoleSearch,
): Promise<FoundHole[]> => (await surveyHoles(photo, networks, search))(search.shotsFired);
