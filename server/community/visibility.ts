import { sql, type Column, type SQL } from 'drizzle-orm';
import { isBlockedInThread, isBlockedUser } from '../moderation/blocks';

type PostColumns = Record<'authorId' | 'isAnonymous' | 'threadId' | 'reviewState', Column>;

/**
 * Whether `viewerId` may see a row of `post`. Named and anonymous posts obey separate blocks:
 * if one block hid both, the posts that disappear together would identify the anonymous author.
 */
export function isPostVisible(post: PostColumns, viewerId: string): SQL {
  const isBlocked = sql`case when ${post.isAnonymous}
    then ${isBlockedInThread(viewerId, post.authorId, post.threadId)}
    else ${isBlockedUser(viewerId, post.authorId)} end`;
  return sql`(${post.authorId} = ${viewerId} or (${post.reviewState} <> 'hidden' and not ${isBlocked}))`;
}
