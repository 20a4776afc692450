import { sumBy } from '@/utils/sumBy';
import { keyOf, NEXT_ROW, type AnswerMap, type Cell } from './answerMap';
import { chanceOfHole } from './confidence';
import { INSPECTOR } from './network';
import type { Lead } from './sweep';

const { bulletPx, cellPx } = INSPECTOR;
const CELLS_PER_BULLET = Math.PI * (bulletPx / 2 / cellPx) ** 2;
const NEIGHBOURS = [-NEXT_ROW, -1, 1, NEXT_ROW];
const LEAST_COVER = 0.1;
/** As a share of the top cover of the lower patch. */
const JOINED_FROM = 0.75;

/** One gap in the paper, which any number of shots may have made. */
export interface Opening {
  /** Most surely shot away first. */
  cells: Cell[];
  leads: Lead[];
  /** The chance that it is a bullet hole at all. */
  chance: number;
  /** How many shots the inspector expects in it, if it is one. */
  shots: number;
  /** In bullets' cross-sections. */
  area: number;
}

/**
 * Grows patches from the most surely covered cells down. Two that meet become one only where the cover between them
 * is high, so that a doubtful mark beside a hole is judged on its own.
 */
function patchesIn(map: AnswerMap): Cell[][] {
  const covered = [...map]
    .filter(([, { cover }]) => cover >= LEAST_COVER)
    .sort(([, a], [, b]) => b.cover - a.cover);
  const parents = new Map<number, number>();
  const topOf = (key: number): number => (parents.get(key) === key ? key : topOf(parents.get(key)!));
  const coverAt = (key: number): number => map.get(key)!.cover;
  for (const [key, { cover }] of covered) {
    const near = NEIGHBOURS.map((step) => key + step).filter((other) => parents.has(other));
    const [uphill = key, ...others] = near.sort((a, b) => coverAt(b) - coverAt(a)).map(topOf);
    parents.set(key, uphill);
    for (const other of others) {
      const [higher, lower] = [topOf(key), topOf(other)].sort((a, b) => coverAt(b) - coverAt(a)) as [
        number,
        number,
      ];
      if (cover >= JOINED_FROM * coverAt(lower)) parents.set(lower, higher);
    }
  }
  const patches = new Map<number, Cell[]>();
  for (const [key, cell] of covered) {
    const top = topOf(key);
    if (!patches.get(top)?.push(cell)) patches.set(top, [cell]);
  }
  return [...patches.values()];
}

export function openingsIn(map: AnswerMap, allLeads: Lead[]): Opening[] {
  const leadsByCell = new Map(allLeads.map((lead) => [keyOf(lead), lead]));
  return patchesIn(map).flatMap((cells) => {
    const topCover = cells[0]!.cover;
    const leads = cells.flatMap((cell) => leadsByCell.get(keyOf(cell)) ?? []);
    if (!leads.length) return [];
    return {
      cells,
      leads,
      chance: chanceOfHole(topCover, Math.max(...leads.map(({ heat }) => heat))),
      shots: sumBy(cells, ({ share }) => share) / topCover,
      area: sumBy(cells, ({ cover }) => cover) / topCover / CELLS_PER_BULLET,
    };
  });
}
