import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notification = { id: 'reminder', title: 'Title', body: 'Body' };

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the permission %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  await expect(createNotifications().getPermission()).resolves.toBe(expected);
});

test('only Android creates a notification channel, before it asks for the permission', async () => {
  let channelCountAtRequest = null;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtRequest = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await createNotifications().requestPermission();

  expect(channelCountAtRequest).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a reminder is scheduled under its own id, so that the next one replaces it', async () => {
  await createNotifications().schedule({ ...notification, triggerAtMs: 1_800_000_000_000 });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'spending' },
  });
});

test('a presented notification has no date', async () => {
  await createNotifications().present(notification);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual(Platform.OS === 'android' ? { channelId: 'spending' } : null);
});
