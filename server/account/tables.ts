import { pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns';

/** The refresh token hashes of deleted accounts. Nothing links a row to a person. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
  expiresAt: timestamptz().notNull(),
});
