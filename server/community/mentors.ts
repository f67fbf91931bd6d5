import type { GroupId, MentorPage } from '@aydede/core/community';
import { and, desc, eq, not } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { isBlockedUser } from '../moderation/blocks';
import { isBeforeCursor, PAGE_QUERY_LIMIT, splitPage } from '../social/paging';
import { toPublicUser } from '../social/publicUser';
import { users } from '../users/tables';
import { mentors, type MentorRow } from './tables';

const getRowId = (userId: string, groupId: GroupId) => `${userId}/${groupId}`;

const isVisibleMentor = (viewerId: string, groupId: GroupId) =>
  and(eq(mentors.groupId, groupId), not(isBlockedUser(viewerId, mentors.userId)));

function decryptIntro({ keyring }: ServerContext, { userId, groupId, intro }: MentorRow): string {
  return keyring.userDataCipher.decryptJson(getRowId(userId, groupId), intro);
}

export async function listMentors(
  context: ServerContext,
  viewerId: string,
  groupId: GroupId,
  cursor?: number,
): Promise<MentorPage> {
  const rows = await context.db
    .select({ mentor: mentors, user: { id: users.id, profile: users.profile } })
    .from(mentors)
    .innerJoin(users, eq(users.id, mentors.userId))
    .where(and(isVisibleMentor(viewerId, groupId), isBeforeCursor(mentors.sequence, cursor)))
    .orderBy(desc(mentors.sequence))
    .limit(PAGE_QUERY_LIMIT);
  const { pageRows, nextCursor } = splitPage(rows, (row) => row.mentor.sequence);
  return {
    mentors: pageRows.map(({ mentor, user }) => ({
      ...toPublicUser(context, user),
      intro: decryptIntro(context, mentor),
    })),
    nextCursor,
  };
}

export async function listMentorships(context: ServerContext, userId: string) {
  const rows = await context.db.select().from(mentors).where(eq(mentors.userId, userId));
  return rows.map((row) => ({ groupId: row.groupId, intro: decryptIntro(context, row) }));
}

export async function requireMentor(
  { db }: ServerContext,
  viewerId: string,
  groupId: GroupId,
  mentorId: string,
): Promise<void> {
  const matchCount = await db.$count(
    mentors,
    and(isVisibleMentor(viewerId, groupId), eq(mentors.userId, mentorId)),
  );
  if (matchCount === 0)
    throw new HttpError(404, 'mentor_not_found', `askedUserId is not a mentor of group ${groupId}`);
}

export async function saveMentor(
  { db, keyring }: ServerContext,
  userId: string,
  groupId: GroupId,
  introText: string,
): Promise<void> {
  const intro = keyring.userDataCipher.encryptJson(getRowId(userId, groupId), introText);
  await db
    .insert(mentors)
    .values({ userId, groupId, intro })
    .onConflictDoUpdate({ target: [mentors.userId, mentors.groupId], set: { intro } });
}

export async function deleteMentor(
  { db }: ServerContext,
  userId: string,
  groupId: GroupId,
): Promise<void> {
  await db.delete(mentors).where(and(eq(mentors.userId, userId), eq(mentors.groupId, groupId)));
}
