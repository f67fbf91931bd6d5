import type { User } from '../auth';
import type { RecordKind } from '../records';

export const EXPORT_FORMAT = 'aydede-export';
/** Raised only when a field is removed or changes meaning; readers ignore unknown keys. */
export const EXPORT_VERSION = 1;

/** The top-level array that holds each kind's live records, for all babies. */
export const RECORD_ARRAY_NAMES = {
  careEvent: 'events',
  measurement: 'measurements',
  foodTrial: 'foodTrials',
  vaccine: 'vaccines',
  appointment: 'appointments',
  allergy: 'allergies',
  medication: 'medications',
  dose: 'doses',
  temperature: 'temperatures',
  tooth: 'teeth',
  milestone: 'milestones',
} as const satisfies Record<RecordKind, string>;

export interface ExportHeader {
  format: typeof EXPORT_FORMAT;
  version: typeof EXPORT_VERSION;
  exportedAt: string;
  user: User;
}
