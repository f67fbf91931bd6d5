import type { ReportReason } from '@aydede/core/moderation';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { posts } from '../community/tables';
import { timestamptz } from '../database/columns';
import { listings } from '../market/tables';
import { createUserIdColumn } from '../users/tables';

/** A report is about either a post or a listing. */
export const reports = pgTable(
  'reports',
  {
    postId: text().references(() => posts.id, { onDelete: 'cascade' }),
    listingId: text().references(() => listings.id, { onDelete: 'cascade' }),
    reporterId: createUserIdColumn(),
    reason: text().$type<ReportReason>().notNull(),
    /** Dismissed reports are kept, so that the same users cannot hide restored content again. */
    isDismissed: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.postId, table.reporterId),
    uniqueIndex().on(table.listingId, table.reporterId),
    index().on(table.reporterId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    id: text().primaryKey(),
    blockerId: createUserIdColumn(),
    blockedId: createUserIdColumn(),
    /** If set, the block covers only the blocked user's anonymous posts in this thread. */
    threadId: text().references(() => posts.id, { onDelete: 'cascade' }),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex('blocks_scope_index').on(
      table.blockerId,
      table.blockedId,
      sql`coalesce(thread_id, '')`,
    ),
    index().on(table.blockedId),
    index().on(table.threadId),
  ],
);
