import type { Baby, BabyProfile, Invite } from '@aydede/core/babies';
import type { Account } from '../account';
import { getUploadQueue } from '../photos/uploadQueue';
import { cacheBaby, refreshBabies, removeLocalBaby, selectBaby } from './babyCache';

async function addBaby(account: Account, baby: Baby): Promise<Baby> {
  await Promise.all([selectBaby(account, baby.id), cacheBaby(account, baby)]);
  return baby;
}

/** Repeating the call with the same `id` creates no second baby. */
export async function createBaby(
  account: Account,
  id: string,
  profile: BabyProfile,
): Promise<Baby> {
  return addBaby(account, (await account.api.post<Baby>('/babies', { ...profile, id })).data);
}

export async function updateBaby(
  account: Account,
  babyId: string,
  profile: BabyProfile,
): Promise<void> {
  await cacheBaby(account, (await account.api.put<Baby>(`/babies/${babyId}`, profile)).data);
}

export async function deleteBaby(account: Account, babyId: string): Promise<void> {
  await account.api.delete(`/babies/${babyId}`);
  await removeLocalBaby(account, babyId);
}

export async function createInvite({ api }: Account, babyId: string): Promise<Invite> {
  return (await api.post<Invite>(`/babies/${babyId}/invites`, {})).data;
}

export async function redeemInvite(account: Account, code: string): Promise<Baby> {
  return addBaby(account, (await account.api.post<Baby>('/invites/redeem', { code })).data);
}

/** Tries to send a baby's pending records, and returns whether any record or photo is left. */
export async function hasUnsentData(account: Account, babyId: string): Promise<boolean> {
  await account.sync.requestBabySync(babyId);
  const hasUploads = getUploadQueue(account)
    .listUploads()
    .some((upload) => upload.babyId === babyId);
  return hasUploads || (await account.outbox.listPendingIds(babyId)).length > 0;
}

export async function removeMember(
  account: Account,
  babyId: string,
  userId: string,
): Promise<void> {
  await account.api.delete(`/babies/${babyId}/members/${userId}`);
  await refreshBabies(account);
}
