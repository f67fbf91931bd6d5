import {
  getGroupIdForAge,
  GROUP_IDS,
  isPastBand,
  type Group,
  type GroupId,
} from '@aydede/core/community';
import { getAge, getLocalDate } from '@aydede/core/time';
import { listBabies } from '../babies/queries';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { listMentorships } from './mentors';

/** Lists the group of `firstBabyId`, then those of the user's other babies, then the rest by age. */
export async function listGroups(
  context: ServerContext,
  userId: string,
  firstBabyId?: string,
): Promise<Group[]> {
  const mentorships = await listMentorships(context, userId);
  const babies = (await listBabies(context, userId)).map(({ id, name, birthDate, timeZone }) => {
    const ageMonths = getAge(birthDate, getLocalDate(context.getNowMs(), timeZone)).months;
    return { id, name, ageMonths, groupId: getGroupIdForAge(ageMonths) };
  });
  const orderedBabies = [...babies.filter(({ id }) => id === firstBabyId), ...babies];
  const groupIds = new Set([...orderedBabies.map(({ groupId }) => groupId), ...GROUP_IDS]);
  return [...groupIds].map((id) => ({
    id,
    ageBandMonths: id,
    babyNames: babies.filter(({ groupId }) => groupId === id).map(({ name }) => name),
    canMentor: babies.some(({ ageMonths }) => isPastBand(id, ageMonths)),
    mentorIntro: mentorships.find(({ groupId }) => groupId === id)?.intro ?? null,
  }));
}

export async function requireMentorEligibility(
  context: ServerContext,
  userId: string,
  groupId: GroupId,
): Promise<void> {
  const groups = await listGroups(context, userId);
  if (!groups.some(({ id, canMentor }) => id === groupId && canMentor))
    throw new HttpError(403, 'not_experienced', `The user has no child past age band ${groupId}`);
}
