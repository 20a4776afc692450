import { z } from 'zod';
import { fieldText } from '@/core/input/formSpec';
import type { FormSpec } from '@/core/input/formSpec';
import { shownIn, typedIn } from '@/core/input/scales';
import { optionalTypedNumber } from '@/core/input/typedNumber';
import { typedDay, typedLabel, typedNotes } from '@/core/input/typedText';
import { sessionDay } from '@/core/records/fields';
import { sessionSchema } from '@/types/session.types';
import type { Session } from '@/types/session.types';
import type { Units } from '@/types/settings.types';
import { conditionScales } from './conditions';

const schemaIn = (scales: ReturnType<typeof conditionScales>) =>
  z.object({
    date: typedDay,
    locationName: typedLabel,
    tempF: typedIn(scales.tempF, -76, 140),
    windMph: typedIn(scales.windMph, 0, 100),
    windDirDeg: optionalTypedNumber({ min: 0, max: 360, whole: true }).transform(
      (degrees) => degrees && degrees % 360,
    ),
    humidityPct: optionalTypedNumber({ min: 0, max: 100, unit: '%' }),
    pressureInHg: typedIn(scales.pressureInHg, 15, 33),
    light: sessionSchema.shape.light,
    notes: typedNotes,
  });

export function sessionForm(session: Session, units: Units): FormSpec<ReturnType<typeof schemaIn>> {
  const scales = conditionScales(units);
  return {
    schemaFor: () => schemaIn(scales),
    initial: {
      date: sessionDay(session),
      locationName: session.locationName,
      tempF: shownIn(session.tempF, scales.tempF),
      windMph: shownIn(session.windMph, scales.windMph),
      windDirDeg: fieldText(session.windDirDeg),
      humidityPct: fieldText(session.humidityPct),
      pressureInHg: shownIn(session.pressureInHg, scales.pressureInHg),
      light: session.light,
      notes: session.notes,
    },
  };
}
