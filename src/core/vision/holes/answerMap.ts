import type { Point, Size } from '@/types/geometry.types';
import { CELL_PX, TILE_PX } from './network';
import type { Tile } from './tiles';

export const CENTRE = 0;
export const COVER = 1;
export type Channel = typeof CENTRE | typeof COVER;

/** The network's two answers for every cell of an area, row by row. */
export interface AnswerMap {
  columns: number;
  rows: number;
  values: Float32Array;
}

export function emptyMap({ width, height }: Size): AnswerMap {
  const [columns, rows] = [width / CELL_PX, height / CELL_PX];
  return { columns, rows, values: new Float32Array(2 * columns * rows) };
}

export const tileMap = (values: Float32Array): AnswerMap => ({
  columns: TILE_PX / CELL_PX,
  rows: TILE_PX / CELL_PX,
  values,
});

export const middleOf = (column: number, row: number): Point => ({
  x: (column + 0.5) * CELL_PX,
  y: (row + 0.5) * CELL_PX,
});

export function cellAt(
  { columns, rows, values }: AnswerMap,
  column: number,
  row: number,
  channel: Channel,
): number {
  if (column < 0 || row < 0 || column >= columns || row >= rows) return 0;
  return values[2 * (row * columns + column) + channel] ?? 0;
}

/** The answer at any point, between cells too. */
export function answerAt(map: AnswerMap, { x, y }: Point, channel: Channel): number {
  const across = x / CELL_PX - 0.5;
  const down = y / CELL_PX - 0.5;
  const column = Math.floor(across);
  const row = Math.floor(down);
  const right = across - column;
  const upper =
    cellAt(map, column, row, channel) * (1 - right) + cellAt(map, column + 1, row, channel) * right;
  const lower =
    cellAt(map, column, row + 1, channel) * (1 - right) + cellAt(map, column + 1, row + 1, channel) * right;
  return upper + (lower - upper) * (down - row);
}

export function pasteTile(map: AnswerMap, { origin, keep }: Tile, answers: Float32Array): void {
  for (let y = keep.y; y < keep.y + keep.height; y += CELL_PX) {
    const from = (2 * (((y - origin.y) * TILE_PX) / CELL_PX + keep.x - origin.x)) / CELL_PX;
    const row = answers.subarray(from, from + (2 * keep.width) / CELL_PX);
    map.values.set(row, (2 * (y * map.columns + keep.x)) / CELL_PX);
  }
}
