import { z } from 'zod';
import { BULLET_DIAMETER_IN, DISTANCE_YD, SHOTS_FIRED } from '@/constants/limits';
import { typedInches, typedLength } from '@/core/input/typedLength';
import { readNumber, typedNumber } from '@/core/input/typedNumber';
import { trimmed } from '@/core/measure/formatting';
import { fromYards, toYards } from '@/core/measure/units';
import type { LastSetup, Units } from '@/types/settings.types';
import { distanceUnitSchema } from '@/types/target.types';
import type { DistanceUnit, Worksheet } from '@/types/target.types';
import { bullsOf, changeLoads, hasSeveralBulls } from './bulls';
import { needingSearch } from './newWorksheet';

export type SetupText = Record<'distance' | 'bulletDiameter' | 'shotsFired', string> & {
  distanceUnit: DistanceUnit;
};
export type SetupNumbers = Pick<Worksheet, 'distanceYd' | 'distanceUnit' | 'bulletDiameterIn' | 'shotsFired'>;

export const setupSchema = (units: Units): z.ZodType<SetupNumbers, SetupText> =>
  z
    .object({
      distance: z.string(),
      distanceUnit: distanceUnitSchema,
      bulletDiameter: typedInches(BULLET_DIAMETER_IN, units),
      shotsFired: typedNumber({ ...SHOTS_FIRED, whole: true }),
    })
    .transform(({ distance, distanceUnit, bulletDiameter, shotsFired }, context) => {
      const max = Math.floor(fromYards(DISTANCE_YD.max, distanceUnit));
      const reading = readNumber(distance, { min: DISTANCE_YD.min, max, unit: distanceUnit });
      if ('problem' in reading) {
        context.addIssue({ code: 'custom', path: ['distance'], message: reading.problem });
        return z.NEVER;
      }
      const distanceYd = toYards(reading.value, distanceUnit);
      return { distanceYd, distanceUnit, bulletDiameterIn: bulletDiameter, shotsFired };
    });

export const setupText = (sheet: SetupNumbers, units: Units): SetupText => ({
  distance: trimmed(fromYards(sheet.distanceYd, sheet.distanceUnit), 2),
  distanceUnit: sheet.distanceUnit,
  bulletDiameter: typedLength(sheet.bulletDiameterIn, units),
  shotsFired: String(sheet.shotsFired),
});

/** A new count goes to every bull. */
export function withSetup(sheet: Worksheet, numbers: SetupNumbers): Worksheet {
  const { shotsFired, bulletDiameterIn } = numbers;
  const recounted = shotsFired !== sheet.shotsFired;
  const changed = changeLoads({ ...sheet, ...numbers }, () => (recounted ? { shotsFired } : {}));
  return recounted || bulletDiameterIn !== sheet.bulletDiameterIn ? needingSearch(changed) : changed;
}

export const withAmmunition = (sheet: Worksheet, ammoId: string | null): Worksheet =>
  changeLoads({ ...sheet, ammoId }, () => ({ ammoId }));

/** A sheet with one bull leaves the remembered layout of several alone. */
export function setupToRemember(sheet: Worksheet, last: LastSetup): LastSetup {
  const { firearmId, ammoId, distanceYd, distanceUnit, bulletDiameterIn, shotsFired } = sheet;
  const loads = bullsOf(sheet).map((bull) => ({
    ammoId: bull.ammoId,
    shotsFired: bull.shotsFired,
    shotsOffPaper: 0,
  }));
  // Another firearm does not shoot the same loads.
  const earlier = firearmId === last.firearmId ? last.bulls : [];
  const bulls = hasSeveralBulls(sheet) ? loads : earlier;
  return { firearmId, ammoId, distanceYd, distanceUnit, bulletDiameterIn, shotsFired, bulls };
}
