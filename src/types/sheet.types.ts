import { z } from 'zod';
import type { Matrix, Point, Size } from './geometry.types';

export const sheetFormatSchema = z.enum(['app_1in', 'app_5spot', 'app_sightin', 'app_diamond']);
export type SheetFormat = z.infer<typeof sheetFormatSchema>;

export const paperSchema = z.enum(['letter', 'a4']);
export type Paper = z.infer<typeof paperSchema>;

export type PoorPhotoCause = 'blurred' | 'dark' | 'steep';

/** Sheet pixels have y down, the sheet upright, and a fixed number of pixels to the printed inch. */
export interface FoundSheet {
  status: 'found';
  /** Null when the code is unreadable. Which way is up is then a best guess. */
  format: SheetFormat | null;
  photoToSheet: Matrix;
  /** The sheet without its backer, in sheet pixels. */
  region: Point[];
  /** Measured from the paper's edges: 0.94 means printed at 94%. Null when they do not show. */
  printScale: number | null;
}

export type SheetReading =
  { status: 'not-found' } | { status: 'poor-photo'; cause: PoorPhotoCause } | FoundSheet;

/** A colour as `#rrggbb`. */
export type Ink = string;

/** One thing printed on a sheet. Lengths are inches from the centre of the page, with y down. */
export type SheetShape =
  | { kind: 'polygon'; points: Point[]; ink: Ink }
  | { kind: 'line'; from: Point; to: Point; width: number; ink: Ink }
  | {
      kind: 'text';
      text: string;
      /** On the baseline, at the start, middle or end of the text. */
      at: Point;
      anchor: 'start' | 'middle' | 'end';
      /** The height of the em. */
      size: number;
      bold: boolean;
      ink: Ink;
    };

/** A page of white paper and what is printed on it, first shape lowest. */
export interface SheetDrawing extends Size {
  shapes: SheetShape[];
}
