import type { DraftChange } from '../../records';
import { RowError } from '../errors';
import type { ChildIdentity, SourceApp } from '../types';
import { findByKeyword } from '../values/keywords';
import type { Row } from './row';

export type RowReader = (row: Row) => DraftChange | DraftChange[];

/** The mapping of one CSV layout to records. */
export interface TableFormat {
  app: SourceApp;
  tableName: string;
  /** The columns that identify the layout. A nested array lists alternative names. */
  requiredColumns: (string | string[])[];
  /** The columns that decide between day-first and month-first dates. */
  dateColumns: string[];
  /** The app does not quote its last column, so cells beyond the header belong to it. */
  unquotedLastColumn?: string;
  /** Without it, or if it returns an empty string, the user is asked. */
  readTimeZone?(row: Row): string;
  readChild?(row: Row): ChildIdentity;
  readRow: RowReader;
}

/** Returns a reader that selects one of `readersByKeyword` by the value of `typeColumn`. */
export function dispatchByType(
  typeColumn: string,
  readersByKeyword: Record<string, RowReader>,
): RowReader {
  return (row) => {
    const type = row.getText(typeColumn);
    if (!type) throw row.createValueError(typeColumn);
    const readRow = findByKeyword(readersByKeyword, type);
    if (!readRow) throw new RowError('unsupportedType', type);
    return readRow(row);
  };
}

/** Returns a reader for a table without an equivalent record kind; it lists each row as skipped. */
export function skipRows(labelColumn: string): RowReader {
  return (row) => {
    throw new RowError('unsupportedType', row.getText(labelColumn));
  };
}
