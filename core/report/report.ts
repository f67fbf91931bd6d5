import type { BabyProfile } from '../babies';
import { sortBySeverity } from '../emergency';
import { analyzeFeeding } from '../feeding';
import { GROWTH_INDICATORS, listGrowthPoints } from '../growth';
import { listMilestones } from '../milestones';
import { isFeed, type RecordOf } from '../records';
import { analyzeSleep } from '../sleep';
import type { Language } from '../text';
import { countDaysBetween, getLocalDate } from '../time';
import { getVaccineSchedule, type VaccineScheduleInput } from '../vaccines';
import { listMedicineUses } from './medicineUses';
import { splitQuestions, type ReportRequest } from './reportForm';

/** More rows would not be legible on the first page. Averages still cover the whole period. */
const MAX_CHART_DAY_COUNT = 31;

type ReportKind =
  | 'careEvent'
  | 'dose'
  | 'temperature'
  | 'measurement'
  | 'vaccine'
  | 'medication'
  | 'allergy'
  | 'milestone';

/**
 * Doses and temperatures are those of the period, in order of time. Care events also include the
 * days before and after it. The other kinds are complete.
 */
export type ReportRecords = { [Kind in ReportKind]: RecordOf<Kind>[] };

interface ReportInput {
  baby: BabyProfile;
  request: ReportRequest;
  records: ReportRecords;
  /** False if `records` may lack what other devices have logged. */
  isSynced: boolean;
  language: Language;
  nowMs: number;
}

function sortNewestFirst<Item extends { date: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => countDaysBetween(first.date, second.date));
}

function summarizeVaccines(input: VaccineScheduleInput) {
  const schedule = getVaccineSchedule(input);
  const givenVaccines = schedule.flatMap(({ name, givenAt, isDateEstimated }) =>
    givenAt ? [{ name, date: givenAt, isDateEstimated }] : [],
  );
  return {
    givenVaccines: sortNewestFirst(givenVaccines),
    unrecordedVaccines: schedule.filter(({ status }) => status === 'due' || status === 'overdue'),
  };
}

/** Computes what the report shows. Each list starts with the items that matter most. */
export function buildReport({ baby, request, records, isSynced, language, nowMs }: ReportInput) {
  const { birthDate, timeZone } = baby;
  const today = getLocalDate(nowMs, timeZone);
  const firstDate = request.firstDate > birthDate ? request.firstDate : birthDate;
  const period = { firstDate, lastDate: request.lastDate };
  const sleep = analyzeSleep(records.careEvent, { ...period, timeZone, nowMs });
  const temperatures = [...records.temperature].reverse();
  const milestones = listMilestones(records.milestone, language).flatMap(({ title, achievedAt }) =>
    achievedAt ? [{ title, date: achievedAt }] : [],
  );
  return {
    baby,
    today,
    period,
    isSynced,
    growth: GROWTH_INDICATORS.map((indicator) => ({
      indicator,
      points: listGrowthPoints(baby, records.measurement, indicator),
    })),
    sleep,
    chartDays: sleep.days.slice(-MAX_CHART_DAY_COUNT),
    feeds: records.careEvent.filter(isFeed),
    feeding: analyzeFeeding(records.careEvent, { ...period, birthDate, timeZone, nowMs }),
    questions: splitQuestions(request.questions),
    allergies: sortBySeverity(records.allergy),
    medicines: listMedicineUses(records.medication, records.dose, period),
    temperatures,
    highestTemperature: [...temperatures].sort((a, b) => b.celsius - a.celsius).at(0),
    ...summarizeVaccines({ birthDate, records: records.vaccine, today, language }),
    milestones: sortNewestFirst(milestones),
  };
}
export type Report = ReturnType<typeof buildReport>;
