import type { Language } from '@aydede/core/text';
import { addDaysToDate } from '@aydede/core/time';
import { and, desc, eq, lte } from 'drizzle-orm';
import { decryptBabyProfile, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import type { Cipher } from '../crypto/cipher';
import { composeFromLog, type BriefingComposer } from './composeFromLog';
import { isBriefingCurrent, type StoredBriefing } from './storedBriefing';
import { briefings } from './tables';

const RETENTION_DAY_COUNT = 30;

type BriefingRow = typeof briefings.$inferSelect;

const getRowId = ({ language, date }: Pick<BriefingRow, 'language' | 'date'>) =>
  `briefing/${language}/${date}`;

export function decryptBriefing(cipher: Cipher, row: BriefingRow): StoredBriefing {
  return cipher.decryptJson(getRowId(row), row.payload);
}

/** Composes and stores today's briefing. Only the call that inserts the row announces it. */
export async function createBriefing(
  context: ServerContext,
  access: BabyAccess,
  language: Language,
  composeBriefing: BriefingComposer = () => composeFromLog(context, access, language),
): Promise<StoredBriefing> {
  const { db, realtime, getNowMs } = context;
  const { babyId, ownerId, cipher, memberIds } = access;
  const briefing = await composeBriefing({ babyId, ownerId, language, nowMs: getNowMs() });
  const { date } = briefing;
  const payload = cipher.encryptJson(getRowId(briefing), briefing);
  const isOfBaby = eq(briefings.babyId, babyId);
  const { rowCount } = await db
    .insert(briefings)
    .values({ babyId, language, date, payload })
    .onConflictDoNothing();
  if (rowCount === 0) {
    await db
      .update(briefings)
      .set({ payload })
      .where(and(isOfBaby, eq(briefings.language, language), eq(briefings.date, date)));
  } else {
    realtime.publish(memberIds, { type: 'briefing.ready', babyId, date });
    await db
      .delete(briefings)
      .where(and(isOfBaby, lte(briefings.date, addDaysToDate(date, -RETENTION_DAY_COUNT))));
  }
  return briefing;
}

/** Returns the current briefing, creating it if the job has not. On failure, the previous one. */
export async function getDailyBriefing(
  context: ServerContext,
  access: BabyAccess,
  language: Language,
): Promise<StoredBriefing> {
  const [row] = await context.db
    .select()
    .from(briefings)
    .where(and(eq(briefings.babyId, access.babyId), eq(briefings.language, language)))
    .orderBy(desc(briefings.date))
    .limit(1);
  const latest = row && decryptBriefing(access.cipher, row);
  if (latest && isBriefingCurrent(latest, decryptBabyProfile(access), context.getNowMs()))
    return latest;
  try {
    return await createBriefing(context, access, language);
  } catch (error) {
    if (!latest) throw error;
    context.logger.error({ err: error }, 'briefing creation failed');
    return latest;
  }
}
