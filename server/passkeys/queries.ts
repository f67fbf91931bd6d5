import type { Passkey } from '@aydede/core/passkeys';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { passkeys, type PasskeyRow } from './tables';

export function toPasskey({ keyring }: ServerContext, row: PasskeyRow): Passkey {
  return {
    id: row.id,
    name: keyring.userDataCipher.decryptJson(row.id, row.name),
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  };
}

export function listPasskeyRows({ db }: ServerContext, userId: string): Promise<PasskeyRow[]> {
  return db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);
}

export async function listPasskeys(context: ServerContext, userId: string): Promise<Passkey[]> {
  return (await listPasskeyRows(context, userId)).map((row) => toPasskey(context, row));
}

/** Does nothing unless `passkeyId` belongs to `userId`, so the request can be repeated. */
export async function deletePasskey(
  { db }: ServerContext,
  userId: string,
  passkeyId: string,
): Promise<void> {
  await db.delete(passkeys).where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)));
}
