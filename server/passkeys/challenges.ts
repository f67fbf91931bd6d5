import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@aydede/core/time';
import { and, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { passkeyChallenges } from './tables';

export const CHALLENGE_TTL_MS = 5 * MINUTE_MS;

/** A challenge is valid only for its purpose: signing in, or registering for one user. */
type ChallengePurpose = 'sign-in' | `registration:${string}`;

function hashChallenge({ keyring }: ServerContext, purpose: ChallengePurpose, challenge: string) {
  return keyring.hashValue(`passkey-${purpose}`, challenge);
}

export async function createChallenge(
  context: ServerContext,
  purpose: ChallengePurpose,
): Promise<string> {
  const challenge = randomBytes(32).toString('base64url');
  await context.db.insert(passkeyChallenges).values({
    challengeHash: hashChallenge(context, purpose, challenge),
    expiresAt: new Date(context.getNowMs() + CHALLENGE_TTL_MS),
  });
  return challenge;
}

/** Returns true once for an unexpired `challenge`, also under concurrent calls. */
export async function consumeChallenge(
  context: ServerContext,
  purpose: ChallengePurpose,
  challenge: string,
): Promise<boolean> {
  const { rowCount } = await context.db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challengeHash, hashChallenge(context, purpose, challenge)),
        gt(passkeyChallenges.expiresAt, new Date(context.getNowMs())),
      ),
    );
  return rowCount === 1;
}
