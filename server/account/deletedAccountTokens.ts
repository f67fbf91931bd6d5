import { eq } from 'drizzle-orm';
import { sessions } from '../auth/tables';
import type { Database } from '../database/connection';
import { deletedAccountTokens } from './tables';

/** Call in the transaction that deletes `userId`, before its sessions are gone. */
export async function recordDeletedAccountTokens(
  transaction: Database,
  userId: string,
): Promise<void> {
  const sessionRows = await transaction.select().from(sessions).where(eq(sessions.userId, userId));
  const tokenRows = sessionRows.flatMap(({ tokenHash, previousTokenHash, expiresAt }) => [
    { tokenHash, expiresAt },
    ...(previousTokenHash ? [{ tokenHash: previousTokenHash, expiresAt }] : []),
  ]);
  if (tokenRows.length > 0) await transaction.insert(deletedAccountTokens).values(tokenRows);
}

/**
 * A phone erases its local copy when this is true, so it needs a positive record: a token that is
 * merely unknown, as after a database restore, must not count as deleted.
 */
export async function isDeletedAccountToken(db: Database, tokenHash: string): Promise<boolean> {
  return (await db.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash))) > 0;
}
