import { MAX_HOLES } from '@/constants/limits';
import type { Point } from '@/types/geometry.types';
import type { Worksheet } from '@/types/target.types';
import { withProgress } from './newWorksheet';

/** Every hole that was in a sheet when it was photographed. */
export const holesThrough = ({ shots, earlierHoles }: Worksheet): Point[] =>
  [...earlierHoles, ...shots].slice(-MAX_HOLES).map(({ x, y }) => ({ x, y }));

/** The user asked for this, so even a corrected sheet is searched again. Holes that they placed stay. */
export const withEarlierHoles = (sheet: Worksheet, earlierHoles: Point[]): Worksheet =>
  withProgress({ ...sheet, earlierHoles }, { searched: false });
