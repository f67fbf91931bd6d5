import { isTimeZone, toEpochMs } from '../../time';
import type { RowBase } from '../drafts';
import { RowError } from '../errors';
import { requireAnswer, type Answers } from '../questions';
import { detectDateOrder, parseDateTime, type DateOrder, type DateTime } from '../values/dates';
import { findByKeyword } from '../values/keywords';
import { parseCelsius, parseNumber, parseQuantity, type Dimension } from '../values/quantities';
import type { Table } from './parseTable';

/** The state that all rows of one file share. */
export class FileContext {
  readonly answers: Answers = {};
  private detectedOrder?: DateOrder | null;
  private readonly validTimeZones = new Set<string>();

  constructor(
    readonly fileName: string,
    readonly table: Table,
  ) {}

  getDateOrder(example: string): DateOrder {
    if (this.detectedOrder === undefined) {
      const { format, header, rows } = this.table;
      const columns = format.dateColumns.flatMap((name) => header.findColumn(name) ?? []);
      this.detectedOrder = detectDateOrder(
        columns.flatMap(({ index }) => rows.map((cells) => cells[index] ?? '')),
      );
    }
    return this.detectedOrder ?? requireAnswer(this.answers, 'dateOrder', example);
  }

  /** Cached, because validating a zone constructs an `Intl` formatter. */
  isValidTimeZone(name: string): boolean {
    if (!this.validTimeZones.has(name) && isTimeZone(name)) this.validTimeZones.add(name);
    return this.validTimeZones.has(name);
  }
}

/** Typed access to one row. A blank cell reads as undefined; a malformed one throws `RowError`. */
export class Row {
  constructor(
    readonly file: FileContext,
    private readonly cells: readonly string[],
  ) {}

  hasColumn(name: string): boolean {
    return this.file.table.header.findColumn(name) !== undefined;
  }

  getRawText(name: string): string {
    const column = this.file.table.header.findColumn(name);
    return (column && this.cells[column.index]) ?? '';
  }

  getText(name: string): string {
    return this.getRawText(name).replaceAll('\0', '').replaceAll('\u00a0', ' ').normalize().trim();
  }

  getTexts(...names: string[]): string[] {
    return names.map((name) => this.getText(name));
  }

  createValueError(name: string, reason: 'invalidValue' | 'invalidDate' = 'invalidValue') {
    return new RowError(reason, `${name}: "${this.getText(name)}"`);
  }

  getChoice<const Value>(name: string, valuesByKeyword: Record<string, Value>): Value | undefined {
    const text = this.getText(name);
    const value = findByKeyword(valuesByKeyword, text);
    if (text && value === undefined) throw this.createValueError(name);
    return value;
  }

  getBoolean(name: string): boolean | undefined {
    const value = parseNumber(this.getText(name));
    if (value === 0 || value === 1) return value === 1;
    return this.getChoice(name, { true: true, false: false, dogru: true, yanlis: false });
  }

  /** Returns ml, kg, cm or ms. The unit comes from the cell, `unit`, the header or an answer. */
  getQuantity(name: string, dimension: Dimension, unit?: string): number | undefined {
    const { table, answers } = this.file;
    const getAnsweredUnit = (text: string) =>
      dimension === 'duration' ? 'min' : requireAnswer(answers, `${dimension}Unit`, text);
    return this.getNumber(name, (text) =>
      parseQuantity(
        text,
        dimension,
        () => unit || table.header.findColumn(name)?.unit || getAnsweredUnit(text),
      ),
    );
  }

  getCelsius(name: string): number | undefined {
    return this.getNumber(name, parseCelsius);
  }

  /** `parseText` returns NaN for a malformed cell. */
  getNumber(name: string, parseText: (text: string) => number): number | undefined {
    const text = this.getText(name);
    const value = text ? parseText(text) : undefined;
    if (Number.isNaN(value)) throw this.createValueError(name);
    return value;
  }

  requireDate(name: string): string {
    return this.requireDateTime(name).date;
  }

  getDate(name: string): string | undefined {
    return this.getText(name) ? this.requireDate(name) : undefined;
  }

  requireEpochMs(name: string): number {
    const { date, time, offset } = this.requireDateTime(name);
    if (!time) throw this.createValueError(name, 'invalidDate');
    const epochMs = offset
      ? Date.parse(`${date}T${time}${offset}`)
      : toEpochMs(date, time, this.getTimeZone());
    if (Number.isNaN(epochMs)) throw this.createValueError(name, 'invalidDate');
    return epochMs;
  }

  getEpochMs(name: string): number | undefined {
    return this.getText(name) ? this.requireEpochMs(name) : undefined;
  }

  readBase(startColumn: string, noteColumn: string): RowBase {
    const startMs = this.requireEpochMs(startColumn);
    return { startMs, timeZone: this.getTimeZone(), note: this.getText(noteColumn) };
  }

  getTimeZone(): string {
    const timeZone = this.file.table.format.readTimeZone?.(this);
    if (!timeZone) return requireAnswer(this.file.answers, 'timeZone', '');
    if (!this.file.isValidTimeZone(timeZone)) throw new RowError('invalidDate', timeZone);
    return timeZone;
  }

  private requireDateTime(name: string): DateTime {
    const text = this.getText(name);
    const dateTime = parseDateTime(text, () => this.file.getDateOrder(text));
    if (!dateTime) throw this.createValueError(name, 'invalidDate');
    return dateTime;
  }
}
