import { randomBytes } from 'node:crypto';
import type { Session } from '@aydede/core/auth';
import { DAY_MS } from '@aydede/core/time';
import { and, eq, gt, or } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { isDeletedAccountToken } from '../account/deletedAccountTokens';
import type { ServerContext } from '../context';
import { createBatchedLookup } from '../database/batchedLookup';
import { HttpError } from '../http/errors';
import { getUser } from '../users/queries';
import type { Identity } from './accessTokens';
import { sessions } from './tables';

const REFRESH_TOKEN_TTL_MS = 180 * DAY_MS;

async function issueTokens(
  context: ServerContext,
  identity: Identity,
  refreshToken: string,
): Promise<Session> {
  const token = await context.keyring.accessTokens.signToken(identity, context.getNowMs());
  return { token, refreshToken, user: await getUser(context, identity.userId) };
}

function getTokenColumns({ keyring, getNowMs }: ServerContext, refreshToken: string) {
  return {
    tokenHash: keyring.hashValue('refresh-token', refreshToken),
    expiresAt: new Date(getNowMs() + REFRESH_TOKEN_TTL_MS),
  };
}

export async function createSession(context: ServerContext, userId: string): Promise<Session> {
  const sessionId = nanoid();
  const refreshToken = randomBytes(32).toString('base64url');
  await context.db
    .insert(sessions)
    .values({ id: sessionId, userId, ...getTokenColumns(context, refreshToken) });
  return issueTokens(context, { userId, sessionId }, refreshToken);
}

/**
 * Rotates `refreshToken`. The successor is derived from it, so a renewal whose reply was lost can
 * be repeated with the same result until the successor itself is used.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<Session> {
  const { tokenHash } = getTokenColumns(context, refreshToken);
  const nextToken = context.keyring.hashValue('next-refresh-token', refreshToken);
  const [identity] = await context.db
    .update(sessions)
    .set({ ...getTokenColumns(context, nextToken), previousTokenHash: tokenHash })
    .where(
      and(
        or(eq(sessions.tokenHash, tokenHash), eq(sessions.previousTokenHash, tokenHash)),
        gt(sessions.expiresAt, new Date(context.getNowMs())),
      ),
    )
    .returning({ userId: sessions.userId, sessionId: sessions.id });
  if (!identity) {
    const isAccountDeleted = await isDeletedAccountToken(context.db, tokenHash);
    throw new HttpError(401, 'unauthorized', 'refreshToken is unknown or expired', {
      isAccountDeleted,
    });
  }
  return issueTokens(context, identity, nextToken);
}

export async function revokeSession(
  { db, realtime }: ServerContext,
  { userId, sessionId }: Identity,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  realtime.disconnect(userId, sessionId);
}

const findSession = createBatchedLookup<{ userId: string }>({
  name: 'find-sessions',
  text: 'select id as key, user_id as "userId" from sessions where id = any($1)',
});

/** Also checks that the session still exists, so sign-out and account deletion apply at once. */
export async function verifyAccessToken(
  { keyring, pool, getNowMs }: ServerContext,
  token: string,
): Promise<Identity> {
  const sessionId = await keyring.accessTokens.readSessionId(token, getNowMs());
  if (!sessionId)
    throw new HttpError(401, 'unauthorized', 'The bearer token is missing, invalid or expired');
  const session = await findSession(pool, sessionId);
  if (!session) throw new HttpError(401, 'unauthorized', 'The session was revoked');
  return { sessionId, userId: session.userId };
}
