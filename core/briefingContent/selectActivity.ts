import { ACTIVITIES_FROM_15_MONTHS } from './activities/from15Months';
import { ACTIVITIES_FROM_2_YEARS } from './activities/from2Years';
import { ACTIVITIES_FROM_3_MONTHS } from './activities/from3Months';
import { ACTIVITIES_FROM_6_MONTHS } from './activities/from6Months';
import { ACTIVITIES_FROM_9_MONTHS } from './activities/from9Months';
import { NEWBORN_ACTIVITIES } from './activities/newborn';
import { PRESCHOOL_ACTIVITIES } from './activities/preschool';
import type { Passage } from './passage';
import { selectDailyItem } from './rotation';

const ACTIVITIES_BY_AGE = [
  { fromMonths: 42, activities: PRESCHOOL_ACTIVITIES },
  { fromMonths: 24, activities: ACTIVITIES_FROM_2_YEARS },
  { fromMonths: 15, activities: ACTIVITIES_FROM_15_MONTHS },
  { fromMonths: 9, activities: ACTIVITIES_FROM_9_MONTHS },
  { fromMonths: 6, activities: ACTIVITIES_FROM_6_MONTHS },
  { fromMonths: 3, activities: ACTIVITIES_FROM_3_MONTHS },
];

/** The lists are disjoint and longer than 14, so no activity repeats within two weeks. */
export function selectActivity(ageMonths: number, date: string): Passage {
  const ageGroup = ACTIVITIES_BY_AGE.find(({ fromMonths }) => ageMonths >= fromMonths);
  return selectDailyItem(ageGroup?.activities ?? NEWBORN_ACTIVITIES, date);
}
