import type { ExportFile } from '@aydede/core/export';
import { getLocalDate } from '@aydede/core/time';
import { getDeviceTimeZone } from '@/platform/deviceTimeZone';
import { getServices } from '@/platform/services';
import type { Account } from '../account';

/** The server builds the export, so this first sends pending records and fails if any remain. */
export async function shareExport(account: Account, file: ExportFile): Promise<void> {
  await account.sync.requestFullSync();
  const { pendingCount } = await account.outbox.countUnsynced();
  if (pendingCount > 0) throw new Error(`The export would omit ${pendingCount} pending records`);

  const { apiUrl, exportFiles } = getServices();
  await exportFiles.shareDownload({
    url: apiUrl + file.path,
    headers: { Authorization: `Bearer ${await account.tokens.getValidToken()}` },
    fileName: `aydede-${getLocalDate(Date.now(), getDeviceTimeZone())}.${file.extension}`,
    mimeType: file.mimeType,
  });
}
