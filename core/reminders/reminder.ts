import type { Baby } from '../babies';
import type { Appointment, Medication } from '../records';
import type { VaccineVisit } from '../vaccines';

/** iOS keeps at most this many pending notifications per app. */
export const MAX_PENDING_REMINDERS = 64;

export const REMINDER_KINDS = ['medicine', 'appointment', 'vaccine', 'nap', 'briefing'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export type ReminderPreferences = Record<ReminderKind, boolean>;

export const DEFAULT_REMINDER_PREFERENCES: ReminderPreferences = {
  medicine: true,
  appointment: true,
  vaccine: true,
  nap: false,
  briefing: true,
};

export type ReminderSubject =
  | { kind: 'medicine'; medication: Medication }
  | { kind: 'appointment'; appointment: Appointment }
  | { kind: 'vaccine'; visit: VaccineVisit }
  | { kind: 'nap'; sleepAtMs: number }
  | { kind: 'briefing' };

export type Reminder = ReminderSubject & {
  id: string;
  baby: Pick<Baby, 'id' | 'name' | 'timeZone'>;
  atMs: number;
  /** From `atMs` until this time the reminder is due; afterwards it is removed. */
  expiresAtMs: number;
};

export interface ReminderTarget {
  kind: ReminderKind;
  babyId: string;
}

const ID_PREFIX = 'reminder';

/** The id names the reminder's target, so a tapped notification needs no other data. */
export function createReminderId({ kind, babyId }: ReminderTarget, key: string): string {
  return [ID_PREFIX, kind, babyId, key].join(':');
}

/** Returns null if `id` belongs to another kind of notification. */
export function parseReminderId(id: string): ReminderTarget | null {
  const [prefix, kindName, babyId] = id.split(':');
  const kind = REMINDER_KINDS.find((candidate) => candidate === kindName);
  return prefix === ID_PREFIX && kind && babyId ? { kind, babyId } : null;
}
