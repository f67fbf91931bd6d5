import { lt } from 'drizzle-orm';
import type { ServerArea } from '../area';
import { scheduleRecurringJob } from '../jobs/recurringJob';
import { registerAssociationFiles } from './associationFiles';
import { listPasskeys } from './queries';
import { registerPasskeyRoutes } from './routes';
import { passkeyChallenges, passkeys } from './tables';

export const passkeysArea: ServerArea = {
  registerRoutes(app, context) {
    registerPasskeyRoutes(app, context);
    registerAssociationFiles(app, context.settings);
  },
  exportSections: [
    {
      name: 'passkeys',
      tables: [passkeys],
      async *readBatches(context, userId) {
        yield await listPasskeys(context, userId);
      },
    },
  ],
  unexportedTables: [passkeyChallenges],
  startJobs: (context) =>
    scheduleRecurringJob(context, 'delete-expired-passkey-challenges', '25 * * * *', () =>
      context.db
        .delete(passkeyChallenges)
        .where(lt(passkeyChallenges.expiresAt, new Date(context.getNowMs()))),
    ),
};
