import type { Paper, SheetDrawing, SheetFormat } from '@/types/sheet.types';
import { FACES } from './drawing/faces';
import { frame } from './drawing/frame';
import { PAPER_SIZES } from './layout';

/** Everything printed on a sheet. The PDF, the previews and the picture generator all draw from this. */
export const describeSheet = (format: SheetFormat, paper: Paper): SheetDrawing => ({
  ...PAPER_SIZES[paper],
  shapes: [...FACES[format](), ...frame(format, paper)],
});
