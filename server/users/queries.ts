import type { User, UserUpdate } from '@aydede/core/auth';
import { getActivePlan, type PlanState } from '@aydede/core/plans';
import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';
import { users, type UserRow } from './tables';

type UserProfile = Pick<User, 'email' | 'displayName'>;

export function decryptProfile(
  { keyring }: ServerContext,
  row: Pick<UserRow, 'id' | 'profile'>,
): UserProfile {
  return keyring.userDataCipher.decryptJson(row.id, row.profile);
}

function requireRow(row: UserRow | undefined): UserRow {
  if (!row) throw new HttpError(401, 'unauthorized', 'The account does not exist');
  return row;
}

export function toPlanState(row: UserRow, nowMs: number): PlanState {
  const endInstants = {
    trialEndsAt: row.trialEndsAt?.toISOString() ?? null,
    premiumEndsAt: row.premiumEndsAt?.toISOString() ?? null,
  };
  return { plan: getActivePlan(endInstants, nowMs), ...endInstants };
}

function toUser(context: ServerContext, row: UserRow): User {
  const { plan, trialEndsAt } = toPlanState(row, context.getNowMs());
  return {
    ...decryptProfile(context, row),
    id: row.id,
    language: row.language,
    timeZone: row.timeZone,
    plan,
    trialEndsAt,
    storageUsedBytes: row.storageUsedBytes,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUserRow(db: Database, userId: string): Promise<UserRow> {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  return requireRow(row);
}

/** Returns the user's row, locked until `transaction` ends. */
export async function lockUser(transaction: Database, userId: string): Promise<UserRow> {
  const [row] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return requireRow(row);
}

export async function getUser(context: ServerContext, userId: string): Promise<User> {
  return toUser(context, await getUserRow(context.db, userId));
}

export async function findOrCreateUser(
  context: ServerContext,
  { email, language, timeZone }: Pick<User, 'email' | 'language' | 'timeZone'>,
): Promise<User> {
  const id = nanoid();
  const emailHash = context.keyring.hashValue('email', email);
  const profile = context.keyring.userDataCipher.encryptJson(id, { email, displayName: '' });
  const [row] = await context.db
    .insert(users)
    .values({ id, emailHash, profile, language, timeZone, createdAt: new Date(context.getNowMs()) })
    // The no-op update makes `returning` yield the existing row.
    .onConflictDoUpdate({ target: users.emailHash, set: { emailHash } })
    .returning();
  return toUser(context, requireRow(row));
}

export async function updateUser(
  context: ServerContext,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  const user = await getUser(context, userId);
  if (Object.keys(update).length === 0) return user;
  const { displayName, ...columns } = update;
  const profile = displayName
    ? context.keyring.userDataCipher.encryptJson(userId, { email: user.email, displayName })
    : undefined;
  const [row] = await context.db
    .update(users)
    .set({ ...columns, profile })
    .where(eq(users.id, userId))
    .returning();
  return toUser(context, requireRow(row));
}
