/** Starts the id of a running timer's notification, which sets it apart from reminders. */
export const TIMER_NOTIFICATION_PREFIX = 'timer:';
