import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns';

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  hitCount: integer().notNull(),
  resetsAt: timestamptz().notNull(),
});
