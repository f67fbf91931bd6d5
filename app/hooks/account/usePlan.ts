import { getActivePlan, type Plan } from '@aydede/core/plans';
import { useClock } from '@/hooks/useClock';
import { useAccount, useUser } from '@/stores/session';

/** Returns the plan at this moment. Unlike the cached `user.plan`, it expires by the clock. */
export function usePlan(): Plan {
  const { clock } = useAccount();
  const { plan, trialEndsAt } = useUser();
  return useClock(() =>
    plan === 'premium'
      ? plan
      : getActivePlan({ trialEndsAt, premiumEndsAt: null }, clock.getNowMs()),
  );
}
