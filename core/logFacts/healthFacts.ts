import { GUIDE_FOODS } from '../foods';
import { formatPercentile, GROWTH_UNITS, listGrowthPoints, type GrowthIndicator } from '../growth';
import { listActiveMedications } from '../medications';
import { listMilestones } from '../milestones';
import { FEVER_CELSIUS } from '../safety';
import { listTeeth } from '../teeth';
import { formatDecimal, type Localized } from '../text';
import { addDaysToDate, DAY_MS } from '../time';
import { getVaccineSchedule, type ScheduledVaccine } from '../vaccines';
import type { LogContext } from './context';
import { formatDayAndTime, formatRelativeDay } from './format';
import type { LogFact } from './types';

const MAX_LISTED_NAME_COUNT = 3;

const GROWTH_LABELS: Record<GrowthIndicator, Localized> = {
  weight: { en: 'Latest weight', tr: 'Son kilo' },
  length: { en: 'Latest length', tr: 'Son boy' },
  head: { en: 'Latest head size', tr: 'Son baş çevresi' },
};

interface DatedItem {
  name: string;
  date?: string | null;
}

interface RecentItemRule extends Pick<LogFact, 'kind' | 'signal'> {
  /** For how long after its date an item can explain behavior. */
  dayCount: number;
  label: Localized;
  listItems(context: LogContext): DatedItem[];
}

export function listScheduledVaccines({
  baby,
  records,
  today,
  language,
}: LogContext): ScheduledVaccine[] {
  return getVaccineSchedule({
    birthDate: baby.birthDate,
    records: records.vaccine,
    today,
    language,
  });
}

export function listTriedFoods({ records, language }: LogContext) {
  return records.foodTrial.flatMap(({ foodCode, date, reaction }) => {
    const food = GUIDE_FOODS.find(({ code }) => code === foodCode);
    return food ? [{ name: food.name[language], date, hasReaction: reaction !== 'none' }] : [];
  });
}

const RECENT_ITEM_RULES: RecentItemRule[] = [
  {
    kind: 'tooth',
    signal: 'newTooth',
    dayCount: 10,
    label: { en: 'New tooth', tr: 'Yeni diş' },
    listItems: ({ records, language }) =>
      listTeeth(records.tooth, language).map(({ name, eruptedAt }) => ({ name, date: eruptedAt })),
  },
  {
    kind: 'milestone',
    signal: 'newMilestone',
    dayCount: 14,
    label: { en: 'New skill', tr: 'Yeni beceri' },
    listItems: ({ records, language }) =>
      listMilestones(records.milestone, language).map(({ title, achievedAt }) => ({
        name: title,
        date: achievedAt,
      })),
  },
  {
    kind: 'vaccine',
    signal: 'recentVaccine',
    dayCount: 3,
    label: { en: 'Vaccine given', tr: 'Yapılan aşı' },
    listItems: (context) =>
      listScheduledVaccines(context)
        .filter(({ isDateEstimated }) => !isDateEstimated)
        .map(({ name, givenAt }) => ({ name, date: givenAt })),
  },
  {
    kind: 'food',
    signal: 'foodReaction',
    dayCount: 30,
    label: { en: 'Food with a reaction', tr: 'Tepki görülen besin' },
    listItems: (context) => listTriedFoods(context).filter(({ hasReaction }) => hasReaction),
  },
  {
    kind: 'food',
    signal: 'newFood',
    dayCount: 3,
    label: { en: 'New food', tr: 'Yeni besin' },
    listItems: (context) => listTriedFoods(context).filter(({ hasReaction }) => !hasReaction),
  },
];

function getRecentItemFact(
  { kind, signal, dayCount, label, listItems }: RecentItemRule,
  context: LogContext,
): LogFact | null {
  const items = listItems(context);
  const latestDate = items
    .flatMap(({ date }) => date ?? [])
    .sort()
    .at(-1);
  if (!latestDate || latestDate < addDaysToDate(context.today, -dayCount)) return null;
  const names = items
    .filter(({ date }) => date === latestDate)
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name }) => name);
  const day = formatRelativeDay(latestDate, context);
  return { kind, signal, text: `${label[context.language]} (${day}): ${names.join(', ')}` };
}

export function getTemperatureFact(context: LogContext): LogFact | null {
  const reading = context.records.temperature.at(-1);
  if (!reading || context.nowMs - Date.parse(reading.at) > 2 * DAY_MS) return null;
  const label = { en: 'Latest temperature', tr: 'Son ateş ölçümü' }[context.language];
  return {
    kind: 'temperature',
    signal: reading.celsius >= FEVER_CELSIUS ? 'fever' : undefined,
    text: `${label}: ${formatDecimal(reading.celsius, context.language)} °C, ${formatDayAndTime(reading.at, context)}`,
  };
}

export function describeLatestMeasurement(
  indicator: GrowthIndicator,
  context: LogContext,
): string | null {
  const point = listGrowthPoints(context.baby, context.records.measurement, indicator).at(-1);
  if (!point) return null;
  const value = `${formatDecimal(point.value, context.language, 2)} ${GROWTH_UNITS[indicator]}`;
  const percentile = point.percentile === null ? '' : ` (${formatPercentile(point.percentile)})`;
  return `${GROWTH_LABELS[indicator][context.language]}: ${value}${percentile}, ${formatRelativeDay(point.date, context)}`;
}

function getWeightFact(context: LogContext): LogFact | null {
  const text = describeLatestMeasurement('weight', context);
  return text === null ? null : { kind: 'weight', text };
}

export function getAllergyFact({ records, language }: LogContext): LogFact | null {
  if (records.allergy.length === 0) return null;
  const label = { en: 'Recorded allergies', tr: 'Kayıtlı alerjiler' }[language];
  return {
    kind: 'allergy',
    text: `${label}: ${records.allergy.map(({ substance }) => substance).join(', ')}`,
  };
}

export function getMedicationFact({ records, today, language }: LogContext): LogFact | null {
  const names = listActiveMedications(records.medication, today).map(({ name }) => name);
  const label = { en: 'Current medicines', tr: 'Kullandığı ilaçlar' }[language];
  return names.length > 0 ? { kind: 'medication', text: `${label}: ${names.join(', ')}` } : null;
}

export function listHealthFacts(context: LogContext): LogFact[] {
  return [
    ...RECENT_ITEM_RULES.map((rule) => getRecentItemFact(rule, context)),
    getTemperatureFact(context),
    getWeightFact(context),
    getAllergyFact(context),
    getMedicationFact(context),
  ].filter((fact) => fact !== null);
}
