import type { Baby } from '@aydede/core/babies';
import type { Briefing, PersonaliseRequest } from '@aydede/core/briefing';
import type { Language } from '@aydede/core/text';
import { queryOptions } from '@tanstack/react-query';
import type { Account } from '../account';
import { queryClient } from '../queryClient';

export const BRIEFING_DOWNLOAD_KEY = 'briefingDownload';

const getDocumentKey = (language: Language) => `briefing/${language}`;

/** Reads the briefing that is stored on the phone; null if there is none. */
export function createStoredBriefingQuery(
  { documents }: Account,
  babyId: string,
  language: Language,
) {
  return queryOptions({
    queryKey: ['storedBriefing', babyId, language],
    queryFn: () => documents.getDocument<Briefing>(babyId, getDocumentKey(language)),
    staleTime: Infinity,
  });
}

async function storeBriefing(
  account: Account,
  language: Language,
  briefing: Briefing,
): Promise<void> {
  await account.documents.setDocument(briefing.babyId, getDocumentKey(language), briefing);
  queryClient.setQueryData(
    createStoredBriefingQuery(account, briefing.babyId, language).queryKey,
    briefing,
  );
}

/** Downloads and stores the current briefing. The key holds every value that outdates it. */
export function createBriefingDownloadQuery(
  account: Account,
  baby: Baby,
  language: Language,
  briefingDate: string,
) {
  return queryOptions({
    queryKey: [
      BRIEFING_DOWNLOAD_KEY,
      baby.id,
      baby.birthDate,
      baby.dueDate,
      language,
      briefingDate,
    ],
    async queryFn({ signal }) {
      const { data } = await account.api.get<Briefing>(`/babies/${baby.id}/briefing`, {
        params: { language },
        signal,
      });
      await storeBriefing(account, language, data);
      return data;
    },
  });
}

export async function personaliseBriefing(
  account: Account,
  babyId: string,
  request: PersonaliseRequest,
): Promise<void> {
  await account.sync.requestBabySync(babyId);
  const { data } = await account.api.post<Briefing>(
    `/babies/${babyId}/briefing/personalise`,
    request,
  );
  // A download that started earlier would overwrite the result.
  await queryClient.cancelQueries({ queryKey: [BRIEFING_DOWNLOAD_KEY, babyId] });
  await storeBriefing(account, request.language, data);
}
