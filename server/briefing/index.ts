import {
  briefingQuerySchema,
  briefingSchema,
  personaliseRequestSchema,
} from '@aydede/core/briefing';
import { idParamsSchema } from '@aydede/core/fields';
import type { ServerArea } from '../area';
import { requireMember } from '../babies/access';
import { scheduleRecurringJob } from '../jobs/recurringJob';
import { runWithQuota } from '../quotas/quota';
import { createDueBriefings } from './briefingJob';
import { toBriefingReply } from './briefingReply';
import { getDailyBriefing } from './dailyBriefing';
import { briefingsExportSection } from './exportSection';
import { createPersonalisedBriefing, findPersonalisedBriefing } from './personalisedBriefing';
import { briefingRetries } from './tables';

export const briefingArea: ServerArea = {
  exportSections: [briefingsExportSection],
  unexportedTables: [briefingRetries],

  startJobs: (context) =>
    scheduleRecurringJob(context, 'create-due-briefings', '*/5 * * * *', () =>
      createDueBriefings(context),
    ),

  registerRoutes(app, context) {
    const baseSchema = { params: idParamsSchema, response: { 200: briefingSchema } };

    app.get(
      '/babies/:id/briefing',
      { schema: { ...baseSchema, querystring: briefingQuerySchema } },
      async ({ userId, params, query: { language } }) => {
        const access = await requireMember(context, userId, params.id);
        const personalised = await findPersonalisedBriefing(context, access, userId);
        return toBriefingReply(
          params.id,
          personalised?.[language] ?? (await getDailyBriefing(context, access, language)),
        );
      },
    );

    app.post(
      '/babies/:id/briefing/personalise',
      { schema: { ...baseSchema, body: personaliseRequestSchema } },
      async ({ userId, params, body: { focus, language } }) => {
        const access = await requireMember(context, userId, params.id);
        const personalised = await runWithQuota(context, userId, 'briefing', () =>
          createPersonalisedBriefing(context, access, userId, focus),
        );
        return toBriefingReply(params.id, personalised[language]);
      },
    );
  },
};
