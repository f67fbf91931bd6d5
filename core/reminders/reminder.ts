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
