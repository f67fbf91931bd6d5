import { MAX_SYNC_BODY_BYTES, syncReplySchema, syncRequestSchema } from '@aydede/core/sync';
import type { ServerArea } from '../area';
import { syncRecords } from './syncRecords';

export const syncArea: ServerArea = {
  registerRoutes(app, context) {
    app.post(
      '/sync',
      {
        bodyLimit: MAX_SYNC_BODY_BYTES,
        schema: { body: syncRequestSchema, response: { 200: syncReplySchema } },
        // Stored records were validated when written, so the reply skips a second validation.
        serializerCompiler: () => JSON.stringify,
      },
      ({ userId, body }) => syncRecords(context, userId, body),
    );
  },
};
