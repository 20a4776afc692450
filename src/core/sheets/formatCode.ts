import type { Point, Size } from '@/types/geometry.types';
import type { Paper, SheetFormat } from '@/types/sheet.types';

/**
 * The code is two strips of cells, between the top squares and between the bottom ones. A cell holds one bar:
 * in its half nearer the edge of the page for 1, nearer the middle for 0. Comparing the halves reads it
 * in any light.
 */
export const CODE_CELLS = 20;
export const CODE_BAR: Size = { width: 0.25, height: 0.125 };
const STRIP_Y = 4;

/** The sign of y: -1 is the top strip. */
export type Strip = -1 | 1;
export const STRIPS: Strip[] = [-1, 1];

export interface Codeword {
  format: SheetFormat;
  paper: Paper;
  /** Left to right. */
  top: string;
  bottom: string;
}

// Any two of these strips, read in either direction, differ in at least 8 cells, so one strip is enough.
export const CODEWORDS: Codeword[] = [
  { format: 'app_1in', paper: 'letter', top: '00101001010110011011', bottom: '01110010001010010001' },
  { format: 'app_1in', paper: 'a4', top: '11100011101100101000', bottom: '01001110111011001011' },
  { format: 'app_5spot', paper: 'letter', top: '01110110110110101010', bottom: '10110101100101010100' },
  { format: 'app_5spot', paper: 'a4', top: '01000110101110110111', bottom: '10011010001011100101' },
  { format: 'app_sightin', paper: 'letter', top: '10110010101001001110', bottom: '11011100010011011101' },
  { format: 'app_sightin', paper: 'a4', top: '10110001010010100100', bottom: '10001001001110100010' },
  { format: 'app_diamond', paper: 'letter', top: '01100100100011100100', bottom: '10101110111010100110' },
  { format: 'app_diamond', paper: 'a4', top: '00110100011101011010', bottom: '11110101000110110011' },
];

export const bitsOf = (word: Codeword, strip: Strip): boolean[] =>
  [...(strip < 0 ? word.top : word.bottom)].map((digit) => digit === '1');

export const barCentre = (strip: Strip, cell: number, bit: boolean): Point => ({
  x: (cell - (CODE_CELLS - 1) / 2) * CODE_BAR.width,
  y: strip * (STRIP_Y + ((bit ? 1 : -1) * CODE_BAR.height) / 2),
});
