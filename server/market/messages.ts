import type { Conversation, Message } from '@aydede/core/market';
import type { NewMessage } from '@aydede/core/social';
import { and, desc, eq, lte, ne, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { createMessageColumns } from '../social/messageColumns';
import { isBeforeCursor, PAGE_QUERY_LIMIT, splitPage } from '../social/paging';
import { isParticipant, toMessage } from './conversations';
import { createListingNotFoundError } from './listingQueries';
import { conversations, messages } from './tables';

/** Lists the messages of one of the user's conversations, or of all without `conversationId`. */
export async function listMessages(
  context: ServerContext,
  userId: string,
  { conversationId, cursor }: { conversationId?: string; cursor?: number },
) {
  const rows = await context.db
    .select({
      message: messages,
      conversationId: conversations.id,
      listingId: conversations.listingId,
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(
      and(
        isParticipant(userId),
        conversationId ? eq(conversations.id, conversationId) : undefined,
        isBeforeCursor(messages.sequence, cursor),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(PAGE_QUERY_LIMIT);
  const { pageRows, nextCursor } = splitPage(rows, (row) => row.message.sequence);
  return {
    messages: pageRows.map(({ message, ...ids }) => ({
      ...ids,
      ...toMessage(context, userId, message),
    })),
    nextCursor,
  };
}

export async function sendMessage(
  context: ServerContext,
  senderId: string,
  { id: conversationId, listing, otherUser }: Conversation,
  request: NewMessage,
): Promise<Message> {
  const columns = createMessageColumns(context, senderId, conversationId, request);
  const matchesConversation = eq(conversations.id, conversationId);
  const row = await context.db.transaction(async (transaction) => {
    // The lock makes messages commit in sequence order, which read markers rely on.
    const lockedRows = await transaction
      .select()
      .from(conversations)
      .where(matchesConversation)
      .for('no key update');
    if (lockedRows.length === 0) return undefined;
    const [message] = await transaction
      .insert(messages)
      .values({ ...columns, conversationId, senderId })
      // The no-op update makes `returning` yield the row of a repeated request.
      .onConflictDoUpdate({ target: messages.id, set: { senderId } })
      .returning();
    await transaction
      .update(conversations)
      .set({ latestSequence: sql`greatest(${conversations.latestSequence}, ${message?.sequence})` })
      .where(matchesConversation);
    return message;
  });
  if (!row) throw createListingNotFoundError(listing.id);
  context.realtime.publish([senderId, otherUser.id], { type: 'market.message', conversationId });
  return toMessage(context, senderId, row);
}

export async function markMessagesRead(
  { db }: ServerContext,
  userId: string,
  conversation: Conversation,
  sequence: number,
): Promise<void> {
  await db
    .update(messages)
    .set({ isRead: true })
    .where(
      and(
        eq(messages.conversationId, conversation.id),
        ne(messages.senderId, userId),
        not(messages.isRead),
        lte(messages.sequence, sequence),
      ),
    );
}
