import { getStorageLimitBytes } from '@aydede/core/plans';
import { usePlan } from '@/hooks/account/usePlan';
import { useUser } from '@/stores/session';

export function useStorageUsage() {
  return { usedBytes: useUser().storageUsedBytes, limitBytes: getStorageLimitBytes(usePlan()) };
}
