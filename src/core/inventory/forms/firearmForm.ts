import { z } from 'zod';
import type { FormSpec } from '@/core/input/formSpec';
import { shownIn, typedIn } from '@/core/input/scales';
import { optionalTypedNumber } from '@/core/input/typedNumber';
import { typedLabel, typedName, typedNotes } from '@/core/input/typedText';
import { DISTANCE_YD } from '@/constants/limits';
import { firearmSchema } from '@/types/gear.types';
import type { Firearm } from '@/types/gear.types';
import { CLICK_VALUES, clickName } from '../clicks';
import type { GearScales } from '../gearScales';
import { ANY_ROUNDS } from './rounds';

const schemaIn = (scales: GearScales) =>
  z.object({
    name: typedName,
    type: firearmSchema.shape.type,
    make: typedLabel,
    model: typedLabel,
    caliber: typedLabel,
    barrelLengthIn: typedIn(scales.barrel, 1, 60),
    twistRate: typedLabel,
    opticName: typedLabel,
    click: z.string().transform((name) => CLICK_VALUES.find((click) => clickName(click) === name) ?? null),
    zeroDistanceYd: typedIn(scales.zero, DISTANCE_YD.min, DISTANCE_YD.max),
    totalRounds: optionalTypedNumber(ANY_ROUNDS),
    notes: typedNotes,
  });

type Schema = ReturnType<typeof schemaIn>;
export type FirearmInput = z.output<Schema>;

export function firearmForm(firearm: Firearm, scales: GearScales): FormSpec<Schema> {
  const { name, type, make, model, caliber, twistRate, opticName, notes } = firearm;
  return {
    schemaFor: () => schemaIn(scales),
    initial: {
      ...{ name, type, make, model, caliber, twistRate, opticName, notes },
      barrelLengthIn: shownIn(firearm.barrelLengthIn, scales.barrel),
      click: firearm.click ? clickName(firearm.click) : '',
      zeroDistanceYd: shownIn(firearm.zeroDistanceYd, scales.zero),
      totalRounds: String(firearm.totalRounds),
    },
  };
}
