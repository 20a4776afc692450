import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { blankFirearm, blankTask } from '@/core/records/blanks';
import { listRecords } from '@/services/storage/rows';
import { updateReminders } from './updateReminders';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/services/storage/store', () => ({ store: jest.fn() }));
jest.mock('@/services/storage/rows', () => ({ listRecords: jest.fn() }));
jest.mock('kysely', () => ({}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const { scheduleNotificationAsync: schedule, cancelScheduledNotificationAsync: cancel } = Notifications;
const MAY = (day, hour) => new Date(2026, 4, day, hour);

function hold(totalRounds, lastDone = MAY(1, 18), archivedAt = null) {
  const firearm = { ...blankFirearm('rifle', 'Tikka'), totalRounds, archivedAt };
  const task = {
    ...blankTask('task', 'rifle', lastDone.toISOString()),
    intervalRounds: 200,
    intervalDays: 10,
  };
  listRecords.mockImplementation(async (_, kind) => [kind === 'firearm' ? firearm : task]);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: MAY(2, 12) });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await AsyncStorage.clear();
});

test('a task that falls due by days is handed to the system ahead, and is not repeated when the app opens', async () => {
  hold(0);
  await updateReminders(true);
  await updateReminders(true);
  jest.setSystemTime(MAY(12, 12));
  await updateReminders(true);
  expect(schedule.mock.calls).toMatchObject([
    [
      {
        identifier: 'task',
        content: { title: 'Tikka: Clean is due' },
        trigger: { type: 'date', date: +MAY(11, 9) },
      },
    ],
  ]);
  expect(cancel).not.toHaveBeenCalled();
});

test('a task that falls due by rounds notifies at once and only once, and is planned anew when done', async () => {
  hold(199);
  await updateReminders(true);
  hold(200);
  await updateReminders(true);
  hold(210);
  await updateReminders(true);
  hold(0, MAY(2, 12));
  await updateReminders(true);
  expect(schedule.mock.calls.map(([{ trigger }]) => trigger.date)).toEqual([
    +MAY(11, 9),
    undefined,
    +MAY(12, 9),
  ]);
  expect(cancel).toHaveBeenCalledTimes(2);
});

test('nothing is posted without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  hold(200);
  await updateReminders(true);
  expect(schedule).not.toHaveBeenCalled();
});

test.each([
  ['reminders are turned off', false, null],
  ['the firearm is archived', true, MAY(2, 12).toISOString()],
])('a planned reminder is withdrawn when %s', async (_, on, archivedAt) => {
  hold(0);
  await updateReminders(true);
  hold(0, MAY(1, 18), archivedAt);
  await updateReminders(on);
  expect([schedule.mock.calls.length, cancel.mock.calls]).toEqual([1, [['task']]]);
});
