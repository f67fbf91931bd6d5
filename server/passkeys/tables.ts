import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../database/columns';
import { createUserIdColumn } from '../users/tables';

export const passkeys = pgTable(
  'passkeys',
  {
    id: text().primaryKey(),
    userId: createUserIdColumn(),
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    publicKey: bytea().notNull(),
    signatureCount: bigint({ mode: 'number' }).notNull(),
    /** The encrypted device name. */
    name: bytea().notNull(),
    createdAt: timestamptz().notNull(),
    lastUsedAt: timestamptz(),
  },
  (table) => [index().on(table.userId)],
);
export type PasskeyRow = typeof passkeys.$inferSelect;

export const passkeyChallenges = pgTable('passkey_challenges', {
  challengeHash: text().primaryKey(),
  expiresAt: timestamptz().notNull(),
});
