import { createLogContext, type BabyLog } from '@aydede/core/logFacts';
import type { Language, Localized } from '@aydede/core/text';
import { decryptBabyProfile, type BabyAccess } from '../babies/access';
import type { ServerContext } from '../context';
import { loadBabyLog } from '../guidance/babyLog';
import { listAiRequests, saveAiRequest } from '../guidance/history';
import { HttpError } from '../http/errors';
import { isBriefingCurrent, toStoredBriefing, type StoredBriefing } from './storedBriefing';

// A focus can be personal, so the result lives in the user's request history, not with the baby.

/** Returns the user's latest personalised briefing in both languages, if it is still current. */
export async function findPersonalisedBriefing(
  context: ServerContext,
  access: BabyAccess,
  userId: string,
): Promise<Localized<StoredBriefing> | null> {
  const [request] = await listAiRequests<Localized<StoredBriefing>>(
    context,
    { userId, babyId: access.babyId, kind: 'briefing' },
    1,
  );
  return request &&
    isBriefingCurrent(request.output.tr, decryptBabyProfile(access), context.getNowMs())
    ? request.output
    : null;
}

async function composeInLanguage(
  log: BabyLog,
  focus: string,
  language: Language,
): Promise<StoredBriefing> {
  // Loaded on first use, because it builds the knowledge base's search index.
  const { composePersonalisedBriefing } = await import('@aydede/core/briefingFocus');
  const logContext = createLogContext(log, language);
  const content = composePersonalisedBriefing(logContext, focus);
  if (!content) throw new HttpError(422, 'focus_not_understood', 'focus matches no known topic');
  return { ...toStoredBriefing(content, logContext), focus };
}

export async function createPersonalisedBriefing(
  context: ServerContext,
  access: BabyAccess,
  userId: string,
  focus: string,
): Promise<Localized<StoredBriefing>> {
  const log = await loadBabyLog(context, access);
  const previous = await findPersonalisedBriefing(context, access, userId);
  const personalisationsUsed = (previous?.tr.personalisationsUsed ?? 0) + 1;
  const output = {
    tr: { ...(await composeInLanguage(log, focus, 'tr')), personalisationsUsed },
    en: { ...(await composeInLanguage(log, focus, 'en')), personalisationsUsed },
  };
  await saveAiRequest(context, access, { userId, kind: 'briefing', input: focus, output });
  return output;
}
