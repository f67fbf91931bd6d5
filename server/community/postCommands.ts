import type { GroupId, NewReply, NewThread, Post } from '@aydede/core/community';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { insertBlock } from '../moderation/blocks';
import { createMessageColumns } from '../social/messageColumns';
import { requireMentor } from './mentors';
import { createPostNotFoundError, getPost, getThread } from './postQueries';
import { posts, threadFollows } from './tables';

function notifyFollowers({ realtime }: ServerContext, threadId: string, userIds: string[]): void {
  // One message per user: a NOTIFY payload, which lists its recipients, is limited to 8000 bytes.
  for (const userId of userIds)
    realtime.publish([userId], { type: 'community.replied', postId: threadId });
}

export async function createThread(
  context: ServerContext,
  authorId: string,
  groupId: GroupId,
  request: NewThread,
): Promise<Post> {
  const { askedUserId, anonymous: isAnonymous } = request;
  if (askedUserId) await requireMentor(context, authorId, groupId, askedUserId);
  const columns = createMessageColumns(context, authorId, groupId, request);
  const threadId = columns.id;
  await context.db.transaction(async (transaction) => {
    const [post] = await transaction
      .insert(posts)
      .values({
        ...columns,
        groupId,
        threadId,
        authorId,
        askedUserId,
        isAnonymous,
        isReply: false,
        isAsker: true,
      })
      .onConflictDoNothing()
      .returning({ sequence: posts.sequence });
    if (!post) return;
    const follow = { threadId, latestSequence: post.sequence };
    const follows = [{ ...follow, userId: authorId, readSequence: post.sequence }];
    if (askedUserId) follows.push({ ...follow, userId: askedUserId, readSequence: 0 });
    await transaction.insert(threadFollows).values(follows).onConflictDoNothing();
  });
  if (askedUserId) notifyFollowers(context, threadId, [askedUserId]);
  return getPost(context, authorId, threadId);
}

/**
 * The asker's label on a named post and on an anonymous post of one thread would link the two. So
 * an anonymous asker's replies are always anonymous, and a named asker's anonymous ones unlabelled.
 */
function getReplyIdentity(thread: Post, request: NewReply) {
  const isAnonymous = request.anonymous || (thread.isOwn && thread.anonymous);
  return { isAnonymous, isAsker: thread.isOwn && isAnonymous === thread.anonymous };
}

export async function createReply(
  context: ServerContext,
  authorId: string,
  threadId: string,
  request: NewReply,
): Promise<Post> {
  const thread = await getThread(context, authorId, threadId);
  const columns = createMessageColumns(context, authorId, threadId, request);
  const followers = await context.db.transaction(async (transaction) => {
    // The lock makes replies commit in sequence order, which read markers rely on.
    const [lockedThread] = await transaction
      .select({ id: posts.id })
      .from(posts)
      .where(eq(posts.id, threadId))
      .for('no key update');
    if (!lockedThread) throw createPostNotFoundError(threadId);
    const [reply] = await transaction
      .insert(posts)
      .values({
        ...columns,
        ...getReplyIdentity(thread, request),
        groupId: thread.groupId,
        threadId,
        authorId,
        isReply: true,
      })
      .onConflictDoNothing()
      .returning({ sequence: posts.sequence });
    if (!reply) return [];
    await transaction
      .insert(threadFollows)
      .values({
        threadId,
        userId: authorId,
        latestSequence: reply.sequence,
        readSequence: reply.sequence,
      })
      .onConflictDoNothing();
    return transaction
      .update(threadFollows)
      .set({ latestSequence: reply.sequence })
      .where(eq(threadFollows.threadId, threadId))
      .returning({ userId: threadFollows.userId });
  });
  notifyFollowers(
    context,
    threadId,
    followers.map(({ userId }) => userId),
  );
  return getPost(context, authorId, columns.id);
}

export async function markThreadRead(
  { db }: ServerContext,
  userId: string,
  threadId: string,
  sequence: number,
): Promise<void> {
  await db
    .update(threadFollows)
    .set({ readSequence: sql`least(${sequence}, ${threadFollows.latestSequence})` })
    .where(
      and(
        eq(threadFollows.threadId, threadId),
        eq(threadFollows.userId, userId),
        lt(threadFollows.readSequence, sequence),
      ),
    );
}

/** Deleting the first post of a thread also deletes its replies. */
export async function deleteOwnPost(
  { db }: ServerContext,
  userId: string,
  id: string,
): Promise<void> {
  const { rowCount } = await db
    .delete(posts)
    .where(and(eq(posts.id, id), eq(posts.authorId, userId)));
  if (rowCount === 0) throw createPostNotFoundError(id);
}

/** An anonymous author is blocked only within the thread: a wider block would link their threads. */
export async function blockPostAuthor(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<void> {
  const [post] = await context.db.select().from(posts).where(eq(posts.id, id));
  if (!post) throw createPostNotFoundError(id);
  await insertBlock(context, userId, post.authorId, post.isAnonymous ? post.threadId : null);
}
