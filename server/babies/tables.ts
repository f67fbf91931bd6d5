import type { Role } from '@aydede/core/babies';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../database/columns';
import { createUserIdColumn } from '../users/tables';

export const babies = pgTable(
  'babies',
  {
    id: text().primaryKey(),
    ownerId: createUserIdColumn(),
    wrappedKey: bytea().notNull(),
    /** Encrypted `BabyProfile`. */
    profile: bytea().notNull(),
    /** A readable copy, for jobs that select babies by local time. */
    timeZone: text().notNull(),
    /** The revision of the latest record; raised only under this row's lock. */
    revision: integer().notNull().default(0),
    /** Revisions are comparable only within a generation; restoring a backup starts a new one. */
    generation: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
export type BabyRow = typeof babies.$inferSelect;

/** A column whose row is deleted together with the baby. */
export const createBabyIdColumn = () =>
  text()
    .notNull()
    .references(() => babies.id, { onDelete: 'cascade' });

export const memberships = pgTable(
  'memberships',
  {
    babyId: createBabyIdColumn(),
    userId: createUserIdColumn(),
    role: text().$type<Role>().notNull(),
    joinedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.babyId, table.userId] }), index().on(table.userId)],
);
