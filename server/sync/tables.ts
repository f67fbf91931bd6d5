import type { RecordKind } from '@aydede/core/records';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createBabyIdColumn } from '../babies/tables';
import { bytea, timestamptz } from '../database/columns';

export const records = pgTable(
  'records',
  {
    babyId: createBabyIdColumn(),
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    revision: integer().notNull(),
    /** Null for tombstones and for kinds without an instant. */
    startAt: timestamptz(),
    isOpenSleep: boolean().notNull(),
    /** Encrypted `StoredChange`. */
    payload: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.babyId, table.id, table.kind] }),
    index().on(table.babyId, table.revision),
    index().on(table.babyId, table.kind, table.startAt),
    index('records_open_sleep_index')
      .on(table.babyId)
      .where(sql`is_open_sleep`),
  ],
);
