import { PREDICTION_HISTORY_MS, SLEEP_ANALYSIS_DAY_COUNT } from '@aydede/core/sleep';
import { DAY_MS, getDayInterval } from '@aydede/core/time';
import { listSleepsSince } from '@/data/trends/sleepHistory';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { useToday } from '../useClock';
import { useRecordQuery } from '../useRecords';

const HISTORY_MS = Math.max(PREDICTION_HISTORY_MS, SLEEP_ANALYSIS_DAY_COUNT * DAY_MS);

/** One cached query serves both Home's prediction and the sleep analysis. */
export function useRecentSleeps() {
  const { database } = useAccount();
  const { id: babyId, timeZone } = useBaby();
  const startMs = getDayInterval(useToday(timeZone), timeZone).startMs - HISTORY_MS;
  return useRecordQuery(babyId, 'careEvent', ['recentSleeps', startMs], () =>
    listSleepsSince(database, babyId, startMs),
  );
}
