import type { Account } from '../account';
import { endSession } from '../auth/session';

/**
 * Deletes the account on the server, then this phone's copy. If the reply is lost, the next token
 * renewal reports the deletion and removes the copy.
 */
export async function deleteAccount({ api }: Account): Promise<void> {
  await api.delete('/me');
  await endSession('deleted');
}
