import type { ReactElement } from 'react';
import { Toggle } from '@/components/shared/Toggle';
import { shotBullsOf } from '@/core/worksheet/bulls';
import { isCombined } from '@/core/worksheet/groups';
import { withProgress } from '@/core/worksheet/newWorksheet';
import { changeSheet } from '@/stores/sheets/openSheets';
import type { Worksheet } from '@/types/target.types';

export function CombineToggle({ sheet }: { sheet: Worksheet }): ReactElement | null {
  const loads = shotBullsOf(sheet).map(({ ammoId }) => ammoId);
  const kinds = new Set(loads).size;
  if (kinds === loads.length) return null;
  return (
    <Toggle
      label="Combine into one group"
      detail={kinds > 1 ? 'One for each ammunition' : 'Each shot counts from its own aim'}
      value={isCombined(sheet)}
      onChange={(combine) => changeSheet(sheet.photoId, (now) => withProgress(now, { combine }))}
    />
  );
}
