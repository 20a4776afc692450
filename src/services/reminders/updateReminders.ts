import AsyncStorage from '@react-native-async-storage/async-storage';
import { planReminders } from '@/core/inventory/reminderPlan';
import type { Reminder } from '@/core/inventory/reminderPlan';
import { readTaskStatuses } from '@/services/storage/inventory/tasks';
import { store } from '@/services/storage/store';
import { createQueue } from '@/utils/queue';
import { mayNotify, NOTIFIES_WHILE_CLOSED, postReminder, withdrawReminder } from './notifications';

/** Kept outside the database, so that reminders are withdrawn when the store is wiped or swapped. */
const HANDED_OVER = 'reminders';

const inTurn = createQueue();

/** Brings the device's notifications in line with the tasks. */
export const updateReminders = (on: boolean): Promise<void> =>
  inTurn(async () => {
    const earlier = JSON.parse((await AsyncStorage.getItem(HANDED_OVER)) ?? '[]') as Reminder[];
    const statuses = on && (await mayNotify()) ? await readTaskStatuses(store()) : [];
    const { reminders, post, withdraw } = planReminders(statuses, earlier, Date.now(), NOTIFIES_WHILE_CLOSED);
    for (const taskId of withdraw) await withdrawReminder(taskId);
    for (const reminder of post) await postReminder(reminder);
    if (post.length || withdraw.length) await AsyncStorage.setItem(HANDED_OVER, JSON.stringify(reminders));
  });
