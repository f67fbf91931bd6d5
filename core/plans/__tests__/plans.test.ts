import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, toInstant } from '../../time';
import { getCurrentPlan, getQuotaStatus, getUseExpiryMs } from '..';

const NOW_MS = Date.parse('2026-06-15T12:00:00Z');
const getInstantIn = (hours) => toInstant(NOW_MS + hours * HOUR_MS);

describe('a cached plan', () => {
  it('falls back to free when the trial ends', () => {
    const state = { plan: 'trial', trialEndsAt: getInstantIn(0), premiumEndsAt: null };
    expect(getCurrentPlan(state, NOW_MS - 1)).toBe('trial');
    expect(getCurrentPlan(state, NOW_MS)).toBe('free');
  });

  it('falls back to free when the paid time ends', () => {
    const state = { plan: 'premium', trialEndsAt: null, premiumEndsAt: getInstantIn(-1) };
    expect(getCurrentPlan(state, NOW_MS)).toBe('free');
  });

  it('stays free after a cancellation although the clock is slow', () => {
    const state = { plan: 'free', trialEndsAt: getInstantIn(1), premiumEndsAt: null };
    expect(getCurrentPlan(state, NOW_MS)).toBe('free');
  });
});

describe('quota status', () => {
  it('ignores expired uses', () => {
    const status = getQuotaStatus(2, [-1, 1].map(getInstantIn), NOW_MS);
    expect(status).toEqual({ limit: 2, remaining: 1, resetsAt: null });
  });

  it('resets once enough uses have expired to be under the limit', () => {
    const status = getQuotaStatus(2, [1, 2, 3].map(getInstantIn), NOW_MS);
    expect(status).toEqual({ limit: 2, remaining: 0, resetsAt: getInstantIn(2) });
  });
});

describe('a daily use', () => {
  it('expires at midnight after a 23-hour day', () => {
    const expiryMs = getUseExpiryMs('explainer', {
      nowMs: Date.parse('2026-03-29T12:00+02:00'),
      timeZone: 'Europe/Berlin',
      latestExpiryMs: Date.parse('2026-03-29T00:00+01:00'),
    });
    expect(expiryMs).toBe(Date.parse('2026-03-30T00:00+02:00'));
  });

  it('never resets twice within 24 hours, whatever time zones are chosen', () => {
    const useArbitrary = fc.record({
      delayMs: fc.nat(DAY_MS),
      timeZone: fc.constantFrom('Etc/GMT+12', 'Etc/GMT+5', 'UTC', 'Etc/GMT-3', 'Etc/GMT-14'),
    });
    const property = fc.property(fc.array(useArbitrary, { minLength: 2 }), (uses) => {
      let nowMs = NOW_MS;
      let latestExpiryMs = 0;
      for (const { delayMs, timeZone } of uses) {
        nowMs += delayMs;
        const expiryMs = getUseExpiryMs('explainer', { nowMs, timeZone, latestExpiryMs });
        expect(expiryMs === latestExpiryMs || expiryMs >= latestExpiryMs + DAY_MS).toBe(true);
        latestExpiryMs = expiryMs;
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
