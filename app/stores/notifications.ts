import {
  DEFAULT_REMINDER_PREFERENCES,
  type Reminder,
  type ReminderKind,
  type ReminderPreferences,
} from '@aydede/core/reminders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { NotificationPermission } from '@/platform/push/types';
import { getServices } from '@/platform/services';

const PREFERENCES_KEY = 'reminderPreferences';

interface NotificationState {
  preferences: ReminderPreferences;
  /** Null until it has been read from the system. */
  permission: NotificationPermission | null;
  /** The due reminders that the app shows itself, because permission is not granted. */
  inAppReminders: Reminder[];
}

export const useNotificationStore = create<NotificationState>(() => ({
  preferences: DEFAULT_REMINDER_PREFERENCES,
  permission: null,
  inAppReminders: [],
}));

export async function loadReminderPreferences(): Promise<void> {
  const storedJson = (await AsyncStorage.getItem(PREFERENCES_KEY)) ?? '{}';
  const stored = JSON.parse(storedJson) as Partial<ReminderPreferences>;
  useNotificationStore.setState({ preferences: { ...DEFAULT_REMINDER_PREFERENCES, ...stored } });
}

export async function refreshNotificationPermission(): Promise<void> {
  useNotificationStore.setState({ permission: await getServices().push.getPermission() });
}

/** Shows the system prompt unless the user has already answered it. */
export async function requestNotificationPermission(): Promise<void> {
  useNotificationStore.setState({ permission: await getServices().push.registerDevice() });
}

export async function setReminderPreference(kind: ReminderKind, isEnabled: boolean): Promise<void> {
  const preferences = { ...useNotificationStore.getState().preferences, [kind]: isEnabled };
  useNotificationStore.setState({ preferences });
  await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  if (isEnabled) await requestNotificationPermission();
}
