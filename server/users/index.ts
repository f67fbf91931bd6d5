import { userSchema, userUpdateSchema } from '@aydede/core/auth';
import type { ServerArea } from '../area';
import { listBabies } from '../babies/queries';
import { getUser, updateUser } from './queries';

export const usersArea: ServerArea = {
  registerRoutes(app, context) {
    app.get('/me', { schema: { response: { 200: userSchema } } }, ({ userId }) =>
      getUser(context, userId),
    );

    app.patch(
      '/me',
      { schema: { body: userUpdateSchema, response: { 200: userSchema } } },
      async ({ userId, body }) => {
        const user = await updateUser(context, userId, body);
        context.realtime.publish([userId], { type: 'account.changed' });
        if (body.displayName) {
          const members = (await listBabies(context, userId)).flatMap((baby) => baby.members);
          context.realtime.publish(
            members.map((member) => member.userId),
            { type: 'babies.changed' },
          );
        }
        return user;
      },
    );
  },
};
