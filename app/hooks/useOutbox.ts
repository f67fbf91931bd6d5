import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { OUTBOX_QUERY_KEY } from '@/data/queryClient';
import type { Outbox } from '@/data/sync/outbox';
import { useAccount } from '@/stores/session';

function useOutboxQuery<Result>(
  queryKey: string[],
  readResult: (outbox: Outbox) => Promise<Result>,
  enabled = true,
) {
  const { outbox } = useAccount();
  const { data } = useQuery({
    queryKey: [OUTBOX_QUERY_KEY, ...queryKey],
    queryFn: () => readResult(outbox),
    staleTime: Infinity,
    enabled,
    subscribed: useIsFocused(),
  });
  return enabled ? data : undefined;
}

export function useUnsyncedCounts() {
  return (
    useOutboxQuery(['counts'], (outbox) => outbox.countUnsynced()) ?? {
      pendingCount: 0,
      rejectedCount: 0,
    }
  );
}

export function usePendingIds(babyId: string, isEnabled: boolean): string[] {
  return (
    useOutboxQuery(['pendingIds', babyId], (outbox) => outbox.listPendingIds(babyId), isEnabled) ??
    []
  );
}

export function useRejectedChanges() {
  const { rejectedCount } = useUnsyncedCounts();
  return useOutboxQuery(['rejected'], (outbox) => outbox.listRejected(), rejectedCount > 0) ?? [];
}
