import { z } from 'zod';
import { getDayInterval, getLocalDate, HOUR_MS } from '../time';
import type { Plan } from './plan';

export const QUOTA_NAMES = ['assistant', 'explainer', 'briefing'] as const;
export type QuotaName = (typeof QUOTA_NAMES)[number];

interface Quota {
  /** An hour is a rolling window; a day is a calendar day in the user's time zone. */
  period: 'hour' | 'day';
  free: number;
  /** Null means unlimited. */
  premium: number | null;
}

/** `assistant` also counts food checks, and `briefing` counts personalisations. */
export const QUOTAS: Record<QuotaName, Quota> = {
  assistant: { period: 'hour', free: 10, premium: null },
  explainer: { period: 'day', free: 5, premium: 30 },
  briefing: { period: 'day', free: 2, premium: 20 },
};

export const MEGABYTE = 1024 ** 2;
export const GIGABYTE = 1024 ** 3;

export function getQuotaLimit(quotaName: QuotaName, plan: Plan): number | null {
  return plan === 'free' ? QUOTAS[quotaName].free : QUOTAS[quotaName].premium;
}

export function getStorageLimitBytes(plan: Plan): number {
  return plan === 'free' ? 200 * MEGABYTE : 2 * GIGABYTE;
}

/** For each quota, the instants at which its counted uses expire, in ascending order. */
export const usageSchema = z.record(z.enum(QUOTA_NAMES), z.array(z.string()));
export type Usage = z.infer<typeof usageSchema>;

export interface QuotaStatus {
  /** Null if unlimited, as is `remaining`. */
  limit: number | null;
  remaining: number | null;
  /** When the next use becomes available; null unless `remaining` is 0. */
  resetsAt: string | null;
}

export function getQuotaStatus(
  limit: number | null,
  expiries: readonly string[],
  nowMs: number,
): QuotaStatus {
  if (limit === null) return { limit, remaining: null, resetsAt: null };
  const activeExpiries = expiries.filter((expiresAt) => Date.parse(expiresAt) > nowMs);
  return {
    limit,
    remaining: Math.max(0, limit - activeExpiries.length),
    resetsAt: activeExpiries[activeExpiries.length - limit] ?? null,
  };
}

interface UseContext {
  nowMs: number;
  timeZone: string;
  /** The latest expiry of the user's earlier uses, or 0 if there are none. */
  latestExpiryMs: number;
}

/** Returns when a use made at `nowMs` stops counting against `quotaName`. */
export function getUseExpiryMs(
  quotaName: QuotaName,
  { nowMs, timeZone, latestExpiryMs }: UseContext,
): number {
  if (QUOTAS[quotaName].period === 'hour') return nowMs + HOUR_MS;
  if (latestExpiryMs > nowMs) return latestExpiryMs;
  const today = getDayInterval(getLocalDate(nowMs, timeZone), timeZone);
  // After a time zone change, `today` can overlap the previous quota day. Adding the overlap keeps
  // resets a full day apart.
  return today.endMs + Math.max(0, latestExpiryMs - today.startMs);
}
