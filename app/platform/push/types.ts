/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationText {
  title: string;
  body: string;
}

export interface DeviceNotification {
  id: string;
  /** An ISO 8601 instant. */
  at: string;
  text: NotificationText;
}

export interface PushGateway {
  /** Schedules a notification for the instant `at`, replacing any with the same `id`. */
  schedule(id: string, at: string, text: NotificationText): Promise<void>;
  /** Removes the notification, whether it is pending or already delivered. */
  cancel(id: string): Promise<void>;
  /** Prepares this device for notifications and shows the permission prompt if it can. */
  registerDevice(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  /** Lists the pending notifications and the delivered ones that are still showing. */
  listNotifications(): Promise<DeviceNotification[]>;
  /** Reports each tap, including the one that launched the app. Returns an unsubscribe function. */
  subscribeToTaps(onTap: (id: string) => void): () => void;
}

export interface PushServices {
  push: PushGateway;
}
