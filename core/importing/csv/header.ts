import { foldText, toKeyword } from '../values/keywords';

export interface Column {
  index: number;
  /** The text in trailing parentheses, as in `Amount (ml)`. */
  unit?: string;
}

const MAX_COLUMN_NAME_LENGTH = 100;

/** Finds columns by name, whatever their order, letter case, spacing or punctuation. */
export class Header {
  readonly columnCount: number;
  private readonly columnsByKeyword = new Map<string, Column>();
  private readonly lookupCache = new Map<string, Column | undefined>();

  constructor(cells: readonly string[]) {
    const names = cells.map((cell) => foldText(cell.slice(0, MAX_COLUMN_NAME_LENGTH)));
    this.columnCount = names.map(Boolean).lastIndexOf(true) + 1;
    names.forEach((name, index) => {
      const [, baseName, unit] = /^(.+)\((.+)\)$/.exec(name) ?? [];
      this.columnsByKeyword.set(toKeyword(name), { index, unit });
      if (baseName && !this.columnsByKeyword.has(toKeyword(baseName))) {
        this.columnsByKeyword.set(toKeyword(baseName), { index, unit });
      }
    });
  }

  /** A `name` without a unit also finds the column with one: `Amount` finds `Amount (ml)`. */
  findColumn(name: string): Column | undefined {
    if (!this.lookupCache.has(name)) {
      this.lookupCache.set(name, this.columnsByKeyword.get(toKeyword(name)));
    }
    return this.lookupCache.get(name);
  }
}
