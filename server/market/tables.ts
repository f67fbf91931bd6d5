import type { ListingKind, ListingSize, ListingStatus } from '@aydede/core/market';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../database/columns';
import { createReviewStateColumn, createSequenceColumn } from '../social/columns';
import { createUserIdColumn } from '../users/tables';

export const listings = pgTable(
  'listings',
  {
    id: text().primaryKey(),
    sequence: createSequenceColumn(),
    sellerId: createUserIdColumn(),
    kind: text().$type<ListingKind>().notNull(),
    status: text().$type<ListingStatus>().notNull().default('active'),
    /** Encrypted title and description. */
    content: bytea().notNull(),
    /** Keyed hashes of the title's search terms, which make the encrypted title searchable. */
    termHashes: integer().array().notNull(),
    size: text().$type<ListingSize>().notNull(),
    priceTry: integer().notNull(),
    city: text().notNull(),
    imageId: text(),
    reviewState: createReviewStateColumn(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.status, table.sequence),
    index().on(table.status, table.city, table.sequence),
    index().on(table.status, table.city, table.size, table.sequence),
    index().using('gin', table.termHashes).with({ fastupdate: false }),
    index().on(table.sellerId, table.sequence),
    index('listings_in_review_index')
      .on(table.reviewState, table.sequence)
      .where(sql`review_state <> 'none'`),
  ],
);
export type ListingRow = typeof listings.$inferSelect;

export const conversations = pgTable(
  'conversations',
  {
    id: text().primaryKey(),
    listingId: text()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    sellerId: createUserIdColumn(),
    buyerId: createUserIdColumn(),
    /** The sequence of the newest message; null until the first one. */
    latestSequence: bigint({ mode: 'number' }),
  },
  (table) => [
    uniqueIndex().on(table.listingId, table.buyerId),
    index().on(table.sellerId),
    index().on(table.buyerId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: text().primaryKey(),
    sequence: createSequenceColumn(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    senderId: createUserIdColumn(),
    /** Encrypted string. */
    body: bytea().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.conversationId, table.sequence),
    index().on(table.senderId),
    index('messages_unread_index')
      .on(table.conversationId)
      .where(sql`not is_read`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
