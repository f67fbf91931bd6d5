import { lt } from 'drizzle-orm';
import type { ServerArea } from '../area';
import { scheduleRecurringJob } from '../jobs/recurringJob';
import { registerAuthRoutes } from './routes';
import { sessions, signInCodes } from './tables';

export const authArea: ServerArea = {
  registerRoutes: registerAuthRoutes,
  unexportedTables: [sessions, signInCodes],
  startJobs: (context) =>
    scheduleRecurringJob(context, 'delete-expired-credentials', '20 * * * *', async () => {
      const now = new Date(context.getNowMs());
      await context.db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
      await context.db.delete(sessions).where(lt(sessions.expiresAt, now));
    }),
};
