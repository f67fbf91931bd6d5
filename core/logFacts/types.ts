import type { BabyProfile } from '../babies';
import type { RecordDraft, RecordKind } from '../records';

export const FACT_KINDS = [
  'sleep',
  'nightWakings',
  'wakeWindow',
  'naps',
  'bedtime',
  'feeds',
  'wetDiapers',
  'stool',
  'tooth',
  'milestone',
  'vaccine',
  'food',
  'allergy',
  'temperature',
  'weight',
  'medication',
] as const;
export type FactKind = (typeof FACT_KINDS)[number];

/** A recent event, or a departure from the baby's usual or from the age's range. */
export const FACT_SIGNALS = [
  'lessSleep',
  'moreSleep',
  'moreWakings',
  'longWakeWindow',
  'shortNaps',
  'moreFeeds',
  'fewerFeeds',
  'noRecentStool',
  'newTooth',
  'newMilestone',
  'recentVaccine',
  'newFood',
  'foodReaction',
  'fever',
] as const;
export type FactSignal = (typeof FACT_SIGNALS)[number];

export interface LogFact {
  kind: FactKind;
  signal?: FactSignal;
  text: string;
}

/** Care events, doses and temperatures older than this are not read. */
export const LOG_HISTORY_DAY_COUNT = 18;

export type LogRecords = { [Kind in RecordKind]: readonly RecordDraft<Kind>[] };

export interface BabyLog {
  baby: BabyProfile;
  nowMs: number;
  /** Records with an instant are in ascending order. */
  records: LogRecords;
}
