import { randomUUID } from 'node:crypto';
import { IDENTITY } from '@/core/geometry/transform';
import type { Point } from '@/types/geometry.types';
import type { LastSetup } from '@/types/settings.types';
import type { Worksheet } from '@/types/target.types';
import { withSheetReading } from '../calibration';
import { newWorksheet } from '../newWorksheet';
import { withFoundHoles } from '../shots';

export const blankWorksheet = (setup: Partial<LastSetup> = {}): Worksheet =>
  newWorksheet(
    {
      photoId: randomUUID(),
      photoSize: { width: 1100, height: 1500 },
      photoLocalUri: '',
      capturedAt: null,
      sessionId: null,
    },
    {
      firearmId: null,
      ammoId: null,
      distanceYd: 100,
      distanceUnit: 'yd',
      bulletDiameterIn: 0.308,
      shotsFired: 3,
      bulls: [],
      ...setup,
    },
  );

/** A draft of the 5-spot, with so many found holes on each bull. */
export function fiveSpot(holesPerBull: number[], setup: Partial<LastSetup> = {}): Worksheet {
  const reading = {
    status: 'found',
    format: 'app_5spot',
    photoToSheet: IDENTITY,
    region: [] as Point[],
    printScale: 1,
  } as const;
  const sheet = withSheetReading(blankWorksheet(setup), reading, 1);
  const holes = sheet.aims.flatMap(({ x, y }, bull) =>
    Array.from({ length: holesPerBull[bull] ?? 0 }, (_, shot) => ({
      x: x + 10 * shot,
      y: y - 7 * shot - bull,
      confidence: (99 - shot) / 100,
      estimated: false,
    })),
  );
  return withFoundHoles(sheet, holes);
}
