import { idParamsSchema, resourceIdSchema } from '@aydede/core/fields';
import {
  newPhotoSchema,
  photoDetailsSchema,
  photoPageSchema,
  photoSchema,
} from '@aydede/core/photos';
import { z } from 'zod';
import { requireMember } from '../babies/access';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { fileFieldSchema, registerUploadRoutes } from '../images/multipart';
import { addPhoto } from './addPhoto';
import { deletePhoto, getPhoto, listPhotos, requirePhotoAccess, updatePhoto } from './queries';

const uploadSchema = newPhotoSchema.extend(fileFieldSchema.shape);
const photoQuerySchema = z.object({ cursor: resourceIdSchema.optional() });

export async function registerPhotoRoutes(app: App, context: ServerContext): Promise<void> {
  const response = { 200: photoSchema };

  await registerUploadRoutes(app, context, (scope) =>
    scope.post(
      '/photos',
      { schema: { consumes: ['multipart/form-data'], body: uploadSchema, response } },
      ({ userId, body }) => addPhoto(context, userId, body),
    ),
  );

  app.get(
    '/babies/:id/photos',
    {
      schema: {
        params: idParamsSchema,
        querystring: photoQuerySchema,
        response: { 200: photoPageSchema },
      },
    },
    async ({ userId, params, query }) =>
      listPhotos(context, await requireMember(context, userId, params.id), query.cursor),
  );

  app.put(
    '/photos/:id',
    { schema: { params: idParamsSchema, body: photoDetailsSchema, response } },
    async ({ userId, params, body }) => {
      const access = await requirePhotoAccess(context, userId, params.id);
      await updatePhoto(context, access, params.id, body);
      return getPhoto(context, access, params.id);
    },
  );

  app.delete(
    '/photos/:id',
    { schema: { params: idParamsSchema } },
    async ({ userId, params }, reply) => {
      await deletePhoto(context, await requirePhotoAccess(context, userId, params.id), params.id);
      return reply.status(204).send();
    },
  );
}
