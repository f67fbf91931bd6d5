import { z } from 'zod';
import { pageSchema, publicUserSchema } from '../social';
import { listingSchema } from './listing';

export const messageSchema = z.object({
  id: z.string(),
  sequence: z.number(),
  body: z.string(),
  isOwn: z.boolean(),
  createdAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

export const messagePageSchema = pageSchema.extend({ messages: z.array(messageSchema) });

export const unreadCountSchema = z.object({ unreadCount: z.number() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const conversationSchema = unreadCountSchema.extend({
  id: z.string(),
  listing: listingSchema,
  otherUser: publicUserSchema,
  lastMessage: messageSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationPageSchema = pageSchema.extend({
  conversations: z.array(conversationSchema),
});
export type ConversationPage = z.infer<typeof conversationPageSchema>;
