import { RECORD_SCHEMAS, type DraftChange, type RecordKind } from '../records';
import { FileError, MAX_CHILDREN_PER_FILE, RowError } from './errors';
import type { ChildIdentity, FileContents, ImportChild, SkippedRow, SourceApp } from './types';

export const ROWS_PER_PROGRESS_REPORT = 500;

/** Placeholders for the fields that the record writer sets later. */
const SYNC_FIELDS = { babyId: 'baby', authorId: 'author', updatedAt: '2000-01-01T00:00:00Z' };

/** Validates `record` as sync will, so that one bad row cannot fail the write of a whole batch. */
function parseDraft(kind: RecordKind, record: object): DraftChange {
  const result = RECORD_SCHEMAS[kind].safeParse({ ...record, ...SYNC_FIELDS });
  if (!result.success) {
    const field = String(result.error.issues[0]?.path[0]);
    const value: unknown = Reflect.get(record, field);
    throw new RowError('invalidValue', `${field}: ${JSON.stringify(value ?? '')}`);
  }
  const { babyId, authorId, updatedAt, deleted, ...draft } = result.data;
  return { kind, record: draft } as DraftChange;
}

interface RowContents {
  child: ChildIdentity;
  changes: { kind: RecordKind; record: object }[];
}

/** Accumulates the records of one file by child, and the rows that were skipped. */
export class FileCollector {
  private readonly childrenByKey = new Map<string, ImportChild>();
  private readonly skippedRows: SkippedRow[] = [];

  constructor(
    private readonly app: SourceApp,
    private readonly fileName: string,
    private readonly tableName: string,
  ) {}

  /** Adds all records of a row, or lists the row as skipped if `readRow` throws `RowError`. */
  addRow(rowNumber: number, readRow: () => RowContents): void {
    const { fileName } = this;
    try {
      const { child, changes } = readRow();
      const drafts = changes.map(({ kind, record }) => parseDraft(kind, record));
      const { entries } = this.addChild(child);
      for (const change of drafts) entries.push({ fileName, rowNumber, change });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      this.skippedRows.push({ fileName, rowNumber, reason: error.reason, detail: error.detail });
    }
  }

  addChild(identity: ChildIdentity): ImportChild {
    const key = identity.sourceId || identity.profile.name || '';
    let child = this.childrenByKey.get(key);
    if (!child) {
      if (this.childrenByKey.size >= MAX_CHILDREN_PER_FILE) throw new FileError('tooManyChildren');
      child = { ...identity, app: this.app, fileNames: [this.fileName], entries: [] };
      this.childrenByKey.set(key, child);
    }
    // Nara's profile row can follow the child's other rows.
    if (identity.profile.birthDate) child.profile = identity.profile;
    return child;
  }

  getContents(): FileContents {
    const { app, fileName, tableName, skippedRows } = this;
    const children = [...this.childrenByKey.values()];
    if (children.length === 0 && skippedRows.length === 0) throw new FileError('empty');
    return { app, fileName, tableName, children, skippedRows };
  }
}
