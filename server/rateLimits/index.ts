import { lt } from 'drizzle-orm';
import type { ServerArea } from '../area';
import { scheduleRecurringJob } from '../jobs/recurringJob';
import { rateLimits } from './tables';

export const rateLimitsArea: ServerArea = {
  unexportedTables: [rateLimits],
  startJobs: (context) =>
    scheduleRecurringJob(context, 'delete-expired-rate-limits', '10 * * * *', () =>
      context.db.delete(rateLimits).where(lt(rateLimits.resetsAt, new Date(context.getNowMs()))),
    ),
};
