import { eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { users } from '../users/tables';

/** Call before locking `images` rows: account deletion locks in that order, so none can deadlock. */
export async function lockMeters(transaction: Database, userIds: string[]): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Adds `byteCount`, which can be negative, to the user's meter and returns the new total. */
export async function addToMeter(
  transaction: Database,
  userId: string,
  byteCount: number,
): Promise<number> {
  const [user] = await transaction
    .update(users)
    .set({ storageUsedBytes: sql`${users.storageUsedBytes} + ${byteCount}` })
    .where(eq(users.id, userId))
    .returning({ storageUsedBytes: users.storageUsedBytes });
  return user?.storageUsedBytes ?? 0;
}

export function sumByteCounts(rows: readonly { byteCount: number }[]): number {
  return rows.reduce((sum, { byteCount }) => sum + byteCount, 0);
}
