import type { Block } from '@aydede/core/moderation';
import { DAY_MS } from '@aydede/core/time';
import { and, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { enforceRateLimit } from '../rateLimits/rateLimit';
import { toPublicUser } from '../social/publicUser';
import { users } from '../users/tables';
import { blocks } from './tables';

const BLOCKS_PER_USER = { name: 'blocks-per-user', maxHits: 100, windowMs: DAY_MS };

/** Whether `viewerId` has blocked the user in `userIdColumn` by name, or the reverse. */
export function isBlockedUser(viewerId: string, userIdColumn: Column): SQL {
  return sql`(${userIdColumn} in (
    select blocked_id from blocks where blocker_id = ${viewerId} and blocks.thread_id is null
    union all
    select blocker_id from blocks where blocked_id = ${viewerId} and blocks.thread_id is null))`;
}

export function isBlockedInThread(
  viewerId: string,
  userIdColumn: Column,
  threadIdColumn: Column,
): SQL {
  return sql`((${userIdColumn}, ${threadIdColumn}) in (
    select blocked_id, blocks.thread_id from blocks
    where blocker_id = ${viewerId} and blocks.thread_id is not null))`;
}

export async function insertBlock(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
  threadId: string | null,
): Promise<void> {
  const { db, getNowMs } = context;
  await enforceRateLimit(context, BLOCKS_PER_USER, blockerId);
  if (blockedId === blockerId)
    throw new HttpError(400, 'invalid_request', 'A user cannot block their own account');
  if ((await db.$count(users, eq(users.id, blockedId))) === 0)
    throw new HttpError(404, 'not_found', 'The user to block does not exist');
  await db
    .insert(blocks)
    .values({ id: nanoid(), blockerId, blockedId, threadId, createdAt: new Date(getNowMs()) })
    .onConflictDoNothing();
}

export async function listBlocks(context: ServerContext, blockerId: string): Promise<Block[]> {
  const rows = await context.db
    .select({ block: blocks, user: { id: users.id, profile: users.profile } })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt));
  return rows.map(({ block, user }) => ({
    id: block.id,
    user: block.threadId ? null : toPublicUser(context, user),
    createdAt: block.createdAt.toISOString(),
  }));
}

export async function deleteBlock(
  { db }: ServerContext,
  blockerId: string,
  id: string,
): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.id, id), eq(blocks.blockerId, blockerId)));
}
