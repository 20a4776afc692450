import { project } from '@/core/geometry/transform';
import { CHECK_RULER_IN, CHECK_RULER_Y } from '@/core/sheets/layout';
import type { Matrix, Size } from '@/types/geometry.types';
import { isInPhoto, NOISE_FLOOR, type Sampler } from './picture';
import { median } from './quantile';
import type { Flip } from './readCode';

const PROBES = 15;
const ACROSS = [-0.04, -0.02, 0, 0.02, 0.04];
const BESIDE = 0.08;
/** The ruler's line must be this much darker, as a share, than the same place at the other end. */
const CLEAR_LEAD = 0.04;

function rulerDarkness(sample: Sampler, y: number): number {
  return median(
    Array.from({ length: PROBES }, (_, probe) => {
      const x = CHECK_RULER_IN * ((probe + 0.5) / PROBES - 0.5);
      const paper = Math.min(sample(x, y - BESIDE), sample(x, y + BESIDE));
      return (paper - Math.min(...ACROSS.map((shift) => sample(x, y + shift)))) / (paper + NOISE_FLOOR) || 0;
    }),
  );
}

/**
 * Without the code, down is the end with the check ruler or, if that may be out of frame, the lower end in the
 * photo. Null when both ends show and neither has a ruler, as on another maker's sheet.
 */
export function upByRuler(photo: Size, sample: Sampler, sheetToPhoto: Matrix): Flip | null {
  const upIf = (lead: number): Flip => (lead < 0 ? { x: -1, y: -1 } : { x: 1, y: 1 });
  const lead = rulerDarkness(sample, CHECK_RULER_Y) - rulerDarkness(sample, -CHECK_RULER_Y);
  if (Math.abs(lead) > CLEAR_LEAD) return upIf(lead);

  const [top, bottom] = [
    { x: 0, y: -CHECK_RULER_Y - BESIDE },
    { x: 0, y: CHECK_RULER_Y + BESIDE },
  ];
  if (isInPhoto(photo, sheetToPhoto, top) && isInPhoto(photo, sheetToPhoto, bottom)) return null;
  return upIf(project(sheetToPhoto, bottom).y - project(sheetToPhoto, top).y);
}
