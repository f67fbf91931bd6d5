import { DEFAULT_TIME_ZONE } from '@aydede/core/auth';
import { addDaysToDate, getLocalDate, toEpochMs } from '@aydede/core/time';
import { requireMember } from '@aydede/server/babies/access';
import { getBaby, insertBaby } from '@aydede/server/babies/queries';
import type { ServerContext } from '@aydede/server/context';
import { createInvite, redeemInvite } from '@aydede/server/sharing/invites';
import { findOrCreateUser, updateUser } from '@aydede/server/users/queries';
import { generateCareHistory } from './careHistory';
import { seedCommunity } from './community';
import { seedGrowth } from './growth';
import { seedHealth } from './health';
import { seedPhotos } from './photos';
import { seedRecords, type DemoFamily } from './seedRecords';

export const DEMO_LOGINS = {
  owner: { email: 'elif@example.com', displayName: 'Elif' },
  carer: { email: 'mert@example.com', displayName: 'Mert' },
};

const DEMO_BABY_ID = 'demo-defne';
const DEMO_AGE_DAYS = 168;

async function seedUser(
  context: ServerContext,
  { email, displayName }: typeof DEMO_LOGINS.owner,
): Promise<string> {
  const user = await findOrCreateUser(context, {
    email,
    language: 'tr',
    timeZone: DEFAULT_TIME_ZONE,
  });
  if (!user.displayName) await updateUser(context, user.id, { displayName });
  return user.id;
}

async function seedCareEvents(
  context: ServerContext,
  { baby, ownerId, carerId }: DemoFamily,
): Promise<void> {
  const { birthDate, timeZone } = baby;
  const events = generateCareHistory({
    startMs: toEpochMs(birthDate, '14:00', timeZone),
    endMs: context.getNowMs(),
    timeZone,
  });
  const changes = events.map((record) => ({ kind: 'careEvent' as const, record }));
  const carerChanges = new Set(
    changes.filter(({ record }, index) => record.type !== 'breast' && index % 5 < 2),
  );
  await seedRecords(context, carerId, baby.id, [...carerChanges]);
  await seedRecords(
    context,
    ownerId,
    baby.id,
    changes.filter((change) => !carerChanges.has(change)),
  );
}

/** Creates the demo family or extends its log to the present. Every step is idempotent. */
export async function seedDemoFamily(context: ServerContext): Promise<DemoFamily> {
  const ownerId = await seedUser(context, DEMO_LOGINS.owner);
  const carerId = await seedUser(context, DEMO_LOGINS.carer);
  await insertBaby(context, ownerId, DEMO_BABY_ID, {
    name: 'Defne',
    sex: 'f',
    birthDate: addDaysToDate(getLocalDate(context.getNowMs(), DEFAULT_TIME_ZONE), -DEMO_AGE_DAYS),
    birthWeightKg: 3.25,
    birthLengthCm: 49.5,
    timeZone: DEFAULT_TIME_ZONE,
  });
  const access = await requireMember(context, ownerId, DEMO_BABY_ID);
  if (access.memberIds.length === 1)
    await redeemInvite(context, carerId, (await createInvite(context, access)).code);

  const family = { baby: await getBaby(context, ownerId, DEMO_BABY_ID), ownerId, carerId };
  for (const seedArea of [seedCareEvents, seedGrowth, seedHealth, seedPhotos, seedCommunity]) {
    await seedArea(context, family);
  }
  return family;
}
