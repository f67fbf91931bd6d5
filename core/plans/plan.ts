import { z } from 'zod';
import { userSchema } from '../auth';

export const TRIAL_DAYS = 7;

export const planStateSchema = z.object({
  plan: userSchema.shape.plan,
  /** Null until the trial starts; it stays set afterwards, which marks the trial as used. */
  trialEndsAt: z.string().nullable(),
  premiumEndsAt: z.string().nullable(),
});
export type PlanState = z.infer<typeof planStateSchema>;
export type Plan = PlanState['plan'];

export function getActivePlan(
  { trialEndsAt, premiumEndsAt }: Omit<PlanState, 'plan'>,
  nowMs: number,
): Plan {
  if (premiumEndsAt && Date.parse(premiumEndsAt) > nowMs) return 'premium';
  return trialEndsAt && Date.parse(trialEndsAt) > nowMs ? 'trial' : 'free';
}

/** Returns the plan of a cached `state` at `nowMs`. A slow clock never revives an ended plan. */
export function getCurrentPlan(state: PlanState, nowMs: number): Plan {
  const endsAt = { free: null, trial: state.trialEndsAt, premium: state.premiumEndsAt }[state.plan];
  return endsAt && Date.parse(endsAt) <= nowMs ? getActivePlan(state, nowMs) : state.plan;
}
