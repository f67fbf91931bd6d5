import { emailSchema } from '@aydede/core/auth';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { getUser } from '../users/queries';

export async function isModerator(context: ServerContext, userId: string): Promise<boolean> {
  const { email } = await getUser(context, userId);
  return context.settings.MODERATOR_EMAILS.some(
    (address) => emailSchema.safeParse(address).data === email,
  );
}

export async function requireModerator(context: ServerContext, userId: string): Promise<void> {
  if (!(await isModerator(context, userId)))
    throw new HttpError(403, 'not_moderator', 'The user is not listed in MODERATOR_EMAILS');
}
