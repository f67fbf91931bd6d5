import type { Language } from '@aydede/core/text';
import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createBabyIdColumn } from '../babies/tables';
import { bytea, timestamptz } from '../database/columns';

export const briefings = pgTable(
  'briefings',
  {
    babyId: createBabyIdColumn(),
    language: text().$type<Language>().notNull(),
    /** In the baby's time zone. */
    date: date().notNull(),
    /** Encrypted `StoredBriefing`. */
    payload: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.babyId, table.language, table.date] })],
);

/** Babies whose briefing failed; the job skips them until `retryAt`. */
export const briefingRetries = pgTable('briefing_retries', {
  babyId: createBabyIdColumn().primaryKey(),
  retryAt: timestamptz().notNull(),
});
