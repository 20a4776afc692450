import { formatDistance } from '@/core/measure/formatting';
import { joinParts } from '@/core/records/names';
import { hasSeveralBulls } from '@/core/worksheet/bulls';
import { isSample } from '@/core/worksheet/sample';
import { useGearNames } from '@/hooks/useGearNames';
import type { Worksheet } from '@/types/target.types';

/** One line that says what is being measured. */
export function useSheetContext(sheet: Worksheet): string {
  const gear = useGearNames()({ ...sheet, ammoId: hasSeveralBulls(sheet) ? null : sheet.ammoId });
  return joinParts(isSample(sheet) && 'Sample', formatDistance(sheet.distanceYd, sheet.distanceUnit), gear);
}
