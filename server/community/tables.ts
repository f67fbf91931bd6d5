import type { GroupId } from '@aydede/core/community';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../database/columns';
import { createReviewStateColumn, createSequenceColumn } from '../social/columns';
import { createUserIdColumn, users } from '../users/tables';

export const posts = pgTable(
  'posts',
  {
    id: text().primaryKey(),
    sequence: createSequenceColumn(),
    groupId: text().$type<GroupId>().notNull(),
    /** The first post of a thread references itself. */
    threadId: text()
      .notNull()
      .references((): AnyPgColumn => posts.id, { onDelete: 'cascade' }),
    isReply: boolean().notNull(),
    authorId: createUserIdColumn(),
    isAnonymous: boolean().notNull(),
    /** Whether the post is shown as written by the thread's author. */
    isAsker: boolean().notNull(),
    askedUserId: text().references(() => users.id, { onDelete: 'set null' }),
    /** Encrypted string. */
    body: bytea().notNull(),
    reviewState: createReviewStateColumn(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.groupId, table.isReply, table.sequence),
    index().on(table.threadId, table.sequence),
    index().on(table.authorId, table.sequence),
    index().on(table.askedUserId),
    index('posts_in_review_index')
      .on(table.reviewState, table.sequence)
      .where(sql`review_state <> 'none'`),
  ],
);

/** The threads that a user started, replied to or was asked in. */
export const threadFollows = pgTable(
  'thread_follows',
  {
    threadId: text()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    userId: createUserIdColumn(),
    /** The sequence of the thread's newest post. */
    latestSequence: bigint({ mode: 'number' }).notNull(),
    readSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.userId] }),
    index().on(table.userId, table.latestSequence),
  ],
);

export const mentors = pgTable(
  'mentors',
  {
    userId: createUserIdColumn(),
    groupId: text().$type<GroupId>().notNull(),
    sequence: createSequenceColumn(),
    /** Encrypted string. */
    intro: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.groupId] }),
    index().on(table.groupId, table.sequence),
  ],
);
export type MentorRow = typeof mentors.$inferSelect;
