import { useState } from 'react';
import { hasSeveralBulls, tallyOf } from '@/core/worksheet/bulls';
import type { Rect } from '@/types/geometry.types';
import type { Worksheet } from '@/types/target.types';

/**
 * The close-up when a search has found every shot of one group, and otherwise null, since the rest may be anywhere
 * on the sheet. It is settled once, so that the view holds still while holes are corrected.
 */
export function useFirstView(sheet: Worksheet, closeUp: Rect): Rect | null {
  const [view, setView] = useState<Rect | null>();
  if (view === undefined && sheet.progress.searched)
    setView(tallyOf(sheet).missing === 0 && !hasSeveralBulls(sheet) ? closeUp : null);
  return view ?? null;
}
