import type { BabyProfile } from '@aydede/core/babies';
import type { PoolClient } from 'pg';
import type { ServerContext } from '../context';
import type { Cipher } from '../crypto/cipher';
import { createBatchedLookup } from '../database/batchedLookup';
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

type AccessRow = Omit<BabyAccess, 'babyId' | 'cipher'> & Pick<BabyRow, 'wrappedKey'>;

const ACCESS_QUERY = `
  select id as key, owner_id as "ownerId", wrapped_key as "wrappedKey", profile, revision,
    generation, array(select user_id from memberships where baby_id = babies.id) as "memberIds"
  from babies where id = any($1)`;

const findBaby = createBatchedLookup<AccessRow>({ name: 'find-babies', text: ACCESS_QUERY });
const lockBaby = createBatchedLookup<AccessRow>({ text: `${ACCESS_QUERY} for no key update` });

/**
 * The membership check for every route about a baby. An unknown `babyId` also gives 403.
 * With `lockingClient`, the baby's row stays locked until that client's transaction ends.
 */
export async function requireMember(
  { pool, keyring }: Pick<ServerContext, 'pool' | 'keyring'>,
  userId: string,
  babyId: string,
  lockingClient?: PoolClient,
): Promise<BabyAccess> {
  const row = await (lockingClient ? lockBaby(lockingClient, babyId) : findBaby(pool, babyId));
  if (!row?.memberIds.includes(userId))
    throw new HttpError(403, 'not_member', `The user is not a member of baby ${babyId}`);
  const { ownerId, memberIds, profile, revision, generation } = row;
  const cipher = keyring.getBabyCipher(babyId, row.wrappedKey);
  return { babyId, ownerId, memberIds, profile, revision, generation, cipher };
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
