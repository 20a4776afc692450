import { z } from 'zod';
import { fieldText } from '@/core/input/formSpec';
import type { FormSpec } from '@/core/input/formSpec';
import { optionalTypedNumber } from '@/core/input/typedNumber';
import { typedName, typedPastDay } from '@/core/input/typedText';
import { dayOf } from '@/core/records/fields';
import type { MaintenanceTask } from '@/types/gear.types';
import { ANY_ROUNDS, SOME_ROUNDS } from './rounds';

const schemaOf = (heldDay: string, byDays: boolean) =>
  z.object({
    title: typedName,
    cleaning: z.boolean(),
    intervalRounds: optionalTypedNumber(SOME_ROUNDS).refine(
      (rounds) => rounds !== null || byDays,
      'Enter rounds, days or both',
    ),
    intervalDays: optionalTypedNumber({ min: 1, max: 3650, whole: true }),
    day: typedPastDay(heldDay),
    roundsSince: optionalTypedNumber(ANY_ROUNDS),
  });

type Schema = ReturnType<typeof schemaOf>;
export type TaskInput = z.output<Schema>;

export function taskForm(task: MaintenanceTask, roundsSince: number | null): FormSpec<Schema> {
  const day = dayOf(task.lastDoneAt);
  return {
    schemaFor: ({ intervalDays }) => schemaOf(day, intervalDays.trim() !== ''),
    initial: {
      title: task.title,
      cleaning: task.cleaning,
      intervalRounds: fieldText(task.intervalRounds),
      intervalDays: fieldText(task.intervalDays),
      day,
      roundsSince: fieldText(roundsSince),
    },
  };
}
