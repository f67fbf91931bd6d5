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
    primaryKey({ columns: [table.babyId, table.kind, table.id] }),
    // For a baby that is missing from the statistics, the planner expects one row and would take any
    // index on baby_id. The predicates restrict each of these to the queries that it is meant for.
    index()
      .on(table.babyId, table.revision)
      .where(sql`revision > 0`),
    index()
      .on(table.babyId, table.kind, table.startAt)
      .where(sql`start_at is not null`),
    index('records_open_sleep_index')
      .on(table.babyId)
      .where(sql`is_open_sleep`),
  ],
);
