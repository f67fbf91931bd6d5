import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createBabyIdColumn } from '../babies/tables';
import { timestamptz } from '../database/columns';
import { users } from '../users/tables';

export const invites = pgTable(
  'invites',
  {
    codeHash: text().primaryKey(),
    babyId: createBabyIdColumn(),
    expiresAt: timestamptz().notNull(),
    usedBy: text().references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.babyId), index().on(table.usedBy)],
);
