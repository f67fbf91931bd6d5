import { useEffect } from 'react';
import { getServices } from '@/platform/services';

const CLEANUP_DELAY_MS = 1000;

function deleteExports(): void {
  // A failure is retried at the next start.
  getServices()
    .exportFiles.deleteDownloads()
    .catch(() => undefined);
}

/** Export files are not encrypted, so they are deleted when a session starts or ends. */
export function useExportCleanup(): void {
  useEffect(() => {
    const timer = setTimeout(deleteExports, CLEANUP_DELAY_MS);
    return () => {
      clearTimeout(timer);
      deleteExports();
    };
  }, []);
}
