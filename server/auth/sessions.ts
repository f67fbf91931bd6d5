import { randomBytes } from 'node:crypto';
import type { Session } from '@aydede/core/auth';
import { DAY_MS, MINUTE_MS } from '@aydede/core/time';
import { and, eq, gt, or } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { nanoid } from 'nanoid';
import { isDeletedAccountToken } from '../account/deletedAccountTokens';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { getUser } from '../users/queries';
import { sessions } from './tables';

const ACCESS_TOKEN_TTL_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_TTL_MS = 180 * DAY_MS;

export interface Identity {
  userId: string;
  sessionId: string;
}

async function issueTokens(
  context: ServerContext,
  { userId, sessionId }: Identity,
  refreshToken: string,
): Promise<Session> {
  const nowMs = context.getNowMs();
  const token = await new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(new Date(nowMs))
    .setExpirationTime(new Date(nowMs + ACCESS_TOKEN_TTL_MS))
    .sign(await context.keyring.jwtKey);
  return { token, refreshToken, user: await getUser(context, userId) };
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

/** Also checks that the session still exists, so sign-out and account deletion apply at once. */
export async function verifyAccessToken(
  { keyring, pool, getNowMs }: ServerContext,
  token: string,
): Promise<Identity> {
  const options = { algorithms: ['HS256'], currentDate: new Date(getNowMs()) };
  const { payload } = await jwtVerify(token, await keyring.jwtKey, options).catch(() => {
    throw new HttpError(401, 'unauthorized', 'The bearer token is missing, invalid or expired');
  });
  const { rows } = await pool.query<Identity>({
    name: 'find-session',
    text: 'select id as "sessionId", user_id as "userId" from sessions where id = $1',
    values: [payload.sid],
  });
  if (!rows[0]) throw new HttpError(401, 'unauthorized', 'The session was revoked');
  return rows[0];
}
