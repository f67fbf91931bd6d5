import type { User } from '../auth';
import type { Baby } from '../babies';
import type { RecordKind, RecordOf } from '../records';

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

/** The JSON export. The arrays of the other server areas, such as `posts`, follow these keys. */
export type AccountExport = ExportHeader & { babies: Baby[] } & {
  [Kind in RecordKind as (typeof RECORD_ARRAY_NAMES)[Kind]]: RecordOf<Kind>[];
};
