import { pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { createBabyIdColumn } from '../babies/tables';
import { bytea } from '../database/columns';

export const emergencyCards = pgTable(
  'emergency_cards',
  {
    babyId: createBabyIdColumn().primaryKey(),
    /** Keyed hash of the public token. */
    tokenHash: text().notNull(),
    /** Encrypted `StoredCard`. */
    payload: bytea().notNull(),
  },
  (table) => [uniqueIndex().on(table.tokenHash)],
);
