import type { ServerArea } from '../area';
import { MODERATION_EXPORT_SECTIONS } from '../moderation/exportSections';
import { registerModerationRoutes } from '../moderation/routes';
import { readAllPages } from '../social/paging';
import { registerGroupRoutes } from './groupRoutes';
import { listMentorships } from './mentors';
import { listOwnPosts } from './postQueries';
import { registerPostRoutes } from './postRoutes';
import { mentors, posts, threadFollows } from './tables';

export const communityArea: ServerArea = {
  registerRoutes(app, context) {
    registerGroupRoutes(app, context);
    registerPostRoutes(app, context);
    registerModerationRoutes(app, context);
  },
  unexportedTables: [threadFollows],
  exportSections: [
    {
      name: 'posts',
      tables: [posts],
      readBatches: (context, userId) =>
        readAllPages('posts', (cursor?: number) => listOwnPosts(context, userId, cursor)),
    },
    {
      name: 'mentorships',
      tables: [mentors],
      async *readBatches(context, userId) {
        yield await listMentorships(context, userId);
      },
    },
    ...MODERATION_EXPORT_SECTIONS,
  ],
};
