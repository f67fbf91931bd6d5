import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  maxHits: number;
  windowMs: number;
}

/** Identifies the client by IPv4 address, or by /64 prefix because one subscriber holds a /64. */
export function getClientKey({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/** Counts a hit for `subject` in a fixed window shared by all processes; throws 429 over `limit`. */
export async function enforceRateLimit(
  { db, keyring, getNowMs }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const nowMs = getNowMs();
  const isExpired = sql`${rateLimits.resetsAt} <= ${new Date(nowMs)}`;
  const [counter] = await db
    .insert(rateLimits)
    .values({
      keyHash: keyring.hashValue(limit.name, subject),
      hitCount: 1,
      resetsAt: new Date(nowMs + limit.windowMs),
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        hitCount: sql`case when ${isExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
        resetsAt: sql`case when ${isExpired} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning();
  if (counter && counter.hitCount > limit.maxHits) {
    const retryAfterSeconds = Math.ceil((counter.resetsAt.getTime() - nowMs) / 1000);
    const message = `Rate limit ${limit.name} allows ${limit.maxHits} requests per ${limit.windowMs / 1000} s`;
    throw new HttpError(429, 'rate_limited', message, { retryAfterSeconds });
  }
}
