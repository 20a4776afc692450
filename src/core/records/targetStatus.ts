import type { Target } from '@/types/target.types';

export const WAITING_MESSAGE = 'Will analyze when online';

/** What still has to happen to a target, or null when it is done. */
export function statusOf({ status, progress, pxPerInch, reviewed }: Target): string | null {
  if (status === 'analyzed') return reviewed ? null : 'Not reviewed';
  if (progress?.waitingOn) return WAITING_MESSAGE;
  return pxPerInch === null && progress?.marks !== 'unsought' ? 'Needs calibration' : 'Draft';
}
