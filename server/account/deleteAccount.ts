import { eq } from 'drizzle-orm';
import { runDeletionCleanup } from '../area';
import { signInCodes } from '../auth/tables';
import { listBabies } from '../babies/queries';
import type { ServerContext } from '../context';
import { lockUser } from '../users/queries';
import { users } from '../users/tables';
import { recordDeletedAccountTokens } from './deletedAccountTokens';

/** Deletes the user's row; foreign keys cascade to the owned babies and to all other data. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const members = (await listBabies(context, userId)).flatMap((baby) => baby.members);
  await context.db.transaction(async (transaction) => {
    const { emailHash } = await lockUser(transaction, userId);
    await recordDeletedAccountTokens(transaction, userId);
    await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
    await transaction.delete(users).where(eq(users.id, userId));
  });
  context.realtime.disconnect(userId);
  context.realtime.publish(
    members.map((member) => member.userId).filter((memberId) => memberId !== userId),
    { type: 'babies.changed' },
  );
  await runDeletionCleanup(context);
}
