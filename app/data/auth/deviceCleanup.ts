import { getServices } from '@/platform/services';
import { useNotificationStore } from '@/stores/notifications';
import { EMPTY_PLAN, reconcileNotifications } from '../health/reconcileNotifications';

/** Removes what a session leaves outside its encrypted database. One failure blocks no other step. */
export async function clearUnencryptedData(): Promise<void> {
  const { images, exportFiles } = getServices();
  useNotificationStore.setState({ inAppReminders: [] });
  await Promise.allSettled([
    reconcileNotifications(EMPTY_PLAN),
    images.clearCache(),
    exportFiles.deleteDownloads(),
  ]);
}
