import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_TTL_HOURS,
  MAX_MEMBER_COUNT,
  type Invite,
} from '@aydede/core/babies';
import { HOUR_MS } from '@aydede/core/time';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { customAlphabet } from 'nanoid';
import type { BabyAccess } from '../babies/access';
import { babies, memberships } from '../babies/tables';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { invites } from './tables';

const generateCode = customAlphabet(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

function assertBelowMemberLimit(memberCount: number): void {
  if (memberCount >= MAX_MEMBER_COUNT) {
    throw new HttpError(409, 'member_limit', `A baby can have at most ${MAX_MEMBER_COUNT} members`);
  }
}

export async function createInvite(
  { db, keyring, getNowMs }: ServerContext,
  { babyId, memberIds }: BabyAccess,
): Promise<Invite> {
  assertBelowMemberLimit(memberIds.length);
  const code = generateCode();
  const expiresAt = new Date(getNowMs() + INVITE_TTL_HOURS * HOUR_MS);
  await db
    .insert(invites)
    .values({ codeHash: keyring.hashValue('invite', code), babyId, expiresAt });
  return { code, expiresAt: expiresAt.toISOString() };
}

/** Adds `userId` as a carer and returns the baby's id. The same member may repeat the call. */
export function redeemInvite(
  { db, keyring, getNowMs }: ServerContext,
  userId: string,
  code: string,
): Promise<string> {
  const now = new Date(getNowMs());
  const matchesCode = eq(invites.codeHash, keyring.hashValue('invite', code));
  const invalidInviteError = new HttpError(
    404,
    'invalid_invite',
    'code is unknown, expired or already used',
  );
  return db.transaction(async (transaction) => {
    const [invite] = await transaction
      .select()
      .from(invites)
      .where(and(matchesCode, gt(invites.expiresAt, now)));
    if (!invite) throw invalidInviteError;
    const { babyId } = invite;
    // The baby's row lock serializes redemptions, so the member count below cannot go stale.
    await transaction
      .select({ id: babies.id })
      .from(babies)
      .where(eq(babies.id, babyId))
      .for('no key update');
    const members = await transaction
      .select()
      .from(memberships)
      .where(eq(memberships.babyId, babyId));
    if (members.some((member) => member.userId === userId)) {
      if (invite.usedBy === userId) return babyId;
      throw new HttpError(409, 'already_member', 'The user is already a member of the baby');
    }
    if (invite.usedBy) throw invalidInviteError;
    assertBelowMemberLimit(members.length);
    await transaction.insert(memberships).values({ babyId, userId, role: 'carer', joinedAt: now });
    await transaction.update(invites).set({ usedBy: userId }).where(matchesCode);
    // Unused codes would let a removed carer rejoin.
    await transaction
      .delete(invites)
      .where(and(eq(invites.babyId, babyId), isNull(invites.usedBy)));
    return babyId;
  });
}
