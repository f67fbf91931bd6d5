import { listCandidates, type ReminderSource } from './candidates';
import {
  MAX_PENDING_REMINDERS,
  REMINDER_KINDS,
  type Reminder,
  type ReminderPreferences,
} from './reminder';

/** Medicines get all the capacity that the other kinds leave, which is at least 40 reminders. */
const PENDING_LIMITS = { appointment: 8, vaccine: 6, nap: 4, briefing: 6 };

export interface ReminderPlan {
  /** Future reminders that the device should have scheduled. */
  pending: Reminder[];
  /** Reminders whose time has come and that have not expired. */
  due: Reminder[];
}

/** Returns the reminders that should exist at `nowMs` for all of a user's babies, by time. */
export function planReminders(
  sources: readonly ReminderSource[],
  preferences: ReminderPreferences,
  nowMs: number,
): ReminderPlan {
  const candidates = REMINDER_KINDS.filter((kind) => preferences[kind])
    .flatMap((kind) => sources.flatMap((source) => listCandidates(source, kind, nowMs)))
    .sort((first, second) => first.atMs - second.atMs);
  const listSoonest = (kind: string, limit: number) =>
    candidates
      .filter((reminder) => reminder.kind === kind && reminder.atMs > nowMs)
      .slice(0, limit);

  const others = Object.entries(PENDING_LIMITS).flatMap(([kind, limit]) =>
    listSoonest(kind, limit),
  );
  const medicines = listSoonest('medicine', MAX_PENDING_REMINDERS - others.length);
  const selected = new Set([...others, ...medicines]);
  return {
    pending: candidates.filter((reminder) => selected.has(reminder)),
    due: candidates.filter(({ atMs }) => atMs <= nowMs),
  };
}

/** Returns when a reminder of `plan` next becomes due or expires, or Infinity if `plan` is empty. */
export function getNextPlanChangeMs({ pending, due }: ReminderPlan): number {
  return Math.min(...pending.map(({ atMs }) => atMs), ...due.map(({ expiresAtMs }) => expiresAtMs));
}
