import * as Notifications from 'expo-notifications';

import { createNotifier } from '.';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const { getPermissionsAsync, requestPermissionsAsync, scheduleNotificationAsync } = Notifications;

beforeEach(() => jest.resetAllMocks());

test('without permission it stays silent, and asks only when told to', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  const notifier = createNotifier();
  expect(await notifier.schedule('Evening', 'Ran', new Date())).toBeNull();
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await notifier.askPermission();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('what is due shows at once, what is not waits for its date, and a failure is swallowed', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: true });
  scheduleNotificationAsync.mockResolvedValueOnce('first').mockRejectedValueOnce(new Error('Refused'));
  const notifier = createNotifier();
  const later = new Date(Date.now() + 3_600_000);
  expect(await notifier.schedule('Evening', 'Ran', new Date())).toBe('first');
  expect(await notifier.schedule('Evening', 'Ran', later)).toBeNull();
  expect(scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger)).toEqual([
    { channelId: 'scenarios' },
    { channelId: 'scenarios', type: 'date', date: later },
  ]);
});
