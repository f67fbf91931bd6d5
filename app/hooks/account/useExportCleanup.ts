import { useEffect } from 'react';
import { getServices } from '@/platform/services';

const CLEANUP_DELAY_MS = 1000;

/** Export files are not encrypted, so each start deletes them; a failure is retried at the next. */
export function useExportCleanup(): void {
  useEffect(() => {
    const { exportFiles } = getServices();
    const timer = setTimeout(
      () => exportFiles.deleteDownloads().catch(() => undefined),
      CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}
