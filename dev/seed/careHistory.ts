import { getDefaultSleepType, type CareEventDraft } from '@aydede/core/care';
import { DAY_MS, getMinuteOfDay, MINUTE_MS, toInstant } from '@aydede/core/time';
import { createRandom } from './random';

interface HistoryOptions {
  /** Also taken as the time of birth. */
  startMs: number;
  endMs: number;
  timeZone: string;
  seed?: number;
}

const MORNING_MINUTE = 6 * 60;
const BEDTIME_MINUTE = 19 * 60 + 45;

/**
 * Generates about 20 finished events a day, in cycles of diaper, feed and sleep that lengthen with
 * age. The same `startMs` and `seed` give the same events, whatever `endMs` is.
 */
export function generateCareHistory({
  startMs,
  endMs,
  timeZone,
  seed = 1,
}: HistoryOptions): CareEventDraft[] {
  const getRandom = createRandom(seed);
  const events: CareEventDraft[] = [];
  const addEvent = (event: Omit<CareEventDraft, 'id'>) =>
    events.push({ ...event, id: `seed-${seed}-${events.length}` });

  for (let wakeMs = startMs, cycleIndex = 0; wakeMs < endMs; cycleIndex++) {
    const getInstantAfter = (minutes: number) =>
      toInstant(wakeMs + Math.round(minutes) * MINUTE_MS);
    const ageMonths = Math.min(9, (wakeMs - startMs) / (30 * DAY_MS));
    const wakeMinute = getMinuteOfDay(wakeMs, timeZone);
    const isNightWaking = wakeMinute < MORNING_MINUTE || wakeMinute > BEDTIME_MINUTE;

    if (!isNightWaking || getRandom() < 0.6) {
      const diaper = getRandom() < 0.7 ? 'wet' : getRandom() < 0.5 ? 'dirty' : 'both';
      addEvent({ type: 'diaper', startAt: getInstantAfter(2), diaper });
    }
    if (getRandom() < 0.15) {
      const amountMl = 10 * Math.round(getRandom(7, 10) + ageMonths);
      addEvent({ type: 'bottle', startAt: getInstantAfter(6), amountMl, milk: 'breast' });
    } else {
      addEvent({
        type: 'breast',
        startAt: getInstantAfter(6),
        endAt: getInstantAfter(getRandom(15, 25)),
        side: cycleIndex % 2 ? 'L' : 'R',
      });
    }
    if (ageMonths > 6 && !isNightWaking && getRandom() < 0.7)
      addEvent({ type: 'solid', startAt: getInstantAfter(60) });

    const wakeWindow = (55 + ageMonths * 15) * getRandom(0.85, 1.15);
    const minutesToBedtime = BEDTIME_MINUTE - wakeMinute + getRandom(-25, 25);
    const isLastWindow = !isNightWaking && minutesToBedtime < wakeWindow + 105;
    const awakeMinutes = isNightWaking
      ? getRandom(26, 40)
      : Math.max(30, isLastWindow ? minutesToBedtime : wakeWindow);
    const nightMinutes =
      (isLastWindow ? 170 + ageMonths * 28 : 130 + ageMonths * 5) * getRandom(0.8, 1.2);
    const sleepMinutes = isNightWaking || isLastWindow ? nightMinutes : getRandom(45, 105);
    const startAt = getInstantAfter(awakeMinutes);
    const endAt = getInstantAfter(awakeMinutes + sleepMinutes);
    addEvent({
      type: isNightWaking ? 'sleep_night' : getDefaultSleepType(Date.parse(startAt), timeZone),
      startAt,
      endAt,
    });
    wakeMs = Date.parse(endAt);
  }
  return events.filter((event) => Date.parse(event.endAt ?? event.startAt) <= endMs);
}
