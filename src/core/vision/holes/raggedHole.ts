import { distance } from '@/core/geometry/points';
import type { Point } from '@/types/geometry.types';
import { answerAt, CENTRE, COVER, type AnswerMap } from './answerMap';
import { BULLET_AT_NETWORK } from './network';
import type { Cell } from './outlines';

/** The network's belief in a centre counts only above this. */
const NOISE = 0.05;
/** A fitted shot needs at least this much of that belief. */
const LEAST_SUPPORT = 0.15;
const CLOSEST_PX = 0.3 * BULLET_AT_NETWORK;
/** Two discs that close cover this many holes' worth of paper, and each further one adds a little more. */
const LEAST_AREA_OF_TWO = 1.42;
const LEAST_AREA_PER_SHOT = 0.25;
const LEAST_COVER = 0.35;
const STARTS = 4;
const ROUNDS = 8;
/** Past this many bullets' worth of missing paper, the outline says nothing about where they went. */
const LARGEST_AREA = 25;

/** Where the shots of one opening lie, and the network's belief in the least likely of them. */
export interface Arrangement {
  shots: Point[];
  support: number;
}

/** Weighted k-means: each shot moves to the middle of the belief that is nearer to it than to any other. */
function settle(cells: Cell[], start: Point[]): { shots: Point[]; scatter: number } {
  let shots = start;
  let scatter = 0;
  for (let round = 0; round < ROUNDS; round++) {
    const sums = shots.map(({ x, y }) => ({ x, y, sumX: 0, sumY: 0, weight: 0 }));
    scatter = 0;
    for (const cell of cells) {
      let nearest = sums[0] as (typeof sums)[number];
      let least = Infinity;
      for (const sum of sums) {
        const squared = (sum.x - cell.x) ** 2 + (sum.y - cell.y) ** 2;
        if (squared < least) {
          least = squared;
          nearest = sum;
        }
      }
      const weight = cell.centre - NOISE;
      nearest.sumX += weight * cell.x;
      nearest.sumY += weight * cell.y;
      nearest.weight += weight;
      scatter += weight * least;
    }
    shots = sums.map(({ x, y, sumX, sumY, weight }) =>
      weight ? { x: sumX / weight, y: sumY / weight } : { x, y },
    );
  }
  return { shots, scatter };
}

/** The likeliest few places, apart from each other, that the known shots leave unexplained. */
function startsFor(cells: Cell[], known: Point[]): Point[] {
  const starts: Point[] = [];
  const promise = (cell: Cell): number =>
    cell.centre * Math.min(BULLET_AT_NETWORK, ...known.map((shot) => distance(shot, cell)));
  for (const { cell } of cells
    .map((cell) => ({ cell, merit: promise(cell) }))
    .sort((a, b) => b.merit - a.merit))
    if (starts.length < STARTS && starts.every((start) => distance(start, cell) > BULLET_AT_NETWORK / 4))
      starts.push(cell);
  return starts;
}

/** Whether the outline has room for a bullet-sized disc at this point. */
function discFits(map: AnswerMap, { x, y }: Point): boolean {
  const radius = 0.35 * BULLET_AT_NETWORK;
  let cover = 0;
  for (let eighth = 0; eighth < 8; eighth++) {
    const angle = (eighth * Math.PI) / 4;
    cover += answerAt(map, { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) }, COVER) / 8;
  }
  return cover >= LEAST_COVER;
}

/**
 * Lays one more bullet-sized disc into an opening, moving the known ones to make room and keeping their order.
 * Null when the outline is too small for it, or the discs would stick out or sit on each other.
 */
export function fitOneMore(
  map: AnswerMap,
  outline: Cell[],
  known: Point[],
  cellsPerHole: number,
): Arrangement | null {
  const area = outline.length / cellsPerHole;
  if (area < LEAST_AREA_OF_TWO + LEAST_AREA_PER_SHOT * (known.length - 1) || area > LARGEST_AREA) return null;
  const cells = outline.filter(({ centre }) => centre > NOISE);
  const apart = (shots: Point[]): boolean =>
    shots.every((a, index) => shots.slice(0, index).every((b) => distance(a, b) >= CLOSEST_PX));
  const [best] = startsFor(cells, known)
    .map((start) => settle(cells, [...known, start]))
    .filter(({ shots }) => apart(shots) && shots.every((shot) => discFits(map, shot)))
    .sort((a, b) => a.scatter - b.scatter);
  if (!best) return null;
  const support = Math.min(...best.shots.map((shot) => answerAt(map, shot, CENTRE)));
  return support >= LEAST_SUPPORT ? { shots: best.shots, support } : null;
}
