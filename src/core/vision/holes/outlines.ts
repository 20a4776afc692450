import type { Point } from '@/types/geometry.types';
import { cellAt, CENTRE, COVER, middleOf, type AnswerMap } from './answerMap';
import { BULLET_AT_NETWORK, CELL_PX } from './network';

const INSIDE_FROM = 0.4;
export const CELLS_PER_BULLET = Math.PI * (BULLET_AT_NETWORK / 2 / CELL_PX) ** 2;

/** A cell that a bullet passed through, with the chance that one was centred on it. */
export interface Cell extends Point {
  centre: number;
}

/** One opening in the paper, and the seeds that lie in it. */
export interface Outline<Seed> {
  cells: Cell[];
  seeds: Seed[];
}

/** Groups points by the opening that they lie in. A point in none gets an outline with no cells. */
export function outlinesAround<Seed extends Point>(map: AnswerMap, seeds: Seed[]): Outline<Seed>[] {
  const owners = new Map<number, Outline<Seed>>();
  const outlines: Outline<Seed>[] = [];
  for (const seed of seeds) {
    const start = [Math.floor(seed.x / CELL_PX), Math.floor(seed.y / CELL_PX)] as const;
    const owner = owners.get(start[1] * map.columns + start[0]);
    if (owner) {
      owner.seeds.push(seed);
      continue;
    }
    const outline: Outline<Seed> = { cells: [], seeds: [seed] };
    const waiting = [start];
    for (const [column, row] of waiting) {
      const index = row * map.columns + column;
      if (owners.has(index) || cellAt(map, column, row, COVER) < INSIDE_FROM) continue;
      owners.set(index, outline);
      outline.cells.push({ ...middleOf(column, row), centre: cellAt(map, column, row, CENTRE) });
      waiting.push([column - 1, row], [column + 1, row], [column, row - 1], [column, row + 1]);
    }
    outlines.push(outline);
  }
  return outlines;
}
