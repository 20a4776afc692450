import { useFont } from '@shopify/react-native-skia';
import { resultScene } from '@/core/drawing/sheetScenes';
import { formatDistance } from '@/core/measure/formatting';
import { figuresOf } from '@/core/measure/resultRows';
import { dayOf, shotAt } from '@/core/records/fields';
import { formatDay, joinParts, plural } from '@/core/records/names';
import { useAction } from '@/hooks/useAction';
import type { Action } from '@/hooks/useAction';
import { useGearNames } from '@/hooks/useGearNames';
import { useUnits } from '@/hooks/useUnits';
import type { Materials } from '@/services/drawing/paintScene';
import { CAPTION_SIZE, resultPicture } from '@/services/drawing/resultPicture';
import { shareFile } from '@/services/share/shareFile';
import { faces, fontFiles } from '@/theme/typography';
import type { Target, Worksheet } from '@/types/target.types';

const FIGURES_SHARED = 4;

export function useShareResult(sheet: Worksheet, materials: Materials): Action<[Target]> {
  const units = useUnits();
  const gearNames = useGearNames();
  const captionFont = useFont(fontFiles[faces.medium], CAPTION_SIZE);
  return useAction('Could not share', async (group: Target) => {
    const shooting = `${plural(group.shotsFired, 'shot')} at ${formatDistance(group.distanceYd, group.distanceUnit)}`;
    const figures = figuresOf(group, group.shots, units).slice(0, FIGURES_SHARED);
    const lines = [
      ...figures.map(({ name, values }) => `${name}: ${joinParts(...values)}`),
      joinParts(shooting, formatDay(shotAt(group))),
      gearNames(group),
    ];
    await shareFile({
      name: `group-${dayOf(shotAt(group))}.jpg`,
      mimeType: 'image/jpeg',
      contents: resultPicture(resultScene(sheet, [group]), materials, lines.filter(Boolean), captionFont),
    });
  });
}
