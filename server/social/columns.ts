import { bigint, text } from 'drizzle-orm/pg-core';

export type ReviewState = 'none' | 'reported' | 'hidden';

/** Orders rows by creation and serves as the paging cursor. */
export const createSequenceColumn = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

export const createReviewStateColumn = () => text().$type<ReviewState>().notNull().default('none');
