import { getLocalDate, MINUTE_MS } from '@aydede/core/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 500;

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function startTicking(): () => void {
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}

/**
 * Derives a value from the current time and re-renders the caller only when that value changes.
 * `selectValue` must be cheap and must not change more often than once a second.
 */
export function useClock<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}

/** Returns the end of the current minute, which is never earlier than an event just logged. */
export function useMinuteClock(): number {
  return useClock((nowMs) => (Math.floor(nowMs / MINUTE_MS) + 1) * MINUTE_MS - 1);
}

export function useToday(timeZone: string): string {
  return useClock((nowMs) => getLocalDate(nowMs, timeZone));
}
