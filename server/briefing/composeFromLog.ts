import { composeBriefing } from '@aydede/core/briefingContent';
import { createLogContext } from '@aydede/core/logFacts';
import type { Language } from '@aydede/core/text';
import { requireMember } from '../babies/access';
import type { ServerContext } from '../context';
import { loadBabyLog } from '../guidance/babyLog';
import { toStoredBriefing, type StoredBriefing } from './storedBriefing';

/** Plain data, so that it can be sent to a worker thread. */
export interface BriefingTask {
  babyId: string;
  ownerId: string;
  language: Language;
  nowMs: number;
}

export type BriefingComposer = (task: BriefingTask) => Promise<StoredBriefing>;

export async function composeFromLog(
  { pool, keyring }: Pick<ServerContext, 'pool' | 'keyring'>,
  { babyId, ownerId, language, nowMs }: BriefingTask,
): Promise<StoredBriefing> {
  const access = await requireMember({ pool, keyring }, ownerId, babyId);
  const log = await loadBabyLog({ pool, getNowMs: () => nowMs }, access);
  const logContext = createLogContext(log, language);
  return toStoredBriefing(composeBriefing(logContext), logContext);
}
