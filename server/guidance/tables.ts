import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';
import { createBabyIdColumn } from '../babies/tables';
import { bytea, timestamptz } from '../database/columns';
import { createUserIdColumn } from '../users/tables';

export type AiRequestKind = 'assistant' | 'explainer' | 'food' | 'briefing';

export const aiRequests = pgTable(
  'ai_requests',
  {
    id: text().primaryKey(),
    /** Orders requests that share a millisecond, and is the pagination cursor. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    userId: createUserIdColumn(),
    babyId: createBabyIdColumn(),
    kind: text().$type<AiRequestKind>().notNull(),
    /** Encrypted `{ input, output }`. */
    payload: bytea().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId, table.sequence), index().on(table.babyId)],
);
