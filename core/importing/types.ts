import type { BabyProfile } from '../babies';
import type { DraftChange } from '../records';
import type { RefusalReason, SkipReason } from './errors';

export const SOURCE_APP_NAMES = {
  huckleberry: 'Huckleberry',
  'baby-tracker': 'Baby Tracker',
  glow: 'Glow',
  nara: 'Nara',
  'baby-buddy': 'Baby Buddy',
  aydede: 'Aydede',
};
export type SourceApp = keyof typeof SOURCE_APP_NAMES;

export interface ImportFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface RowLocation {
  fileName: string;
  /** One-based, as a spreadsheet shows it; in JSON, the position in the record's array. */
  rowNumber: number;
}

export interface SkippedRow extends RowLocation {
  reason: SkipReason;
  /** The cell or field that caused the skip. */
  detail: string;
}

export interface RefusedFile {
  fileName: string;
  reason: RefusalReason;
  detail: string;
}

/** What a file says about a child. Huckleberry and Glow say nothing. */
export interface ChildIdentity {
  sourceId?: string;
  profile: Partial<BabyProfile>;
}

export interface ImportEntry extends RowLocation {
  change: DraftChange;
}

export interface ImportChild extends ChildIdentity {
  app: SourceApp;
  fileNames: string[];
  entries: ImportEntry[];
}

export interface FileContents {
  app: SourceApp;
  fileName: string;
  /** Which of the app's tables the file holds, such as `sleep`. */
  tableName: string;
  children: ImportChild[];
  skippedRows: SkippedRow[];
}

export interface ImportContents {
  apps: SourceApp[];
  children: ImportChild[];
  skippedRows: SkippedRow[];
  refusedFiles: RefusedFile[];
}

/** Receives a fraction from 0 to 1. It is awaited, so the caller can let the UI run. */
export type ReportProgress = (fraction: number) => Promise<void>;
