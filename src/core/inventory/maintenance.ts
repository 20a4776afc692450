import { addDays, differenceInCalendarDays, parseISO, setHours, startOfDay } from 'date-fns';
import { joinParts, plural } from '@/core/records/names';
import type { Firearm, MaintenanceTask } from '@/types/gear.types';

const REMINDER_HOUR = 9;

export interface TaskStatus {
  task: MaintenanceTask;
  firearm: Firearm;
  rounds: number;
  /** Calendar days, so that a task falls due in the morning whenever it was done. */
  days: number;
  due: boolean;
  /** How far the nearer interval has run, from 0 to 1. */
  share: number;
}

function statusOfTask(task: MaintenanceTask, firearm: Firearm, now: Date): TaskStatus {
  const rounds = Math.max(0, firearm.totalRounds - task.lastDoneRoundCount);
  const days = Math.max(0, differenceInCalendarDays(now, parseISO(task.lastDoneAt)));
  const share = Math.max(rounds / (task.intervalRounds ?? Infinity), days / (task.intervalDays ?? Infinity));
  return { task, firearm, rounds, days, due: share >= 1 && !firearm.archivedAt, share: Math.min(1, share) };
}

/** The most pressing first. Tasks whose firearm is gone are left out. */
export function taskStatuses(
  firearms: readonly Firearm[],
  tasks: readonly MaintenanceTask[],
  now: Date,
): TaskStatus[] {
  return firearms
    .flatMap((firearm) =>
      tasks
        .filter(({ firearmId }) => firearmId === firearm.id)
        .map((task) => statusOfTask(task, firearm, now)),
    )
    .sort((a, b) => b.share - a.share);
}

/** Of one firearm's tasks. Null when none is a cleaning. */
export function roundsSinceCleaning(statuses: readonly TaskStatus[]): number | null {
  const cleanings = statuses.filter(({ task }) => task.cleaning);
  return cleanings.sort((a, b) => b.task.lastDoneAt.localeCompare(a.task.lastDoneAt))[0]?.rounds ?? null;
}

/** "190 of 200 rounds · 12 of 90 days" */
export const progressText = ({ task, rounds, days }: TaskStatus): string =>
  joinParts(
    task.intervalRounds !== null &&
      `${rounds.toLocaleString('en-US')} of ${plural(task.intervalRounds, 'round')}`,
    task.intervalDays !== null && `${days} of ${plural(task.intervalDays, 'day')}`,
  );

/** The morning on which a task falls due by days. */
export function dueMorning({ lastDoneAt, intervalDays }: MaintenanceTask): Date | null {
  if (intervalDays === null) return null;
  return setHours(startOfDay(addDays(parseISO(lastDoneAt), intervalDays)), REMINDER_HOUR);
}
