import type { Language } from '@aydede/core/text';
import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../database/columns';

export const users = pgTable('users', {
  id: text().primaryKey(),
  emailHash: text().notNull().unique('users_email_hash_unique'),
  /** Encrypted `UserProfile`. */
  profile: bytea().notNull(),
  language: text().$type<Language>().notNull(),
  timeZone: text().notNull(),
  trialEndsAt: timestamptz(),
  premiumEndsAt: timestamptz(),
  /** The only identifier that an app store receives; it binds a purchase to this account. */
  storeAccountId: uuid().notNull().defaultRandom().unique('users_store_account_id_unique'),
  storageUsedBytes: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamptz().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** A column whose row is deleted together with the user. */
export const createUserIdColumn = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
