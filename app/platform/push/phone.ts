import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { TIMER_NOTIFICATION_PREFIX } from '@/constants/notifications';
import { i18n } from '@/locales/i18n';
import type {
  DeviceNotification,
  NotificationPermission,
  PushGateway,
  PushServices,
} from './types';

const CHANNEL_ID = 'reminders';

function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toDeviceNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): DeviceNotification {
  return {
    id: identifier,
    at: String(content.data?.at ?? ''),
    text: { title: content.title ?? '', body: content.body ?? '' },
  };
}

async function upsertAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channel', { ns: 'health' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const expoPushGateway: PushGateway = {
  async schedule(id, at, text) {
    await upsertAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS reports a date trigger as a relative interval, so `at` is kept in the data.
      content: { ...text, sound: true, data: { at } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Date.parse(at),
        channelId: CHANNEL_ID,
      },
    });
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async registerDevice() {
    // Android 13 shows the prompt only once a channel exists.
    await upsertAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async listNotifications() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    const delivered = await Notifications.getPresentedNotificationsAsync();
    return [...delivered.map(({ request }) => request), ...pending].map(toDeviceNotification);
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.identifier);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

export function createPushServices(): PushServices {
  // Without a handler, a notification that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const shouldAlert = !request.identifier.startsWith(TIMER_NOTIFICATION_PREFIX);
      return {
        shouldShowBanner: shouldAlert,
        shouldPlaySound: shouldAlert,
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });
  return { push: expoPushGateway };
}
