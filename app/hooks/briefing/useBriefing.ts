import type { Baby } from '@aydede/core/babies';
import { getDueBriefingDate } from '@aydede/core/briefing';
import { useQuery } from '@tanstack/react-query';
import {
  createBriefingDownloadQuery,
  createStoredBriefingQuery,
} from '@/data/briefing/briefingQueries';
import { useClock } from '@/hooks/useClock';
import { useLanguage } from '@/locales/i18n';
import { useAccount } from '@/stores/session';

export function useDueBriefingDate(timeZone: string): string {
  return useClock((nowMs) => getDueBriefingDate(nowMs, timeZone));
}

export function useStoredBriefing(babyId: string) {
  return useQuery(createStoredBriefingQuery(useAccount(), babyId, useLanguage())).data;
}

/** Updates the stored briefing on mount, at 09:00 and when the app returns to the foreground. */
export function useBriefingDownload(baby: Baby) {
  const briefingDate = useDueBriefingDate(baby.timeZone);
  return useQuery(createBriefingDownloadQuery(useAccount(), baby, useLanguage(), briefingDate));
}
