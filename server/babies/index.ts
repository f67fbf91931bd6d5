import {
  babyListSchema,
  babyProfileSchema,
  babySchema,
  createBabyProfileSchema,
  newBabySchema,
  type BabyProfile,
} from '@aydede/core/babies';
import { formatIssues, idParamsSchema } from '@aydede/core/fields';
import type { ServerArea } from '../area';
import { HttpError } from '../http/errors';
import { decryptBabyProfile, requireMember, requireOwner } from './access';
import { deleteBaby, getBaby, insertBaby, listBabies, updateBaby } from './queries';

function validateProfile(
  profile: BabyProfile,
  nowMs: number,
  storedBirthDate?: string,
): BabyProfile {
  const result = createBabyProfileSchema(nowMs, storedBirthDate).safeParse(profile);
  if (!result.success)
    throw new HttpError(400, 'invalid_request', formatIssues(result.error.issues));
  return result.data;
}

export const babiesArea: ServerArea = {
  registerRoutes(app, context) {
    const response = { 200: babySchema };

    app.get('/babies', { schema: { response: { 200: babyListSchema } } }, async ({ userId }) => ({
      babies: await listBabies(context, userId),
    }));

    app.post('/babies', { schema: { body: newBabySchema, response } }, async ({ userId, body }) => {
      await insertBaby(context, userId, body.id, validateProfile(body, context.getNowMs()));
      context.realtime.publish([userId], { type: 'babies.changed' });
      return getBaby(context, userId, body.id);
    });

    app.put(
      '/babies/:id',
      { schema: { params: idParamsSchema, body: babyProfileSchema, response } },
      async ({ userId, params, body }) => {
        const access = await requireMember(context, userId, params.id);
        const storedBirthDate = decryptBabyProfile(access).birthDate;
        await updateBaby(
          context,
          access,
          validateProfile(body, context.getNowMs(), storedBirthDate),
        );
        return getBaby(context, userId, params.id);
      },
    );

    app.delete(
      '/babies/:id',
      { schema: { params: idParamsSchema } },
      async ({ userId, params }, reply) => {
        await deleteBaby(context, await requireOwner(context, userId, params.id));
        return reply.status(204).send();
      },
    );
  },
};
