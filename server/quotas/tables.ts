import type { QuotaName } from '@aydede/core/plans';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns';
import { createUserIdColumn } from '../users/tables';

export const quotaUses = pgTable(
  'quota_uses',
  {
    id: text().primaryKey(),
    userId: createUserIdColumn(),
    quotaName: text().$type<QuotaName>().notNull(),
    /** Fixed when the use is reserved, so a later time zone change does not move it. */
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId, table.expiresAt)],
);
