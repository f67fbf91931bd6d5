import {
  analyzeFeedingPeriod,
  describeSleepRange,
  formatDayAndTime,
  getPrecedingPeriod,
  type DatePeriod,
  type LogContext,
} from '../../logFacts';
import { isFeed } from '../../records';
import { analyzeSleep, listSleepIntervals, predictNextSleep } from '../../sleep';
import { getMean, getSum } from '../../statistics';
import { formatDecimal, formatHoursAndMinutes, type Localized } from '../../text';
import { getLocalTime, toInstant } from '../../time';

export type PeriodName = 'today' | 'yesterday' | 'week';

function getPeriod(periodName: PeriodName, { today }: LogContext): DatePeriod {
  if (periodName === 'today') return { firstDate: today, lastDate: today };
  return getPrecedingPeriod(today, periodName === 'week' ? 7 : 1);
}

function describePeriod(periodName: PeriodName, loggedDayCount: number): Localized {
  return {
    today: { en: 'So far today', tr: 'Bugün şu ana kadar' },
    yesterday: { en: 'Yesterday', tr: 'Dün' },
    week: {
      en: `Daily average for the past week (${loggedDayCount} of 7 days logged)`,
      tr: `Son bir haftanın günlük ortalaması (${loggedDayCount} gün kayıtlı)`,
    },
  }[periodName];
}

export function describeSleepTotal(context: LogContext, periodName: PeriodName): string | null {
  const { records, language } = context;
  const { days } = analyzeSleep(records.careEvent, {
    ...context,
    ...getPeriod(periodName, context),
  });
  const loggedDays = days.filter((day) => (periodName === 'week' ? day.isComplete : day.isLogged));
  const averageMs = getMean(loggedDays.map(({ totalMs }) => totalMs));
  if (averageMs === null) return null;
  const period = describePeriod(periodName, loggedDays.length)[language];
  const duration = formatHoursAndMinutes(averageMs, language);
  return `${period}: ${duration} ${{ en: 'of sleep', tr: 'uyku' }[language]}. ${describeSleepRange(context)}`;
}

export function describeLastNight(context: LogContext): string | null {
  const { records, language, timeZone } = context;
  const [night] = analyzeSleep(records.careEvent, {
    ...context,
    ...getPeriod('yesterday', context),
  }).nights;
  if (!night) return null;
  const durationsMs = night.stretches.map(({ startMs, endMs }) => endMs - startMs);
  const total = formatHoursAndMinutes(getSum(durationsMs), language);
  const longest = formatHoursAndMinutes(Math.max(...durationsMs), language);
  const bedtime = getLocalTime(night.stretches[0].startMs, timeZone);
  const wakingCount = durationsMs.length - 1;
  return {
    en: `Last night: ${total} of sleep, starting at ${bedtime}. Longest stretch: ${longest}. Wakings logged: ${wakingCount}`,
    tr: `Dün gece: ${total} uyku, yatış saati ${bedtime}. En uzun kesintisiz uyku: ${longest}. Kayıtlı uyanma: ${wakingCount}`,
  }[language];
}

export function describeFeedTotal(context: LogContext, periodName: PeriodName): string | null {
  const { language } = context;
  const days = analyzeFeedingPeriod(context, getPeriod(periodName, context)).days.filter(
    ({ feedCount }) => feedCount > 0,
  );
  const feedCount = getMean(days.map((day) => day.feedCount));
  if (feedCount === null) return null;
  const bottleMl = Math.round(getMean(days.map((day) => day.bottleMl)) ?? 0);
  const unit = { en: feedCount === 1 ? 'feed' : 'feeds', tr: 'öğün' }[language];
  const bottleText = { en: `, with ${bottleMl} ml by bottle`, tr: `, biberonla ${bottleMl} ml` }[
    language
  ];
  return `${describePeriod(periodName, days.length)[language]}: ${formatDecimal(feedCount, language)} ${unit}${bottleMl > 0 ? bottleText : ''}`;
}

export function describeDiaperTotal(context: LogContext, periodName: PeriodName): string | null {
  const { language } = context;
  const days = analyzeFeedingPeriod(context, getPeriod(periodName, context)).days.filter(
    ({ diaperCount }) => diaperCount > 0,
  );
  if (days.length === 0) return null;
  const [total, wet, dirty] = (['diaperCount', 'wetCount', 'dirtyCount'] as const).map((field) =>
    formatDecimal(getSum(days.map((day) => day[field])) / days.length, language),
  );
  const counts = {
    en: `${total} ${total === '1' ? 'diaper' : 'diapers'} (${wet} wet, ${dirty} dirty)`,
    tr: `${total} bez (${wet} ıslak, ${dirty} kakalı)`,
  };
  return `${describePeriod(periodName, days.length)[language]}: ${counts[language]}`;
}

export function describeLastFeed(context: LogContext): string | null {
  const feed = context.records.careEvent.filter(isFeed).at(-1);
  if (!feed) return null;
  const sides = {
    L: { en: 'left', tr: 'sol' },
    R: { en: 'right', tr: 'sağ' },
    both: { en: 'both sides', tr: 'iki taraf' },
  };
  const details = [
    formatDayAndTime(feed.startAt, context),
    feed.side && sides[feed.side][context.language],
    feed.amountMl && `${feed.amountMl} ml`,
    feed.food,
  ];
  return `${{ en: 'Last feed logged', tr: 'Kaydedilen son beslenme' }[context.language]}: ${details.filter(Boolean).join(', ')}`;
}

export function describeLastDiaper(context: LogContext): string | null {
  const diaper = context.records.careEvent.filter(({ type }) => type === 'diaper').at(-1);
  const label = { en: 'Last diaper logged', tr: 'Kaydedilen son bez' }[context.language];
  return diaper ? `${label}: ${formatDayAndTime(diaper.startAt, context)}` : null;
}

export function describeLastSleep(context: LogContext): string | null {
  const { records, timeZone, nowMs, language } = context;
  const sleep = listSleepIntervals(records.careEvent, timeZone, nowMs).at(-1);
  if (!sleep) return null;
  const duration = formatHoursAndMinutes(sleep.endMs - sleep.startMs, language);
  if (sleep.isRunning)
    return { en: `Asleep now, for ${duration} so far`, tr: `Şu an uyuyor; ${duration} oldu` }[
      language
    ];
  const wakeTime = formatDayAndTime(toInstant(sleep.endMs), context);
  return {
    en: `Last woke ${wakeTime}, after ${duration} of sleep`,
    tr: `Son uyanma: ${wakeTime}. ${duration} uyumuştu`,
  }[language];
}

export function describeNextSleep({
  baby,
  records,
  nowMs,
  timeZone,
  language,
}: LogContext): string | null {
  const prediction = predictNextSleep({ ...baby, sleeps: records.careEvent, now: nowMs });
  if (!prediction) return null;
  const time = getLocalTime(Date.parse(prediction.at), timeZone);
  return {
    en: `The next sleep is likely around ${time}`,
    tr: `Sonraki uyku tahminen ${time} civarında`,
  }[language];
}
