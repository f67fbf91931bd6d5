import type { StoreName } from '@aydede/core/billing';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns';
import { createUserIdColumn } from '../users/tables';

/** One row per paid period; an App Store renewal is a new row. */
export const purchases = pgTable(
  'purchases',
  {
    transactionHash: text().primaryKey(),
    userId: createUserIdColumn(),
    store: text().$type<StoreName>().notNull(),
    startsAt: timestamptz().notNull(),
    /** The expiry, or the time of the refund. */
    endsAt: timestamptz().notNull(),
    /** Only data signed later replaces a row, so a replayed receipt cannot undo a refund. */
    signedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);
