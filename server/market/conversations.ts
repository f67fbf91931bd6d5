import type { Conversation, ConversationPage, Message } from '@aydede/core/market';
import { and, desc, eq, isNotNull, not, or, sql, sum, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { isBlockedUser } from '../moderation/blocks';
import { isBeforeCursor, PAGE_QUERY_LIMIT, splitPage } from '../social/paging';
import { toPublicUser } from '../social/publicUser';
import { users } from '../users/tables';
import { getListing, isListingVisible, LISTING_SELECTION, toListing } from './listingQueries';
import { conversations, listings, messages, type MessageRow } from './tables';

const buyers = alias(users, 'buyers');

export const isParticipant = (userId: string) =>
  or(eq(conversations.sellerId, userId), eq(conversations.buyerId, userId));

/** A block, or a listing hidden pending review, suspends the conversation without deleting it. */
const isConversationVisible = (userId: string) =>
  and(
    isParticipant(userId),
    isListingVisible(userId),
    not(isBlockedUser(userId, conversations.buyerId)),
  );

const selectUnreadCount = (userId: string) =>
  sql`(select count(*) from messages unread
    where unread.conversation_id = ${conversations.id}
      and unread.sender_id <> ${userId} and not unread.is_read)`.mapWith(Number);

export function toMessage({ keyring }: ServerContext, viewerId: string, row: MessageRow): Message {
  return {
    id: row.id,
    sequence: row.sequence,
    body: keyring.userDataCipher.decryptJson(row.id, row.body),
    isOwn: row.senderId === viewerId,
    createdAt: row.createdAt.toISOString(),
  };
}

async function selectConversations(
  context: ServerContext,
  userId: string,
  condition?: SQL,
): Promise<ConversationPage> {
  const rows = await context.db
    .select({
      ...LISTING_SELECTION,
      id: conversations.id,
      buyer: { id: buyers.id, profile: buyers.profile },
      lastMessage: messages,
      unreadCount: selectUnreadCount(userId),
    })
    .from(conversations)
    .innerJoin(listings, eq(listings.id, conversations.listingId))
    .innerJoin(users, eq(users.id, conversations.sellerId))
    .innerJoin(buyers, eq(buyers.id, conversations.buyerId))
    .leftJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.sequence, conversations.latestSequence),
      ),
    )
    .where(and(isConversationVisible(userId), condition))
    .orderBy(desc(conversations.latestSequence))
    .limit(PAGE_QUERY_LIMIT);
  const { pageRows, nextCursor } = splitPage(rows, (row) => row.lastMessage?.sequence ?? null);
  return {
    conversations: pageRows.map((row) => ({
      id: row.id,
      listing: toListing(context, userId, row),
      otherUser: toPublicUser(context, row.seller.id === userId ? row.buyer : row.seller),
      lastMessage: row.lastMessage && toMessage(context, userId, row.lastMessage),
      unreadCount: row.unreadCount,
    })),
    nextCursor,
  };
}

/** Lists the conversations that have a message, the most recently active first. */
export function listConversations(
  context: ServerContext,
  userId: string,
  cursor?: number,
): Promise<ConversationPage> {
  const { latestSequence } = conversations;
  return selectConversations(
    context,
    userId,
    and(isNotNull(latestSequence), isBeforeCursor(latestSequence, cursor)),
  );
}

/** The access check of every conversation route: anyone but the two participants gets 404. */
export async function getConversation(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<Conversation> {
  const [conversation] = (await selectConversations(context, userId, eq(conversations.id, id)))
    .conversations;
  if (!conversation)
    throw new HttpError(
      404,
      'conversation_not_found',
      `Conversation ${id} does not exist or is not available to the user`,
    );
  return conversation;
}

/** Returns the buyer's conversation about a listing, which is created if the listing is active. */
export async function openConversation(
  context: ServerContext,
  buyerId: string,
  listingId: string,
): Promise<Conversation> {
  const { isOwn, status, seller } = await getListing(context, buyerId, listingId);
  if (isOwn)
    throw new HttpError(400, 'invalid_request', `The user is the seller of listing ${listingId}`);
  if (status === 'active') {
    await context.db
      .insert(conversations)
      .values({ id: nanoid(), listingId, buyerId, sellerId: seller.id })
      .onConflictDoNothing();
  }
  const page = await selectConversations(context, buyerId, eq(conversations.listingId, listingId));
  if (!page.conversations[0])
    throw new HttpError(409, 'listing_sold', `Listing ${listingId} is sold`);
  return page.conversations[0];
}

export async function countUnreadMessages({ db }: ServerContext, userId: string): Promise<number> {
  const [row] = await db
    .select({ unreadCount: sum(selectUnreadCount(userId)) })
    .from(conversations)
    .innerJoin(listings, eq(listings.id, conversations.listingId))
    .where(isConversationVisible(userId));
  return Number(row?.unreadCount ?? 0);
}

/** Makes the open conversations about `listingId` reload, to show its new status. */
export async function notifyBuyers(
  { db, realtime }: ServerContext,
  listingId: string,
): Promise<void> {
  const rows = await db.select().from(conversations).where(eq(conversations.listingId, listingId));
  for (const { id, buyerId } of rows)
    realtime.publish([buyerId], { type: 'market.message', conversationId: id });
}
