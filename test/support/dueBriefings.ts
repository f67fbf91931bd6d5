import { BRIEFING_TIME } from '@aydede/core/briefing';
import { getLocalTime } from '@aydede/core/time';

/** For a server on the real clock: returns a zone where today's briefing time has passed. */
export function findZonePastBriefingTime() {
  return ['Europe/Istanbul', 'America/Chicago', 'Australia/Sydney'].find((timeZone) => {
    const localTime = getLocalTime(Date.now(), timeZone);
    return localTime >= BRIEFING_TIME && localTime < '23:00';
  });
}

/** Backdates every baby, because the job skips those added after 09:00, and queues the job. */
export async function queueBriefingJob({ pool, jobs }) {
  await pool.query(`update babies set created_at = now() - interval '1 day'`);
  await jobs.send('create-due-briefings', {});
}
