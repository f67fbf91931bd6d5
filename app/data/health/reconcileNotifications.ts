import { parseReminderId, type ReminderPlan } from '@aydede/core/reminders';
import { toInstant } from '@aydede/core/time';
import { formatReminder } from '@/locales/healthText';
import { getServices } from '@/platform/services';
import { createTaskQueue } from '../taskQueue';

export const EMPTY_PLAN: ReminderPlan = { pending: [], due: [] };

/** Makes the cancellation at sign-out wait for a run in progress. */
const enqueueRun = createTaskQueue();

/** Makes the device's reminders match `plan`, and leaves other notifications alone. */
export function reconcileNotifications({ pending, due }: ReminderPlan): Promise<void> {
  const { push } = getServices();
  return enqueueRun(async () => {
    const notificationsById = new Map(
      (await push.listNotifications()).map((notification) => [notification.id, notification]),
    );
    const expectedIds = new Set([...pending, ...due].map(({ id }) => id));
    // Cancelling first keeps the pending count within the limit throughout.
    for (const id of notificationsById.keys()) {
      if (parseReminderId(id) && !expectedIds.has(id)) await push.cancel(id);
    }
    for (const reminder of pending) {
      const at = toInstant(reminder.atMs);
      const text = formatReminder(reminder);
      const existing = notificationsById.get(reminder.id);
      const isCurrent =
        existing?.at === at &&
        existing.text.title === text.title &&
        existing.text.body === text.body;
      if (!isCurrent) await push.schedule(reminder.id, at, text);
    }
  });
}
