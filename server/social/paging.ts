import { lt, type Column, type SQL } from 'drizzle-orm';

const PAGE_SIZE = 20;

/** The extra row shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export function isBeforeCursor(
  sequenceColumn: Column,
  cursor: number | undefined,
): SQL | undefined {
  return cursor === undefined ? undefined : lt(sequenceColumn, cursor);
}

/** Splits the result of a query limited to `PAGE_QUERY_LIMIT` into a page and the next cursor. */
export function splitPage<Row>(rows: Row[], getSequence: (row: Row) => number | null) {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  return { pageRows, nextCursor: lastRow && rows.length > PAGE_SIZE ? getSequence(lastRow) : null };
}

/** Yields the array under `itemsKey` of every page. */
export async function* readAllPages<Key extends string, Cursor>(
  itemsKey: Key,
  readPage: (
    cursor?: Cursor,
  ) => Promise<NoInfer<Record<Key, object[]> & { nextCursor: Cursor | null }>>,
): AsyncIterable<object[]> {
  let cursor: Cursor | undefined;
  do {
    const page = await readPage(cursor);
    yield page[itemsKey];
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
