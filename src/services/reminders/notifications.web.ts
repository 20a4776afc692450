import type { Reminder } from '@/core/inventory/reminderPlan';

export const NOTIFIES_WHILE_CLOSED: boolean = false;

const shown = new Map<string, Notification>();

export const mayNotify = async (): Promise<boolean> =>
  'Notification' in window && Notification.permission === 'granted';

export const askToNotify = async (): Promise<boolean> =>
  'Notification' in window && (await Notification.requestPermission()) === 'granted';

export async function postReminder({ taskId, title, body }: Reminder): Promise<void> {
  shown.set(taskId, new Notification(title, { body, tag: taskId }));
}

export async function withdrawReminder(taskId: string): Promise<void> {
  shown.get(taskId)?.close();
  shown.delete(taskId);
}
