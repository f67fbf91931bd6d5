import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createBabyIdColumn } from '../babies/tables';
import { bytea, timestamptz } from '../database/columns';

export const photos = pgTable(
  'photos',
  {
    id: text().primaryKey(),
    babyId: createBabyIdColumn(),
    /** Encrypted string. */
    caption: bytea().notNull(),
    takenAt: timestamptz().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [index().on(table.babyId, table.id)],
);
