import type { BabyProfile } from '@aydede/core/babies';
import type { PoolClient } from 'pg';
import type { ServerContext } from '../context';
import type { Cipher } from '../crypto/cipher';
import { HttpError } from '../http/errors';
import type { BabyRow } from './tables';

/** Proof of a user's membership, with the cipher for that baby's data. */
export interface BabyAccess extends Pick<
  BabyRow,
  'ownerId' | 'profile' | 'revision' | 'generation'
> {
  babyId: string;
  memberIds: string[];
  cipher: Cipher;
}

export type BabyCipher = Pick<BabyAccess, 'babyId' | 'cipher'>;

const ACCESS_QUERY = `
  select b.id as "babyId", b.owner_id as "ownerId", b.wrapped_key as "wrappedKey",
    b.profile, b.revision, b.generation,
    array(select user_id from memberships where baby_id = b.id) as "memberIds"
  from babies b join memberships m on m.baby_id = b.id
  where b.id = $1 and m.user_id = $2`;

/**
 * The membership check for every route about a baby. An unknown `babyId` also gives 403.
 * With `lockingClient`, the baby's row stays locked until that client's transaction ends.
 */
export async function requireMember(
  { pool, keyring }: ServerContext,
  userId: string,
  babyId: string,
  lockingClient?: PoolClient,
): Promise<BabyAccess> {
  const statement = lockingClient
    ? { name: 'lock-baby', text: `${ACCESS_QUERY} for no key update of b` }
    : { name: 'find-baby', text: ACCESS_QUERY };
  const { rows } = await (lockingClient ?? pool).query<
    Omit<BabyAccess, 'cipher'> & { wrappedKey: Buffer }
  >({
    ...statement,
    values: [babyId, userId],
  });
  if (!rows[0])
    throw new HttpError(403, 'not_member', `The user is not a member of baby ${babyId}`);
  const { wrappedKey, ...access } = rows[0];
  return { ...access, cipher: keyring.getBabyCipher(babyId, wrappedKey) };
}

export async function requireOwner(
  context: ServerContext,
  userId: string,
  babyId: string,
): Promise<BabyAccess> {
  const access = await requireMember(context, userId, babyId);
  if (access.ownerId !== userId) {
    throw new HttpError(403, 'not_owner', `The user is not the owner of baby ${babyId}`);
  }
  return access;
}

export function decryptBabyProfile({
  babyId,
  cipher,
  profile,
}: Pick<BabyAccess, 'babyId' | 'cipher' | 'profile'>): BabyProfile {
  return cipher.decryptJson(babyId, profile);
}
