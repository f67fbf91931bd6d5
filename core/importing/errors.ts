export const MAX_FILE_MEGABYTES = 20;
export const MAX_CHILDREN_PER_FILE = 20;

export const SKIP_MESSAGES = {
  unsupportedType: 'the entry type has no equivalent record kind',
  unfinished: 'the timer has no end or a zero duration',
  endBeforeStart: 'the end is before the start',
  tooLong: 'the duration exceeds 24 hours',
  invalidDate: 'a date or time is missing or malformed',
  invalidValue: 'a value is missing, malformed or out of range',
  extraCells: 'the row has more cells than the header',
  duplicate: 'another row describes the same record',
  inFuture: 'the date is in the future',
};
export type SkipReason = keyof typeof SKIP_MESSAGES;

export const REFUSAL_MESSAGES = {
  tooLarge: `the file exceeds ${MAX_FILE_MEGABYTES} MB`,
  notText: 'the file is not UTF-8 text; extract it or save it as CSV UTF-8',
  empty: 'the file has no data rows',
  notAnExport: 'the file is not an export of a supported app',
  missingColumn: 'the header lacks a required column',
  unbalancedQuotes: 'a quoted cell is malformed in this row',
  invalidJson: 'the JSON is malformed or truncated',
  newerVersion: 'the export version is newer than this reader',
  tooManyChildren: `the file names more than ${MAX_CHILDREN_PER_FILE} children`,
};
export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

const MAX_DETAIL_LENGTH = 120;

/** Skips one row; the rest of the file is still read. */
export class RowError extends Error {
  readonly detail: string;

  constructor(
    readonly reason: SkipReason,
    detail = '',
  ) {
    super(SKIP_MESSAGES[reason]);
    this.detail = detail.slice(0, MAX_DETAIL_LENGTH);
  }
}

/** Refuses one file; the other files are still read. */
export class FileError extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly detail = '',
  ) {
    super(REFUSAL_MESSAGES[reason]);
  }
}
