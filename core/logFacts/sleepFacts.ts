import { formatDecimal, formatHoursAndMinutes } from '../text';
import {
  analyzeSleepIntervals,
  getTotalSleepRange,
  getWakeWindowRange,
  listSleepIntervals,
  mergeInterruptedSleeps,
  type SleepAnalysis,
  type SleepInterval,
} from '../sleep';
import { getMean } from '../statistics';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { formatWithUsual, getChangeSignal } from './comparison';
import {
  getComparisonPeriods,
  getPrecedingPeriod,
  MIN_RECENT_DAY_COUNT,
  MIN_USUAL_DAY_COUNT,
  RECENT_DAY_COUNT,
  type DatePeriod,
  type LogContext,
} from './context';
import type { LogFact } from './types';

const EVENING_COUNT = 5;
const MIN_SAMPLE_COUNT = 3;
const SHORT_NAP_MS = 40 * MINUTE_MS;

type SleepPeriods = Record<'recent' | 'usual', SleepAnalysis>;

export function describeSleepRange({ correctedAgeMonths, language }: LogContext): string {
  const { minMs, maxMs } = getTotalSleepRange(correctedAgeMonths);
  const range = `${minMs / HOUR_MS}–${maxMs / HOUR_MS}`;
  return { en: `Typical at this age: ${range} h`, tr: `Bu yaşta olağan süre: ${range} sa` }[
    language
  ];
}

function getTotalSleepFact({ recent, usual }: SleepPeriods, context: LogContext): LogFact | null {
  if (recent.averageDailyMs === null || recent.completeDayCount < MIN_RECENT_DAY_COUNT) return null;
  const values = {
    recent: recent.averageDailyMs,
    usual: usual.completeDayCount >= MIN_USUAL_DAY_COUNT ? usual.averageDailyMs : null,
  };
  const duration = formatWithUsual(values, formatHoursAndMinutes, context.language);
  const summary = {
    en: `Daily sleep lately: ${duration}`,
    tr: `Son günlerde günlük uyku: ${duration}`,
  };
  return {
    kind: 'sleep',
    signal: getChangeSignal({
      ...values,
      minChange: HOUR_MS,
      signals: { lower: 'lessSleep', higher: 'moreSleep' },
    }),
    text: `${summary[context.language]}. ${describeSleepRange(context)}`,
  };
}

function getNightWakingFact(
  { recent, usual }: SleepPeriods,
  { language }: LogContext,
): LogFact | null {
  // Many parents log a night as one sleep, so a count of zero says nothing about wakings.
  if (!recent.averageNightWakingCount || recent.nights.length < MIN_RECENT_DAY_COUNT) return null;
  const values = {
    recent: recent.averageNightWakingCount,
    usual: usual.nights.length >= MIN_USUAL_DAY_COUNT ? usual.averageNightWakingCount : null,
  };
  const count = formatWithUsual(values, formatDecimal, language);
  return {
    kind: 'nightWakings',
    signal: getChangeSignal({ ...values, minChange: 1, signals: { higher: 'moreWakings' } }),
    text: { en: `Wakings a night lately: ${count}`, tr: `Son gecelerde uyanma sayısı: ${count}` }[
      language
    ],
  };
}

function getWakeWindowFact(
  { nights, wakeWindows }: SleepAnalysis,
  { correctedAgeMonths, language }: LogContext,
): LogFact | null {
  const durationsMs = wakeWindows
    .filter(({ endMs }) => nights.some(({ stretches }) => stretches[0].startMs === endMs))
    .map(({ durationMs }) => durationMs);
  const range = getWakeWindowRange(correctedAgeMonths);
  const averageMs = getMean(durationsMs);
  if (!range || averageMs === null || durationsMs.length < MIN_SAMPLE_COUNT) return null;
  const average = formatHoursAndMinutes(averageMs, language);
  const limit = formatHoursAndMinutes(range.maxMs, language);
  const longCount = durationsMs.filter((durationMs) => durationMs > range.maxMs).length;
  return {
    kind: 'wakeWindow',
    signal:
      averageMs > range.maxMs && longCount > durationsMs.length / 2 ? 'longWakeWindow' : undefined,
    text: {
      en: `Awake ${average} before bed, averaged over ${durationsMs.length} evenings. Typical at this age: up to ${limit}`,
      tr: `Son ${durationsMs.length} akşam yatmadan önce ortalama ${average} uyanık kaldı. Bu yaşta olağan süre: en çok ${limit}`,
    }[language],
  };
}

function getNapFact(sleeps: SleepInterval[], { nowMs, language }: LogContext): LogFact | null {
  const naps = sleeps.filter(
    ({ isNight, isRunning, startMs }) =>
      !isNight && !isRunning && nowMs - startMs <= RECENT_DAY_COUNT * DAY_MS,
  );
  const durationsMs = mergeInterruptedSleeps(naps).map(({ startMs, endMs }) => endMs - startMs);
  const averageMs = getMean(durationsMs);
  if (averageMs === null || durationsMs.length < MIN_SAMPLE_COUNT) return null;
  const average = formatHoursAndMinutes(averageMs, language);
  return {
    kind: 'naps',
    signal: averageMs < SHORT_NAP_MS ? 'shortNaps' : undefined,
    text: {
      en: `The last ${durationsMs.length} naps averaged ${average}`,
      tr: `Son ${durationsMs.length} gündüz uykusu ortalama ${average} sürdü`,
    }[language],
  };
}

function getBedtimeFact({ bedtime }: SleepAnalysis, { language }: LogContext): LogFact | null {
  if (!bedtime) return null;
  const label = { en: 'Average bedtime lately', tr: 'Son günlerde ortalama yatma saati' };
  return { kind: 'bedtime', text: `${label[language]}: ${bedtime.average}` };
}

export function listSleepFacts(context: LogContext): LogFact[] {
  const { records, timeZone, nowMs, today } = context;
  const { recent, usual } = getComparisonPeriods(today);
  const sleeps = listSleepIntervals(records.careEvent, timeZone, nowMs);
  const analyzePeriod = (period: DatePeriod) =>
    analyzeSleepIntervals(sleeps, { timeZone, nowMs, ...period });
  const periods = { recent: analyzePeriod(recent), usual: analyzePeriod(usual) };
  const evenings = analyzePeriod(getPrecedingPeriod(today, EVENING_COUNT));
  return [
    getTotalSleepFact(periods, context),
    getNightWakingFact(periods, context),
    getWakeWindowFact(evenings, context),
    getNapFact(sleeps, context),
    getBedtimeFact(evenings, context),
  ].filter((fact) => fact !== null);
}
