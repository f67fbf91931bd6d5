import type { Baby, BabyProfile } from '@aydede/core/babies';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { runDeletionCleanup } from '../area';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { decryptProfile } from '../users/queries';
import { users } from '../users/tables';
import { decryptBabyProfile, type BabyAccess } from './access';
import { babies, memberships } from './tables';

const MAX_OWNED_BABIES = 20;

/** Lists the babies that `userId` is a member of, optionally only `babyId`. */
export async function listBabies(
  context: ServerContext,
  userId: string,
  babyId?: string,
): Promise<Baby[]> {
  const babyRows = await context.db
    .select(getTableColumns(babies))
    .from(memberships)
    .innerJoin(babies, eq(babies.id, memberships.babyId))
    .where(and(eq(memberships.userId, userId), babyId ? eq(babies.id, babyId) : undefined))
    .orderBy(babies.createdAt, babies.id);
  const memberRows = await context.db
    .select({ ...getTableColumns(memberships), user: { id: users.id, profile: users.profile } })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      inArray(
        memberships.babyId,
        babyRows.map(({ id }) => id),
      ),
    )
    .orderBy(memberships.joinedAt);
  return babyRows.map(({ id, ownerId, wrappedKey, profile, createdAt }) => ({
    ...decryptBabyProfile({
      babyId: id,
      profile,
      cipher: context.keyring.getBabyCipher(id, wrappedKey),
    }),
    id,
    ownerId,
    createdAt: createdAt.toISOString(),
    members: memberRows
      .filter((member) => member.babyId === id)
      .map((member) => ({
        userId: member.userId,
        role: member.role,
        joinedAt: member.joinedAt.toISOString(),
        displayName: decryptProfile(context, member.user).displayName,
      })),
  }));
}

export async function getBaby(
  context: ServerContext,
  userId: string,
  babyId: string,
): Promise<Baby> {
  const [baby] = await listBabies(context, userId, babyId);
  if (!baby) throw new HttpError(403, 'not_member', `The user is not a member of baby ${babyId}`);
  return baby;
}

/** Does nothing if `id` exists, so a request whose reply was lost can be repeated. */
export async function insertBaby(
  { db, keyring, getNowMs }: ServerContext,
  ownerId: string,
  id: string,
  profile: BabyProfile,
): Promise<void> {
  const wrappedKey = keyring.createWrappedBabyKey(id);
  const createdAt = new Date(getNowMs());
  await db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(babies)
      .values({
        id,
        ownerId,
        wrappedKey,
        profile: keyring.getBabyCipher(id, wrappedKey).encryptJson(id, profile),
        timeZone: profile.timeZone,
        generation: nanoid(),
        createdAt,
      })
      .onConflictDoNothing();
    if (rowCount === 0) return;
    if ((await transaction.$count(babies, eq(babies.ownerId, ownerId))) > MAX_OWNED_BABIES) {
      throw new HttpError(
        409,
        'too_many_babies',
        `An account can own at most ${MAX_OWNED_BABIES} babies`,
      );
    }
    await transaction
      .insert(memberships)
      .values({ babyId: id, userId: ownerId, role: 'owner', joinedAt: createdAt });
  });
}

export async function updateBaby(
  { db, realtime }: ServerContext,
  access: BabyAccess,
  profile: BabyProfile,
): Promise<void> {
  await db
    .update(babies)
    .set({ profile: access.cipher.encryptJson(access.babyId, profile), timeZone: profile.timeZone })
    .where(eq(babies.id, access.babyId));
  realtime.publish(access.memberIds, { type: 'babies.changed' });
}

export async function deleteBaby(context: ServerContext, access: BabyAccess): Promise<void> {
  await context.db.delete(babies).where(eq(babies.id, access.babyId));
  context.realtime.publish(access.memberIds, { type: 'babies.changed' });
  await runDeletionCleanup(context);
}
