import type { BabyProfile } from '@aydede/core/babies';
import { getDueBriefingDate, type Briefing } from '@aydede/core/briefing';
import { formatBriefingText, type BriefingContent } from '@aydede/core/briefingContent';
import type { BirthDates } from '@aydede/core/correctedAge';
import type { LogContext } from '@aydede/core/logFacts';
import { findRedFlags, MEDICAL_NOTICE } from '@aydede/core/safety';
import type { Language } from '@aydede/core/text';
import { getAge } from '@aydede/core/time';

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

export function toBriefingReply(babyId: string, briefing: StoredBriefing): Briefing {
  const {
    date,
    language,
    headline,
    sections,
    birthDate,
    focus = null,
    personalisationsUsed = 0,
  } = briefing;
  return {
    id: `${babyId}/${language}/${date}`,
    babyId,
    date,
    headline,
    sections,
    text: formatBriefingText(briefing),
    personalisationsUsed,
    focus,
    urgent: focus !== null && findRedFlags(focus, getAge(birthDate, date).totalDays).length > 0,
    notice: MEDICAL_NOTICE[language],
  };
}
