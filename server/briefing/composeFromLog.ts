import { composeBriefing } from '@aydede/core/briefingContent';
import { createLogContext } from '@aydede/core/logFacts';
import type { Language } from '@aydede/core/text';
import type { BabyAccess } from '../babies/access';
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
  context: Pick<ServerContext, 'pool' | 'getNowMs'>,
  access: BabyAccess,
  language: Language,
): Promise<StoredBriefing> {
  const logContext = createLogContext(await loadBabyLog(context, access), language);
  return toStoredBriefing(composeBriefing(logContext), logContext);
}
