import { Readable } from 'node:stream';
import { userSchema } from '@aydede/core/auth';
import { EXPORT_FILES, type ExportFile } from '@aydede/core/export';
import { HOUR_MS } from '@aydede/core/time';
import { lt } from 'drizzle-orm';
import type { ServerArea } from '../area';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { scheduleRecurringJob } from '../jobs/recurringJob';
import { enforceRateLimit } from '../rateLimits/rateLimit';
import { getUser } from '../users/queries';
import { deleteAccount } from './deleteAccount';
import { BABY_EXPORT_SECTIONS } from './exportSections';
import { generateCareLogCsv, generateJsonExport } from './exportStreams';
import { deletedAccountTokens } from './tables';

const EXPORTS_PER_USER = { name: 'exports-per-user', maxHits: 30, windowMs: HOUR_MS };

function registerExportRoute(
  app: App,
  context: ServerContext,
  file: ExportFile,
  generateChunks: (context: ServerContext, userId: string) => AsyncIterable<string>,
): void {
  app.get(file.path, async ({ userId }, reply) => {
    await enforceRateLimit(context, EXPORTS_PER_USER, userId);
    return reply
      .type(`${file.mimeType}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="aydede.${file.extension}"`)
      .header('cache-control', 'no-store')
      .send(Readable.from(generateChunks(context, userId), { highWaterMark: 1 }));
  });
}

export const accountArea: ServerArea = {
  exportSections: BABY_EXPORT_SECTIONS,
  unexportedTables: [deletedAccountTokens],
  registerRoutes(app, context) {
    registerExportRoute(app, context, EXPORT_FILES.json, generateJsonExport);
    registerExportRoute(app, context, EXPORT_FILES.csv, generateCareLogCsv);
    app.delete('/me', { schema: { response: { 200: userSchema } } }, async ({ userId }) => {
      const user = await getUser(context, userId);
      await deleteAccount(context, userId);
      return user;
    });
  },
  startJobs: (context) =>
    scheduleRecurringJob(context, 'delete-expired-account-tokens', '40 3 * * *', () =>
      context.db
        .delete(deletedAccountTokens)
        .where(lt(deletedAccountTokens.expiresAt, new Date(context.getNowMs()))),
    ),
};
