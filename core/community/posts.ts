import { z } from 'zod';
import { resourceIdSchema } from '../fields';
import { messageBodySchema, newMessageSchema, pageSchema, publicUserSchema } from '../social';
import { groupIdSchema } from './groups';

export const newReplySchema = newMessageSchema.extend({ anonymous: z.boolean().default(false) });
export type NewReply = z.infer<typeof newReplySchema>;

export const newThreadSchema = newReplySchema.extend({ askedUserId: resourceIdSchema.optional() });
export type NewThread = z.infer<typeof newThreadSchema>;

export const threadFormSchema = z.object({ body: messageBodySchema, anonymous: z.boolean() });

/** The first post of a thread, or a reply, as one user sees it. */
export const postSchema = z.object({
  id: z.string(),
  /** Equals `id` for the first post. */
  threadId: z.string(),
  groupId: groupIdSchema,
  sequence: z.number(),
  body: z.string(),
  createdAt: z.string(),
  anonymous: z.boolean(),
  /** Null if `anonymous`. */
  author: publicUserSchema.extend({ isMentor: z.boolean() }).nullable(),
  /** The mentor whom the thread addresses. */
  askedUser: publicUserSchema.nullable(),
  isOwn: z.boolean(),
  isAsker: z.boolean(),
  /** A hidden post is sent only to its author. */
  hidden: z.boolean(),
  replyCount: z.number(),
  /** Unread posts in a thread that the user follows. */
  unreadCount: z.number(),
});
export type Post = z.infer<typeof postSchema>;

export const postPageSchema = pageSchema.extend({ posts: z.array(postSchema) });
export type PostPage = z.infer<typeof postPageSchema>;
