import type { BabyProfile } from '../babies';
import { isSleep, type CareEventType, type DraftChange, type RecordKind } from '../records';
import { addDaysToDate, getLocalDate } from '../time';
import type { ImportEntry, SkippedRow } from './types';

export type ImportCategory =
  'sleep' | Exclude<CareEventType, 'sleep_night' | 'sleep_nap'> | Exclude<RecordKind, 'careEvent'>;

/** What the baby's log holds under an entry's id. */
export type StoredState = 'absent' | 'live' | 'deleted';

/** What importing one child's entries into one baby would do. */
export interface ImportPlan {
  newChanges: DraftChange[];
  /** The number of `newChanges` by category. */
  counts: Partial<Record<ImportCategory, number>>;
  /** Entries that are stored already. They are never written, so later edits survive. */
  existingCount: number;
  /** Entries that someone deleted after an earlier import; restored only on request. */
  deletedChanges: DraftChange[];
  futureRows: SkippedRow[];
  /** The number of `newChanges` dated before the birth, which hints at the wrong baby. */
  beforeBirthCount: number;
  firstDate?: string;
  lastDate?: string;
}

export function createEmptyPlan(): ImportPlan {
  return {
    newChanges: [],
    counts: {},
    existingCount: 0,
    deletedChanges: [],
    futureRows: [],
    beforeBirthCount: 0,
  };
}

function getCategory({ kind, record }: DraftChange): ImportCategory {
  if (kind !== 'careEvent') return kind;
  return isSleep(record) ? 'sleep' : (record.type as ImportCategory);
}

/** Returns the date on which a record happened; plans such as appointments have none. */
function getOccurrenceDate({ kind, record }: DraftChange, timeZone: string): string | null {
  switch (kind) {
    case 'careEvent':
      return getLocalDate(Date.parse(record.startAt), timeZone);
    case 'dose':
    case 'temperature':
      return getLocalDate(Date.parse(record.at), timeZone);
    case 'measurement':
    case 'foodTrial':
      return record.date;
    case 'vaccine':
      return record.givenAt ?? null;
    default:
      return null;
  }
}

interface PlanContext {
  baby: Pick<BabyProfile, 'birthDate' | 'timeZone'>;
  nowMs: number;
  getStoredState(change: DraftChange): StoredState;
}

/** Adds `entries` to `plan`. The caller passes a large import in batches. */
export function extendPlan(
  plan: ImportPlan,
  entries: readonly ImportEntry[],
  { baby, nowMs, getStoredState }: PlanContext,
): void {
  // The file's time zone can be up to a day ahead of the baby's.
  const latestValidDate = addDaysToDate(getLocalDate(nowMs, baby.timeZone), 1);
  for (const { change, fileName, rowNumber } of entries) {
    const date = getOccurrenceDate(change, baby.timeZone);
    if (date && date > latestValidDate) {
      plan.futureRows.push({ fileName, rowNumber, reason: 'inFuture', detail: date });
      continue;
    }
    if (date && date <= (plan.firstDate ?? date)) plan.firstDate = date;
    if (date && date >= (plan.lastDate ?? date)) plan.lastDate = date;

    const storedState = getStoredState(change);
    if (storedState === 'live') plan.existingCount++;
    if (storedState === 'deleted') plan.deletedChanges.push(change);
    if (storedState !== 'absent') continue;

    const category = getCategory(change);
    plan.counts[category] = (plan.counts[category] ?? 0) + 1;
    plan.newChanges.push(change);
    if (date && date < baby.birthDate) plan.beforeBirthCount++;
  }
}
