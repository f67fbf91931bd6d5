import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import {
  createTimerNotifications,
  type TimerNotification,
} from '@/data/companion/timerNotifications';
import { TIMER_NOTIFICATION_PREFIX } from '@/constants/notifications';
import { createId } from '@/data/ids';
import { i18n } from '@/locales/i18n';
import type { BatchHandler, Companion } from './types';

const CHANNEL_ID = 'timers';
const TASK_NAME = 'timer-notification-action';

async function presentNotification({ id, title, body, actions }: TimerNotification): Promise<void> {
  const categoryIdentifier = actions.map(({ command }) => command.type).join('_');
  await Notifications.setNotificationCategoryAsync(
    categoryIdentifier,
    actions.map(({ label, command }) => ({
      identifier: command.type,
      buttonTitle: label,
      options: { opensAppToForeground: false },
    })),
  );
  // The ids are assigned here because one tap can reach both the task and the listener.
  const data = Object.fromEntries(
    actions.map(({ command }) => [command.type, { ...command, id: createId() }]),
  );
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // Not `sticky`: Android does not bridge ongoing notifications to Wear OS.
    content: { title, body, data, categoryIdentifier, autoDismiss: false, sound: false },
    trigger: { channelId: CHANNEL_ID },
  });
}

async function dismissNotificationsExcept(activeIds: string[]): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const { identifier } = request;
    if (identifier.startsWith(TIMER_NOTIFICATION_PREFIX) && !activeIds.includes(identifier)) {
      await Notifications.dismissNotificationAsync(identifier);
    }
  }
}

function setBatchHandler(handleBatch: BatchHandler): void {
  async function handleResponse(response: Notifications.NotificationResponse): Promise<void> {
    const { identifier, content } = response.notification.request;
    if (!identifier.startsWith(TIMER_NOTIFICATION_PREFIX)) return;
    // The background task receives the native payload, in which `data` is still serialized.
    const { data, dataString } = content as { data?: Record<string, object>; dataString?: string };
    const command = (data ?? JSON.parse(dataString ?? '{}'))[response.actionIdentifier];
    if (command) await handleBatch({ commands: [{ ...command, atMs: Date.now() }] });
  }

  // Android runs the task only while the app is not in the foreground.
  defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handleResponse(data);
  });
  void Notifications.registerTaskAsync(TASK_NAME);
  Notifications.addNotificationResponseReceivedListener(handleResponse);
}

/** On Android, shows one notification with buttons for each baby that has a running timer. */
export function createTimerNotifier(): Companion {
  let hasRequestedPermission = false;
  let presentedKey: string | undefined;

  async function ensurePermission(): Promise<boolean> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    const canRequest = canAskAgain && !hasRequestedPermission && AppState.currentState === 'active';
    if (granted || !canRequest) return granted;
    hasRequestedPermission = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  }

  return {
    setBatchHandler,
    async publishState(state) {
      const notifications = createTimerNotifications(state);
      // A dismissed notification returns only when it changes. A used button needs a new command id.
      const key = JSON.stringify([notifications, state.acknowledgedIds.at(-1)]);
      if (key === presentedKey) return;
      await dismissNotificationsExcept(notifications.map(({ id }) => id));
      if (notifications.length > 0) {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: i18n.t('channelName', { ns: 'companion' }),
          importance: Notifications.AndroidImportance.LOW,
          showBadge: false,
        });
        if (!(await ensurePermission())) return;
        for (const notification of notifications) await presentNotification(notification);
      }
      presentedKey = key;
    },
  };
}
