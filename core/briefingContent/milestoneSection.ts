import type { BriefingSection } from '../briefing';
import { getCorrectedAge } from '../correctedAge';
import type { LogContext } from '../logFacts';
import { getChecklistAge, listMilestones } from '../milestones';
import type { Localized } from '../text';
import type { Passage } from './passage';
import { selectDailyItem } from './rotation';

const ALL_ACHIEVED: Passage = {
  title: { tr: 'Listedeki adımlar tamam', en: 'The checklist is complete' },
  text: {
    tr: 'Bundan sonrası için en iyi rehber onun merakı. Edindiği bir beceriyi kaybederse doktorunuza söyleyin.',
    en: "From here, follow your child's curiosity. Tell your doctor if a skill is ever lost.",
  },
};

const CORRECTED_AGE_NOTE: Localized = {
  tr: 'Bu yaşı beklenen doğum tarihinden sayın.',
  en: 'Count that age from the due date.',
};

function describeTypicalAge(months: number): Localized {
  const age =
    months < 36
      ? { tr: `${months}. aya`, en: `${months} months` }
      : { tr: `${months / 12} yaşına`, en: `age ${months / 12}` };
  return {
    tr: `Çocukların çoğu bunu ${age.tr} kadar yapar. Gördüğünüzde işaretleyin; o yaşa gelip de görmezseniz doktorunuzla konuşun.`,
    en: `Most children do this by ${age.en}. Tick it when you see it, and talk to your doctor if that age comes without it.`,
  };
}

/** Rotates daily through the unachieved milestones of the nearest checklist that has any. */
export function createMilestoneSection({
  baby,
  records,
  correctedAgeMonths,
  today,
  language,
}: LogContext): BriefingSection {
  const checklistAge = getChecklistAge(correctedAgeMonths);
  const upcoming = listMilestones(records.milestone, language).filter(
    ({ ageMonths, achievedAt }) => ageMonths >= checklistAge && !achievedAt,
  );
  const nearest = upcoming.filter(({ ageMonths }) => ageMonths === upcoming[0]?.ageMonths);
  if (nearest.length === 0)
    return {
      type: 'milestone',
      title: ALL_ACHIEVED.title[language],
      paragraphs: [ALL_ACHIEVED.text[language]],
    };
  const { title, ageMonths } = selectDailyItem(nearest, today);
  const paragraphs = [describeTypicalAge(ageMonths)[language]];
  if (getCorrectedAge(baby, today).isCorrected) paragraphs.push(CORRECTED_AGE_NOTE[language]);
  return { type: 'milestone', title, paragraphs };
}
