import { usageSchema } from '@aydede/core/plans';
import { DAY_MS } from '@aydede/core/time';
import { lt } from 'drizzle-orm';
import type { ServerArea } from '../area';
import { scheduleRecurringJob } from '../jobs/recurringJob';
import { readUsage } from './quota';
import { quotaUses } from './tables';

/** The end of a quota day depends on the previous one, so expired uses are kept this long. */
const EXPIRED_USE_RETENTION_MS = 2 * DAY_MS;

export const quotasArea: ServerArea = {
  unexportedTables: [quotaUses],
  registerRoutes(app, context) {
    app.get('/me/usage', { schema: { response: { 200: usageSchema } } }, ({ userId }) =>
      readUsage(context.db, userId),
    );
  },
  startJobs: (context) =>
    scheduleRecurringJob(context, 'delete-expired-quota-uses', '30 * * * *', () => {
      const cutoff = new Date(context.getNowMs() - EXPIRED_USE_RETENTION_MS);
      return context.db.delete(quotaUses).where(lt(quotaUses.expiresAt, cutoff));
    }),
};
