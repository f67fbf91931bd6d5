import { z } from 'zod';

/** The client's first message. The token is kept out of the URL, which proxies log. */
export const socketAuthSchema = z.object({ type: z.literal('auth'), token: z.string() });

export const SOCKET_UNAUTHORIZED_CODE = 4401;

/** Messages only announce a change; the data itself travels over HTTP. */
export type ServerMessage =
  | { type: 'ready' }
  | { type: 'care.changed'; babyId: string; revision: number }
  | { type: 'sleep.started'; babyId: string; revision: number }
  | { type: 'babies.changed' }
  | { type: 'account.changed' }
  | { type: 'briefing.ready'; babyId: string; date: string }
  | { type: 'photos.changed'; babyId: string }
  | { type: 'community.replied'; postId: string }
  | { type: 'market.message'; conversationId: string };
