import { getQuotaLimit, getQuotaStatus, type QuotaName } from '@aydede/core/plans';
import { useNavigation } from '@react-navigation/native';
import { USAGE_QUERY_KEY } from '@/data/account/queries';
import { getErrorCode } from '@/data/api/errors';
import { queryClient } from '@/data/queryClient';
import { useClock } from '@/hooks/useClock';
import { useAccount } from '@/stores/session';
import { usePlan } from './usePlan';
import { useUsage } from './useUsage';

/** `limit` is null if unlimited; `remaining` is also null until the usage has loaded. */
export function useQuota(quotaName: QuotaName) {
  const navigation = useNavigation();
  const { clock } = useAccount();
  const limit = getQuotaLimit(quotaName, usePlan());
  const { data: usage } = useUsage();
  const getStatus = () => usage && getQuotaStatus(limit, usage[quotaName], clock.getNowMs());
  const remaining = useClock(() => getStatus()?.remaining ?? null);
  const resetsAt = useClock(() => getStatus()?.resetsAt ?? null);
  const openPaywall = () => navigation.navigate('Paywall', { quota: quotaName });

  return {
    limit,
    remaining,
    resetsAt,
    /** Returns whether a request may be sent, and opens the paywall if not. */
    checkQuota(): boolean {
      if (remaining === 0) openPaywall();
      return remaining !== 0;
    },
    /** Opens the paywall and returns true if `error` is the server's `quota_exceeded` reply. */
    handleQuotaError(error: unknown): boolean {
      if (getErrorCode(error) !== 'quota_exceeded') return false;
      // The cached usage was wrong, so the paywall must not show it while it reloads.
      void queryClient.resetQueries({ queryKey: USAGE_QUERY_KEY });
      openPaywall();
      return true;
    },
    /** Reloads the usage after a counted request. It never rejects. */
    refreshQuota: () => queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY }),
  };
}
