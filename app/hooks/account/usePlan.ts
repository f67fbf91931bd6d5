import { getCurrentPlan, type Plan, type PlanState } from '@aydede/core/plans';
import { useQuery } from '@tanstack/react-query';
import { PLAN_QUERY_KEY } from '@/data/account/queries';
import { useClock } from '@/hooks/useClock';
import { useAccount, useUser } from '@/stores/session';
import { useBilling } from './useBilling';

/** Returns the plan at this moment. Unlike the cached `user.plan`, it expires by the clock. */
export function usePlanState(): PlanState {
  const { clock } = useAccount();
  const user = useUser();
  const { data } = useQuery({ queryKey: PLAN_QUERY_KEY, queryFn: useBilling().getPlan });
  const state = data ?? { plan: user.plan, trialEndsAt: user.trialEndsAt, premiumEndsAt: null };
  return { ...state, plan: useClock(() => getCurrentPlan(state, clock.getNowMs())) };
}

export function usePlan(): Plan {
  return usePlanState().plan;
}
