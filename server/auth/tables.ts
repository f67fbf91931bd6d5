import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns';
import { createUserIdColumn } from '../users/tables';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: createUserIdColumn(),
    tokenHash: text().notNull(),
    previousTokenHash: text(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.tokenHash),
    index().on(table.previousTokenHash),
  ],
);
