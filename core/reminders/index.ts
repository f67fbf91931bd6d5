export type { ReminderSource } from './candidates';
export * from './plan';
export * from './reminder';
