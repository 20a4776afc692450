import { z } from 'zod';
import type { FormSpec } from '@/core/input/formSpec';
import { typedNumber } from '@/core/input/typedNumber';
import { typedLabel, typedPastDay } from '@/core/input/typedText';
import { dayOf } from '@/core/records/fields';
import type { LedgerEntry } from '@/types/gear.types';
import { ANY_ROUNDS, SOME_ROUNDS } from './rounds';

const schemaOf = ({ type, happenedAt }: LedgerEntry, hasFirearm: boolean) =>
  z.object({
    rounds: typedNumber(type === 'count' ? ANY_ROUNDS : SOME_ROUNDS),
    ammoId: z
      .string()
      .nullable()
      .refine((id) => id !== null || hasFirearm, 'Choose the ammunition or a firearm'),
    firearmId: z.string().nullable(),
    day: typedPastDay(dayOf(happenedAt)),
    note: typedLabel,
  });

/** For rounds fired without a target, and for counts. */
export function roundsForm(entry: LedgerEntry, isNew: boolean): FormSpec<ReturnType<typeof schemaOf>> {
  const { ammoId, firearmId, note } = entry;
  return {
    schemaFor: (values) => schemaOf(entry, values.firearmId !== null),
    initial: {
      rounds: isNew ? '' : String(entry.rounds),
      ammoId,
      firearmId,
      day: dayOf(entry.happenedAt),
      note,
    },
  };
}
