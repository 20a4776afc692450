import * as Notifications from 'expo-notifications';
import type { Reminder } from '@/core/inventory/reminderPlan';

const CHANNEL = 'maintenance';

export const NOTIFIES_WHILE_CLOSED: boolean = true;

// Without a handler nothing shows while the app is open, which is when a task falls due by rounds.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android wants a channel before it asks for permission. On iOS this does nothing. */
const openChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Maintenance reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const mayNotify = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

export async function askToNotify(): Promise<boolean> {
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function postReminder({ taskId, title, body, at }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: taskId,
    content: { title, body },
    trigger:
      at > Date.now()
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }
        : { channelId: CHANNEL },
  });
}

export async function withdrawReminder(taskId: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(taskId);
  await Notifications.dismissNotificationAsync(taskId);
}
