import { z } from 'zod';

export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

const cell = z.number();
/** A 3×3 projective transform, row by row. */
export const matrixSchema = z.tuple([cell, cell, cell, cell, cell, cell, cell, cell, cell]);
export type Matrix = z.infer<typeof matrixSchema>;
