import type { ServerArea } from '../area';
import { readAllPages } from '../social/paging';
import { registerConversationRoutes } from './conversationRoutes';
import { listOwnListings } from './listingQueries';
import { registerListingRoutes } from './listingRoutes';
import { listMessages } from './messages';
import { conversations, listings, messages } from './tables';

export const marketArea: ServerArea = {
  async registerRoutes(app, context) {
    await registerListingRoutes(app, context);
    registerConversationRoutes(app, context);
  },
  exportSections: [
    {
      name: 'listings',
      tables: [listings],
      readBatches: (context, userId) =>
        readAllPages('listings', (cursor?: number) => listOwnListings(context, userId, cursor)),
    },
    {
      name: 'messages',
      tables: [conversations, messages],
      readBatches: (context, userId) =>
        readAllPages('messages', (cursor?: number) => listMessages(context, userId, { cursor })),
    },
  ],
};
