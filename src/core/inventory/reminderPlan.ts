import { dueMorning, progressText } from './maintenance';
import type { TaskStatus } from './maintenance';

export interface Reminder {
  taskId: string;
  title: string;
  body: string;
  /** When it shows, or showed. */
  at: number;
  /** Tells one round of a task from the next. */
  lastDoneAt: string;
}

export interface ReminderPlan {
  /** All that the device will have been handed, to pass to the next plan. */
  reminders: Reminder[];
  post: Reminder[];
  withdraw: string[];
}

function reminderFor(
  status: TaskStatus,
  earlier: Reminder | undefined,
  now: number,
  ahead: boolean,
): Reminder | null {
  const { task, firearm, due } = status;
  const about = {
    taskId: task.id,
    title: `${firearm.name}: ${task.title} is due`,
    lastDoneAt: task.lastDoneAt,
  };
  if (due) {
    const shown = earlier?.lastDoneAt === task.lastDoneAt && earlier.at <= now;
    return shown ? earlier : { ...about, body: progressText(status), at: now };
  }
  const at = dueMorning(task)?.getTime();
  if (!at || !ahead || firearm.archivedAt) return null;
  const unchanged =
    earlier?.at === at && earlier.title === about.title && earlier.lastDoneAt === task.lastDoneAt;
  return unchanged ? earlier : { ...about, body: 'Open Gear to mark it done.', at };
}

/** Each task notifies once when it falls due. `ahead` is whether the device can notify while the app is closed. */
export function planReminders(
  statuses: readonly TaskStatus[],
  earlier: readonly Reminder[],
  now: number,
  ahead: boolean,
): ReminderPlan {
  const byTask = new Map(earlier.map((reminder) => [reminder.taskId, reminder]));
  const reminders = statuses.flatMap(
    (status) => reminderFor(status, byTask.get(status.task.id), now, ahead) ?? [],
  );
  return {
    reminders,
    post: reminders.filter((reminder) => !earlier.includes(reminder)),
    withdraw: earlier.filter((reminder) => !reminders.includes(reminder)).map(({ taskId }) => taskId),
  };
}
