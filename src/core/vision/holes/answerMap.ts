import type { Point } from '@/types/geometry.types';
import { INSPECTOR } from './network';

/** Keys of cells one above the other differ by this. It is more than the cells across the widest search area. */
export const NEXT_ROW = 2 ** 16;

/** What the inspector says about one cell, whose middle is the point. */
export interface Cell extends Point {
  /** Its part of the shots to expect. */
  share: number;
  /** The chance that a bullet passed through it. */
  cover: number;
  nearestShot: Point;
  /** How exact `nearestShot` is, as one over its squared error. */
  precision: number;
  /** How much looking these answers are the mean of. */
  weight: number;
}

/** The cells that the inspector has seen. */
export type AnswerMap = Map<number, Cell>;

export const keyOf = ({ x, y }: Point): number =>
  Math.floor(y / INSPECTOR.cellPx) * NEXT_ROW + Math.floor(x / INSPECTOR.cellPx);

/** Averages one more answer into the map. */
export function addAnswer(map: AnswerMap, answer: Cell): void {
  const key = keyOf(answer);
  const cell = map.get(key);
  if (!cell) {
    map.set(key, answer);
    return;
  }
  cell.weight += answer.weight;
  const part = answer.weight / cell.weight;
  cell.share += part * (answer.share - cell.share);
  cell.cover += part * (answer.cover - cell.cover);
  cell.precision += part * (answer.precision - cell.precision);
  const pull = (part * answer.precision) / cell.precision;
  cell.nearestShot.x += pull * (answer.nearestShot.x - cell.nearestShot.x);
  cell.nearestShot.y += pull * (answer.nearestShot.y - cell.nearestShot.y);
}
