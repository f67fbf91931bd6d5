import { getDayTotals, type CareEventDraft, type DayTotals } from '../care';
import { isSleep } from '../records';
import { getSum } from '../statistics';
import { getDayInterval, getLocalDate, listDates } from '../time';

export interface FeedingPeriod {
  birthDate: string;
  timeZone: string;
  firstDate: string;
  lastDate: string;
  nowMs: number;
}

const FEED_FIELDS = ['feedCount', 'leftMs', 'rightMs', 'bottleMl'] as const;
const DIAPER_FIELDS = ['diaperCount', 'wetCount', 'dirtyCount'] as const;
const PUMPING_FIELDS = ['pumpedMl'] as const;

/** A count of zero means that the category was not logged that day. */
export type FeedingDay = Omit<DayTotals, 'sleepMs'> & { date: string };
type TotalField = Exclude<keyof FeedingDay, 'date'>;

/** Daily means and their divisor, `dayCount`. */
export type DailyAverages<Field extends TotalField> = Record<Field | 'dayCount', number>;

/** Each average covers the finished days on which its category was logged; null if there are none. */
export interface FeedingAnalysis {
  /** The dates of the period, without those before birth. */
  days: FeedingDay[];
  feeds: DailyAverages<(typeof FEED_FIELDS)[number]> | null;
  diapers: DailyAverages<(typeof DIAPER_FIELDS)[number]> | null;
  pumping: DailyAverages<(typeof PUMPING_FIELDS)[number]> | null;
}

function listFeedingDays(
  events: readonly CareEventDraft[],
  { birthDate, timeZone, firstDate, lastDate, nowMs }: FeedingPeriod,
): FeedingDay[] {
  const dates = listDates(firstDate > birthDate ? firstDate : birthDate, lastDate);
  const eventsByDate = new Map<string, CareEventDraft[]>(dates.map((date) => [date, []]));
  for (const event of events) {
    if (isSleep(event)) continue;
    eventsByDate.get(getLocalDate(Date.parse(event.startAt), timeZone))?.push(event);
  }
  return Array.from(eventsByDate, ([date, dayEvents]) => {
    const { sleepMs, ...totals } = getDayTotals(dayEvents, getDayInterval(date, timeZone), nowMs);
    return { date, ...totals };
  });
}

function getDailyAverages<Field extends TotalField>(
  days: readonly FeedingDay[],
  fields: readonly Field[],
): DailyAverages<Field> | null {
  const loggedDays = days.filter((day) => fields.some((field) => day[field] > 0));
  const dayCount = loggedDays.length;
  if (dayCount === 0) return null;
  const getAverage = (field: Field) => getSum(loggedDays.map((day) => day[field])) / dayCount;
  const averages = Object.fromEntries(fields.map((field) => [field, getAverage(field)]));
  return { ...averages, dayCount } as DailyAverages<Field>;
}

/** Totals the feeds, diapers and pumping among `events` by local day, and averages them. */
export function analyzeFeeding(
  events: readonly CareEventDraft[],
  period: FeedingPeriod,
): FeedingAnalysis {
  const days = listFeedingDays(events, period);
  const today = getLocalDate(period.nowMs, period.timeZone);
  const finishedDays = days.filter(({ date }) => date < today);
  return {
    days,
    feeds: getDailyAverages(finishedDays, FEED_FIELDS),
    diapers: getDailyAverages(finishedDays, DIAPER_FIELDS),
    pumping: getDailyAverages(finishedDays, PUMPING_FIELDS),
  };
}
