import type { Briefing } from '@aydede/core/briefing';
import { formatBriefingText } from '@aydede/core/briefingContent';
import { findRedFlags, MEDICAL_NOTICE } from '@aydede/core/safety';
import { getAge } from '@aydede/core/time';
import type { StoredBriefing } from './storedBriefing';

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
