import Papa from 'papaparse';
import { FileError } from '../errors';
import type { ReportProgress } from '../types';
import { Header } from './header';
import type { TableFormat } from './tableFormat';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 16 * 1024;
const CHUNK_LENGTH = 256 * 1024;

interface HeaderMatch {
  format: TableFormat;
  header: Header;
  headerIndex: number;
  delimiter: string;
  matchedCount: number;
  missingColumns: string[];
}

export interface Table extends Pick<HeaderMatch, 'format' | 'header' | 'delimiter'> {
  /** The rows below the header, including blank ones. */
  rows: string[][];
  firstRowNumber: number;
}

/** Removes spaces before a quoted cell, which Papa Parse would otherwise read as unquoted. */
function trimBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const quotedCellPattern = new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)`, 'gm');
  return text.replace(quotedCellPattern, '$1$2');
}

function listHeaderMatches(text: string, delimiter: string, formats: readonly TableFormat[]) {
  const options = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
  const { data: rows } = Papa.parse<string[]>(trimBeforeQuotes(text, delimiter), options);
  return rows.flatMap((cells, headerIndex) => {
    const header = new Header(cells);
    return formats.map((format): HeaderMatch => {
      const missingColumns = format.requiredColumns
        .map((names) => [names].flat())
        .filter((names) => !names.some((name) => header.findColumn(name)))
        .map((names) => names.join(' / '));
      const matchedCount = format.requiredColumns.length - missingColumns.length;
      return { format, header, headerIndex, delimiter, matchedCount, missingColumns };
    });
  });
}

/**
 * Picks the format with the most matching columns, even if it is incomplete: a feeding table that
 * lost a column must be refused, not read as the pumping table whose columns it still contains.
 */
function findHeader(text: string, formats: readonly TableFormat[]): HeaderMatch {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const [match] = DELIMITERS.flatMap((delimiter) => listHeaderMatches(prefix, delimiter, formats))
    .filter(({ matchedCount, missingColumns }) => matchedCount > missingColumns.length)
    .sort(
      (a, b) =>
        b.matchedCount - a.matchedCount || a.missingColumns.length - b.missingColumns.length,
    );
  if (!match) throw new FileError('notAnExport');
  if (match.missingColumns.length > 0) {
    throw new FileError('missingColumn', match.missingColumns.join(', '));
  }
  return match;
}

function parseRows(text: string, delimiter: string, reportProgress: ReportProgress) {
  const rows: string[][] = [];
  return new Promise<string[][]>((resolve, reject) => {
    Papa.parse<string[]>(trimBeforeQuotes(text, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        // A stray quote would merge the following rows into one cell. The row that the chunk cuts
        // off is not in `data` and is checked with the next chunk.
        const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
        if (errorIndex !== undefined) {
          reject(new FileError('unbalancedQuotes', String(rows.length + errorIndex + 1)));
          return;
        }
        for (const cells of data) rows.push(cells);
        reportProgress(meta.cursor / text.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/** Detects the delimiter, header row and format of CSV `text`, and splits it into rows. */
export async function parseTable(
  text: string,
  formats: readonly TableFormat[],
  reportProgress: ReportProgress,
): Promise<Table> {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const { format, header, headerIndex, delimiter } = findHeader(normalizedText, formats);
  const rows = await parseRows(normalizedText, delimiter, reportProgress);
  return {
    format,
    header,
    delimiter,
    rows: rows.slice(headerIndex + 1),
    firstRowNumber: headerIndex + 2,
  };
}
