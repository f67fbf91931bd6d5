import { BRIEFING_TIME } from '@aydede/core/briefing';
import { getLocalDate, HOUR_MS, toEpochMs } from '@aydede/core/time';
import { and, eq, gte, isNull, lt, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { requireMember } from '../babies/access';
import { babies, memberships } from '../babies/tables';
import type { ServerContext } from '../context';
import { users } from '../users/tables';
import { createBriefing } from './dailyBriefing';
import { briefingRetries, briefings } from './tables';

const BATCH_SIZE = 1000;
/** Keeps the worker threads busy, and leaves half of the main thread's connections to requests. */
const CONCURRENCY = 5;

/** Lists the missing briefings of `timeZone`, one for each language that a baby's carers use. */
async function listDueBriefings(
  { db, getNowMs }: ServerContext,
  timeZone: string,
  minBabyId: string,
) {
  const nowMs = getNowMs();
  const today = getLocalDate(nowMs, timeZone);
  const dueMs = toEpochMs(today, BRIEFING_TIME, timeZone);
  if (nowMs < dueMs) return [];
  return db
    .selectDistinct({ babyId: babies.id, ownerId: babies.ownerId, language: users.language })
    .from(babies)
    .innerJoin(memberships, eq(memberships.babyId, babies.id))
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(
      briefings,
      and(
        eq(briefings.babyId, babies.id),
        eq(briefings.language, users.language),
        gte(briefings.date, today),
      ),
    )
    .leftJoin(briefingRetries, eq(briefingRetries.babyId, babies.id))
    .where(
      and(
        eq(babies.timeZone, timeZone),
        gte(babies.id, minBabyId),
        // A baby that was added later gets its first briefing on request.
        lt(babies.createdAt, new Date(dueMs)),
        isNull(briefings.babyId),
        isNull(briefingRetries.babyId),
      ),
    )
    .orderBy(babies.id)
    .limit(BATCH_SIZE);
}

type DueBriefing = Awaited<ReturnType<typeof listDueBriefings>>[number];

/** Selects from `babies`, so that it does nothing for a baby that has just been deleted. */
async function scheduleRetry({ db, getNowMs }: ServerContext, babyId: string): Promise<void> {
  const retryAt = sql`${new Date(getNowMs() + HOUR_MS)}::timestamptz`.as('retry_at');
  await db
    .insert(briefingRetries)
    .select(db.select({ babyId: babies.id, retryAt }).from(babies).where(eq(babies.id, babyId)))
    .onConflictDoNothing();
}

async function processDueBriefing(
  context: ServerContext,
  { babyId, ownerId, language }: DueBriefing,
): Promise<void> {
  try {
    const access = await requireMember(context, ownerId, babyId);
    await createBriefing(context, access, language, context.composeDueBriefing);
  } catch (error) {
    context.logger.error({ err: error }, 'briefing creation failed');
    await scheduleRetry(context, babyId);
  }
}

/**
 * Creates every briefing that is due. The work is derived from the missing rows, so a run after
 * downtime or a crash continues where the last one stopped, and concurrent runs are harmless.
 */
export async function createDueBriefings(context: ServerContext): Promise<void> {
  const { db, getNowMs } = context;
  const runLimited = pLimit(CONCURRENCY);
  await db.delete(briefingRetries).where(lte(briefingRetries.retryAt, new Date(getNowMs())));
  for (const { timeZone } of await db.selectDistinct({ timeZone: babies.timeZone }).from(babies)) {
    let batch = await listDueBriefings(context, timeZone, '');
    while (batch.length > 0) {
      await Promise.all(batch.map((due) => runLimited(() => processDueBriefing(context, due))));
      batch = await listDueBriefings(context, timeZone, batch.at(-1)?.babyId ?? '');
    }
  }
}
