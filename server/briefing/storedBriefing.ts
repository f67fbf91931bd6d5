import type { BabyProfile } from '@aydede/core/babies';
import { getDueBriefingDate } from '@aydede/core/briefing';
import type { BriefingContent } from '@aydede/core/briefingContent';
import type { BirthDates } from '@aydede/core/correctedAge';
import type { LogContext } from '@aydede/core/logFacts';
import type { Language } from '@aydede/core/text';

/** A briefing with the birth dates that it was composed for. */
export interface StoredBriefing extends BriefingContent, BirthDates {
  date: string;
  language: Language;
  focus?: string;
  personalisationsUsed?: number;
}

export function toStoredBriefing(
  content: BriefingContent,
  { baby, today, language }: LogContext,
): StoredBriefing {
  return { ...content, date: today, language, birthDate: baby.birthDate, dueDate: baby.dueDate };
}

/** False once a later briefing is due or the baby's birth dates have been edited. */
export function isBriefingCurrent(
  briefing: StoredBriefing,
  baby: BabyProfile,
  nowMs: number,
): boolean {
  return (
    briefing.date >= getDueBriefingDate(nowMs, baby.timeZone) &&
    briefing.birthDate === baby.birthDate &&
    (briefing.dueDate ?? null) === (baby.dueDate ?? null)
  );
}
