import { RowError } from '../errors';
import { FileCollector, ROWS_PER_PROGRESS_REPORT } from '../fileCollector';
import { TABLE_FORMATS } from '../formats';
import { MissingAnswerError, type AskQuestion } from '../questions';
import type { FileContents, ReportProgress } from '../types';
import { parseTable, type Table } from './parseTable';
import { FileContext, Row } from './row';

/** The share of the progress that splitting the text takes; mapping the rows takes the rest. */
const PARSE_SHARE = 0.1;

const hasText = (cell: string) => cell.trim() !== '';

/** An unquoted delimiter shifts the cells after it, so the row is refused unless it is a note. */
function fitCells(cells: string[], { format, header, delimiter }: Table): string[] {
  const extraCells = cells.slice(header.columnCount);
  if (!extraCells.some(hasText)) return cells;
  const lastIndex = header.columnCount - 1;
  const isNoteLast = header.findColumn(format.unquotedLastColumn ?? '')?.index === lastIndex;
  const startsWithNumber = /^\d+$/.test(cells[lastIndex] ?? '');
  if (!isNoteLast || startsWithNumber) throw new RowError('extraCells', cells.join(delimiter));
  return [...cells.slice(0, lastIndex), cells.slice(lastIndex).join(delimiter)];
}

function collectRow(
  collector: FileCollector,
  file: FileContext,
  cells: string[],
  rowNumber: number,
): MissingAnswerError | null {
  const { format } = file.table;
  try {
    collector.addRow(rowNumber, () => {
      const row = new Row(file, fitCells(cells, file.table));
      return {
        changes: [format.readRow(row)].flat(),
        child: format.readChild?.(row) ?? { profile: {} },
      };
    });
    return null;
  } catch (error) {
    if (error instanceof MissingAnswerError) return error;
    throw error;
  }
}

export async function readCsv(
  fileName: string,
  text: string,
  askQuestion: AskQuestion,
  reportProgress: ReportProgress,
): Promise<FileContents> {
  const table = await parseTable(text, TABLE_FORMATS, (fraction) =>
    reportProgress(fraction * PARSE_SHARE),
  );
  const file = new FileContext(fileName, table);
  const collector = new FileCollector(table.format.app, fileName, table.format.tableName);
  let dataRowCount = 0;
  for (const [index, cells] of table.rows.entries()) {
    if (!cells.some(hasText)) continue;
    const rowNumber = table.firstRowNumber + index;
    let missingAnswer = collectRow(collector, file, cells, rowNumber);
    while (missingAnswer) {
      const { topic, example } = missingAnswer;
      Object.assign(file.answers, { [topic]: await askQuestion({ topic, fileName, example }) });
      missingAnswer = collectRow(collector, file, cells, rowNumber);
    }
    if (++dataRowCount % ROWS_PER_PROGRESS_REPORT === 0) {
      await reportProgress(PARSE_SHARE + (1 - PARSE_SHARE) * (index / table.rows.length));
    }
  }
  return collector.getContents();
}
