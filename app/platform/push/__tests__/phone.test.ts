import { expect, it, jest } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { createPushServices } from '../phone';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [],
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const { push } = createPushServices();

it('lists a notification with the values it was scheduled with', async () => {
  const notification = {
    id: 'a',
    at: '2027-01-08T06:00:00.000Z',
    text: { title: 'Title', body: 'Body' },
  };
  await push.schedule(notification.id, notification.at, notification.text);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await push.listNotifications()).toEqual([notification]);
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await push.getPermission()).toBe(expectedPermission);
});

it('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'a' } },
  });
  const onTap = jest.fn();
  push.subscribeToTaps(onTap);
  expect(onTap).toHaveBeenCalledWith('a');
});

it.each([
  ['reminder:medicine:baby-1:key', true],
  ['timer:sleep', false],
])('shows a banner for %s while the app is open: %s', async (identifier, shouldShowBanner) => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification({ request: { identifier } })).toMatchObject({
    shouldShowBanner,
  });
});
