import type { ReactElement } from 'react';
import { Toggle } from '@/components/shared/Toggle';
import { shotAt } from '@/core/records/fields';
import { formatDay, plural } from '@/core/records/names';
import { holesThrough, withEarlierHoles } from '@/core/worksheet/earlierHoles';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { earlierSheet } from '@/services/analysis/worksheetStorage';
import { changeSheet } from '@/stores/sheets/openSheets';
import type { Worksheet } from '@/types/target.types';

export function SameSheetToggle({ sheet }: { sheet: Worksheet }): ReactElement | null {
  const earlier = useStoreQuery(['earlierSheet', sheet.photoId, sheet.format], (db) =>
    earlierSheet(db, sheet),
  );
  if (!earlier) return null;
  const holes = holesThrough(earlier);
  return (
    <Toggle
      label="Same sheet as before"
      detail={`Leaves out the ${plural(holes.length, 'hole')} of ${formatDay(shotAt(earlier))}`}
      value={sheet.earlierHoles.length > 0}
      onChange={(same) => changeSheet(sheet.photoId, (now) => withEarlierHoles(now, same ? holes : []))}
    />
  );
}
