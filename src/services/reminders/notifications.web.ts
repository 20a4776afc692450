import type { Reminder } from '@/core/inventory/reminderPlan';

export const NOTIFIES_WHILE_CLOSED: boolean = false;

/** Browsers on phones show notifications only through a service worker. */
const worker = (): Promise<ServiceWorkerRegistration> => navigator.serviceWorker.ready;

export const mayNotify = async (): Promise<boolean> =>
  'Notification' in window && Notification.permission === 'granted';

export const askToNotify = async (): Promise<boolean> =>
  'Notification' in window && (await Notification.requestPermission()) === 'granted';

export async function postReminder({ taskId, title, body }: Reminder): Promise<void> {
  await (await worker()).showNotification(title, { body, tag: taskId });
}

export async function withdrawReminder(taskId: string): Promise<void> {
  for (const shown of await (await worker()).getNotifications({ tag: taskId })) shown.close();
}
