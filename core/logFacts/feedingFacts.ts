import { formatDecimal } from '../text';
import { analyzeFeeding, type FeedingAnalysis } from '../feeding';
import { DAY_MS } from '../time';
import { formatWithUsual, getChangeSignal } from './comparison';
import {
  getComparisonPeriods,
  MIN_RECENT_DAY_COUNT,
  MIN_USUAL_DAY_COUNT,
  type DatePeriod,
  type LogContext,
} from './context';
import { formatDayAndTime } from './format';
import type { LogFact } from './types';

const MIN_FEED_COUNT_CHANGE = 1.5;
const STOOL_GAP_MS = 2 * DAY_MS;

type FeedingPeriods = Record<'recent' | 'usual', FeedingAnalysis>;

export function analyzeFeedingPeriod(
  { records, baby, nowMs }: LogContext,
  period: DatePeriod,
): FeedingAnalysis {
  return analyzeFeeding(records.careEvent, { ...baby, ...period, nowMs });
}

function getFeedFact({ recent, usual }: FeedingPeriods, { language }: LogContext): LogFact | null {
  if (!recent.feeds || recent.feeds.dayCount < MIN_RECENT_DAY_COUNT) return null;
  const values = {
    recent: recent.feeds.feedCount,
    usual:
      usual.feeds && usual.feeds.dayCount >= MIN_USUAL_DAY_COUNT ? usual.feeds.feedCount : null,
  };
  const count = formatWithUsual(values, formatDecimal, language);
  return {
    kind: 'feeds',
    signal: getChangeSignal({
      ...values,
      minChange: MIN_FEED_COUNT_CHANGE,
      signals: { lower: 'fewerFeeds', higher: 'moreFeeds' },
    }),
    text: {
      en: `Feeds logged a day lately: ${count}`,
      tr: `Son günlerde kaydedilen günlük öğün: ${count}`,
    }[language],
  };
}

function getWetDiaperFact({ diapers }: FeedingAnalysis, { language }: LogContext): LogFact | null {
  if (!diapers || diapers.dayCount < MIN_RECENT_DAY_COUNT) return null;
  const label = {
    en: 'Wet diapers logged a day lately',
    tr: 'Son günlerde kaydedilen günlük ıslak bez',
  };
  return {
    kind: 'wetDiapers',
    text: `${label[language]}: ${formatDecimal(diapers.wetCount, language)}`,
  };
}

export function getStoolFact(context: LogContext): LogFact | null {
  const diapers = context.records.careEvent.filter(({ type }) => type === 'diaper');
  const lastDiaper = diapers.at(-1);
  const lastStool = diapers.filter(({ diaper }) => diaper === 'dirty' || diaper === 'both').at(-1);
  if (!lastDiaper || !lastStool) return null;
  // Measured to the last logged diaper, not to now, so that a pause in logging is not a signal.
  const gapMs = Date.parse(lastDiaper.startAt) - Date.parse(lastStool.startAt);
  const label = { en: 'Last dirty diaper logged', tr: 'Kaydedilen son kakalı bez' };
  return {
    kind: 'stool',
    signal: gapMs >= STOOL_GAP_MS ? 'noRecentStool' : undefined,
    text: `${label[context.language]}: ${formatDayAndTime(lastStool.startAt, context)}`,
  };
}

export function listFeedingFacts(context: LogContext): LogFact[] {
  const { recent, usual } = getComparisonPeriods(context.today);
  const periods = {
    recent: analyzeFeedingPeriod(context, recent),
    usual: analyzeFeedingPeriod(context, usual),
  };
  return [
    getFeedFact(periods, context),
    getWetDiaperFact(periods.recent, context),
    getStoolFact(context),
  ].filter((fact) => fact !== null);
}
