import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@aydede/core/auth';
import { MINUTE_MS } from '@aydede/core/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { signInCodes } from './tables';

const MAX_ATTEMPTS = 5;

function hashCredentials({ keyring }: ServerContext, email: string, code: string) {
  return {
    emailHash: keyring.hashValue('email', email),
    codeHash: keyring.hashValue('sign-in-code', `${email}:${code}`),
  };
}

/** Creates a code for `email`, replacing any earlier one. */
export async function createSignInCode(context: ServerContext, email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    ...hashCredentials(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(context.getNowMs() + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  };
  await context.db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
  return code;
}

/** Returns true once for a valid `code`. Each statement is atomic, so parallel guesses all count. */
export async function consumeSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  const { emailHash, codeHash } = hashCredentials(context, email, code);
  const [attempt] = await context.db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.emailHash, emailHash),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS),
        gt(signInCodes.expiresAt, new Date(context.getNowMs())),
      ),
    )
    .returning();
  if (attempt?.codeHash !== codeHash) return false;
  const { rowCount } = await context.db
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}
