import { MILESTONE_AREAS, type Milestone, type MilestoneArea } from '../records';
import type { Language, Localized } from '../text';
import cognitiveTitles from './catalog/cognitive.json' with { type: 'json' };
import languageTitles from './catalog/language.json' with { type: 'json' };
import motorTitles from './catalog/motor.json' with { type: 'json' };
import socialTitles from './catalog/social.json' with { type: 'json' };

const LAST_CHECKLIST_AGE = 60;

/** The ages, in months, of the CDC/AAP checklists of 2022. */
export const CHECKLIST_AGES = [2, 4, 6, 9, 12, 15, 18, 24, 30, 36, 48, LAST_CHECKLIST_AGE];

/** Titles by area, checklist age and code. A code is the id of a record and must never change. */
const CATALOG: Record<MilestoneArea, Record<string, Record<string, Localized>>> = {
  motor: motorTitles,
  social: socialTitles,
  language: languageTitles,
  cognitive: cognitiveTitles,
};

export interface MilestoneItem {
  code: string;
  area: MilestoneArea;
  /** The age by which at least 75% of children do it. */
  ageMonths: number;
  title: string;
  achievedAt: string | null;
}

type MilestoneRecords = readonly Pick<Milestone, 'code' | 'achievedAt'>[];

/** Lists the whole catalog by age and area, with the dates from `records`. */
export function listMilestones(records: MilestoneRecords, language: Language): MilestoneItem[] {
  const datesByCode = new Map(records.map(({ code, achievedAt }) => [code, achievedAt]));
  return CHECKLIST_AGES.flatMap((ageMonths) =>
    MILESTONE_AREAS.flatMap((area) =>
      Object.entries(CATALOG[area][ageMonths] ?? {}).map(([code, title]) => ({
        code,
        area,
        ageMonths,
        title: title[language],
        achievedAt: datesByCode.get(code) ?? null,
      })),
    ),
  );
}

/** Returns the checklist that a child of `ageMonths` completed months is working toward. */
export function getChecklistAge(ageMonths: number): number {
  return CHECKLIST_AGES.find((checklistAge) => checklistAge >= ageMonths) ?? LAST_CHECKLIST_AGE;
}

/** Lists the milestones of the current checklist that are not achieved. Pass the corrected age. */
export function listNextMilestones(
  ageMonths: number,
  records: MilestoneRecords,
  language: Language,
): MilestoneItem[] {
  const checklistAge = getChecklistAge(ageMonths);
  return listMilestones(records, language).filter(
    (milestone) => milestone.ageMonths === checklistAge && !milestone.achievedAt,
  );
}
