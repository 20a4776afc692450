import type { SheetStep } from '@/types/routes/analyze.types';
import type { Worksheet } from '@/types/target.types';

export function stepAfterSetup(sheet: Worksheet): SheetStep {
  if (sheet.pxPerInch === null) return 'Calibration';
  return sheet.status === 'analyzed' && sheet.progress.searched ? 'Results' : 'Holes';
}

/** The screens to stack when a sheet is opened, so that Back leads through a draft's earlier steps. */
export function stepsToResume(sheet: Worksheet): SheetStep[] {
  if (sheet.status === 'analyzed') return ['Results'];
  if (!sheet.progress.setupConfirmed) return ['Setup'];
  return ['Setup', sheet.pxPerInch === null ? 'Calibration' : 'Holes'];
}
