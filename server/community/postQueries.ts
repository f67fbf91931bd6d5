import type { GroupId, Post, PostPage } from '@aydede/core/community';
import { and, count, desc, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { isBeforeCursor, PAGE_QUERY_LIMIT, splitPage } from '../social/paging';
import { toPublicUser } from '../social/publicUser';
import { users } from '../users/tables';
import { mentors, posts, threadFollows } from './tables';
import { isPostVisible } from './visibility';

const askedUsers = alias(users, 'asked_users');
const threadPosts = alias(posts, 'thread_posts');

/** Counts the visible posts in the thread that the selected post starts; 0 for a reply. */
function countThreadPosts({ db }: ServerContext, viewerId: string, condition?: SQL): SQL<number> {
  const subquery = db
    .select({ postCount: count() })
    .from(threadPosts)
    .where(
      and(eq(threadPosts.threadId, posts.id), isPostVisible(threadPosts, viewerId), condition),
    );
  return sql`${subquery}`.mapWith(Number);
}

function countUnreadPosts(context: ServerContext, viewerId: string): SQL<number> {
  const isUnread = and(
    gt(threadPosts.sequence, threadFollows.readSequence),
    ne(threadPosts.authorId, viewerId),
  );
  return countThreadPosts(context, viewerId, isUnread);
}

const isFollowOf = (viewerId: string) =>
  and(eq(threadFollows.threadId, posts.id), eq(threadFollows.userId, viewerId));

function selectPosts(context: ServerContext, viewerId: string, condition?: SQL) {
  return context.db
    .select({
      post: posts,
      author: { id: users.id, profile: users.profile },
      askedUser: { id: askedUsers.id, profile: askedUsers.profile },
      mentorId: mentors.userId,
      latestSequence: threadFollows.latestSequence,
      replyCount: countThreadPosts(context, viewerId, eq(threadPosts.isReply, true)),
      unreadCount: countUnreadPosts(context, viewerId),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .leftJoin(askedUsers, eq(askedUsers.id, posts.askedUserId))
    .leftJoin(mentors, and(eq(mentors.userId, posts.authorId), eq(mentors.groupId, posts.groupId)))
    .leftJoin(threadFollows, isFollowOf(viewerId))
    .where(and(isPostVisible(posts, viewerId), condition));
}

type PostRow = Awaited<ReturnType<typeof selectPosts>>[number];

/** The only place that serializes a post, and so the only one that must withhold its author. */
function toPost(context: ServerContext, viewerId: string, { post, ...row }: PostRow): Post {
  return {
    id: post.id,
    threadId: post.threadId,
    groupId: post.groupId,
    sequence: post.sequence,
    body: context.keyring.userDataCipher.decryptJson(post.id, post.body),
    createdAt: post.createdAt.toISOString(),
    anonymous: post.isAnonymous,
    author: post.isAnonymous
      ? null
      : { ...toPublicUser(context, row.author), isMentor: row.mentorId !== null },
    askedUser: row.askedUser && toPublicUser(context, row.askedUser),
    isOwn: post.authorId === viewerId,
    isAsker: post.isAsker,
    hidden: post.reviewState === 'hidden',
    replyCount: row.replyCount,
    unreadCount: row.unreadCount,
  };
}

export const createPostNotFoundError = (id: string) =>
  new HttpError(404, 'post_not_found', `Post ${id} does not exist or is not available to the user`);

export async function getPost(context: ServerContext, viewerId: string, id: string): Promise<Post> {
  const [row] = await selectPosts(context, viewerId, eq(posts.id, id));
  if (!row) throw createPostNotFoundError(id);
  return toPost(context, viewerId, row);
}

/** Returns the first post of a thread; the id of a reply gives 404. */
export async function getThread(
  context: ServerContext,
  viewerId: string,
  id: string,
): Promise<Post> {
  const post = await getPost(context, viewerId, id);
  if (post.threadId !== id) throw createPostNotFoundError(id);
  return post;
}

async function listPosts(
  context: ServerContext,
  viewerId: string,
  condition: SQL | undefined,
  cursor?: number,
): Promise<PostPage> {
  const rows = await selectPosts(
    context,
    viewerId,
    and(condition, isBeforeCursor(posts.sequence, cursor)),
  )
    .orderBy(desc(posts.sequence))
    .limit(PAGE_QUERY_LIMIT);
  const { pageRows, nextCursor } = splitPage(rows, (row) => row.post.sequence);
  return { posts: pageRows.map((row) => toPost(context, viewerId, row)), nextCursor };
}

export function listGroupThreads(
  context: ServerContext,
  viewerId: string,
  groupId: GroupId,
  cursor?: number,
): Promise<PostPage> {
  const condition = and(
    eq(posts.groupId, groupId),
    eq(posts.isReply, false),
    ne(posts.reviewState, 'hidden'),
  );
  return listPosts(context, viewerId, condition, cursor);
}

export async function listReplies(
  context: ServerContext,
  viewerId: string,
  threadId: string,
  cursor?: number,
): Promise<PostPage> {
  await getThread(context, viewerId, threadId);
  return listPosts(
    context,
    viewerId,
    and(eq(posts.threadId, threadId), eq(posts.isReply, true)),
    cursor,
  );
}

export function listOwnPosts(
  context: ServerContext,
  userId: string,
  cursor?: number,
): Promise<PostPage> {
  return listPosts(context, userId, eq(posts.authorId, userId), cursor);
}

/** Lists the threads that `userId` follows, the most recently active first. */
export async function listFollowedThreads(
  context: ServerContext,
  userId: string,
  cursor?: number,
): Promise<PostPage> {
  const condition = and(
    eq(threadFollows.userId, userId),
    isBeforeCursor(threadFollows.latestSequence, cursor),
  );
  const rows = await selectPosts(context, userId, condition)
    .orderBy(desc(threadFollows.latestSequence))
    .limit(PAGE_QUERY_LIMIT);
  const { pageRows, nextCursor } = splitPage(rows, (row) => row.latestSequence);
  return { posts: pageRows.map((row) => toPost(context, userId, row)), nextCursor };
}

export async function countUnreadThreads(context: ServerContext, userId: string): Promise<number> {
  const [row] = await context.db
    .select({ threadCount: count() })
    .from(posts)
    .innerJoin(threadFollows, isFollowOf(userId))
    .where(
      and(
        gt(threadFollows.latestSequence, threadFollows.readSequence),
        isPostVisible(posts, userId),
        gt(countUnreadPosts(context, userId), 0),
      ),
    );
  return row?.threadCount ?? 0;
}
