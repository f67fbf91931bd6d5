import { MAX_SYNC_BODY_BYTES, syncReplySchema, syncRequestSchema } from '@aydede/core/sync';
import type { FastifyReply } from 'fastify';
import type { ServerArea } from '../area';
import { serializeSyncReply, type SyncResult } from './serializedChanges';
import { syncRecords } from './syncRecords';

/** Bypasses the response schema, because stored records were validated when written. */
function sendSyncReply(reply: FastifyReply, result: SyncResult): FastifyReply {
  return reply.type('application/json').send(serializeSyncReply(result));
}

export const syncArea: ServerArea = {
  registerRoutes(app, context) {
    app.post(
      '/sync',
      {
        bodyLimit: MAX_SYNC_BODY_BYTES,
        schema: { body: syncRequestSchema, response: { 200: syncReplySchema } },
      },
      async ({ userId, body }, reply) =>
        sendSyncReply(reply, await syncRecords(context, userId, body)),
    );
  },
};
