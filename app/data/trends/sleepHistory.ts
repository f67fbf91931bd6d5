import type { CareEvent } from '@aydede/core/records';
import type { SqlDatabase } from '../database/sqlDatabase';

const SLEEPS_SQL = `
  select json from records
  where baby_id = ? and event_type in ('sleep_nap', 'sleep_night') and start_ms >= ?`;

/** Reads only sleeps, because Home repeats this query after every quick log. */
export async function listSleepsSince(
  database: SqlDatabase,
  babyId: string,
  startMs: number,
): Promise<CareEvent[]> {
  const rows = await database.getAllAsync<{ json: string }>(SLEEPS_SQL, [babyId, startMs]);
  return rows.map(({ json }) => JSON.parse(json) as CareEvent);
}
