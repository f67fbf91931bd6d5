import { addDaysToDate, getLocalDate, toEpochMs } from '@aydede/core/time';
import { TIME_ZONE } from '../../../test/support/testServer';

/** Late enough that every baby of a test was created before its 09:00, in any time zone. */
export const TEST_DATE = addDaysToDate(getLocalDate(Date.now(), TIME_ZONE), 2);
export const NEXT_DATE = addDaysToDate(TEST_DATE, 1);

export function setServerTime(server, time, date = TEST_DATE) {
  server.clock.offsetMs = toEpochMs(date, time, TIME_ZONE) - Date.now();
}

/** Adds an undecryptable record, on which composing fails. Returns a function that removes it. */
export async function corruptLog({ context: { pool } }, baby) {
  await pool.query(
    `insert into records (baby_id, kind, id, revision, is_open_sleep, payload)
     values ($1, 'milestone', 'corrupt', 0, false, $2)`,
    [baby.id, Buffer.alloc(40)],
  );
  return () => pool.query(`delete from records where baby_id = $1 and id = 'corrupt'`, [baby.id]);
}
