import { DEFAULT_TIME_ZONE } from '@aydede/core/auth';
import { HOUR_MS } from '@aydede/core/time';
import { listMentorships, saveMentor } from '@aydede/server/community/mentors';
import { createReply, createThread } from '@aydede/server/community/postCommands';
import type { ServerContext } from '@aydede/server/context';
import { findOrCreateUser, updateUser } from '@aydede/server/users/queries';
import { seedListings, type DemoMemberIds } from './listings';
import type { DemoFamily } from './seedRecords';

const GROUP_ID = '3-6';

interface DemoPost {
  author: keyof DemoMemberIds;
  hoursAgo: number;
  body: string;
  anonymous?: boolean;
}

const DEMO_THREADS: DemoPost[][] = [
  [
    {
      author: 'selin',
      hoursAgo: 50,
      anonymous: true,
      body: 'Haftaya işe dönüyorum ve içim hiç rahat değil. Siz ilk günleri nasıl atlattınız?',
    },
    {
      author: 'zeynep',
      hoursAgo: 48,
      body: 'İlk hafta yarım gün başlamak bize çok iyi gelmişti. Böyle hissetmeniz çok doğal.',
    },
    { author: 'selin', hoursAgo: 47, body: 'Çok teşekkürler, yöneticimle konuşacağım.' },
  ],
  [
    {
      author: 'elif',
      hoursAgo: 20,
      body: 'Defne yüzüstü durmaktan hemen sıkılıyor. Sizde işe yarayan bir oyun var mı?',
    },
    {
      author: 'zeynep',
      hoursAgo: 6,
      body: 'Karşısına uzanıp şarkı söylüyordum. Kırılmaz bebek aynasına da bayılmıştı.',
    },
  ],
  [
    {
      author: 'selin',
      hoursAgo: 2,
      body: 'Bebekle ilk uzun yolculuğumuza çıkıyoruz. Çantada mutlaka ne olsun?',
    },
  ],
];

async function seedMember(context: ServerContext, displayName: string): Promise<string> {
  const email = `${displayName.toLowerCase()}@example.com`;
  const { id } = await findOrCreateUser(context, {
    email,
    language: 'tr',
    timeZone: DEFAULT_TIME_ZONE,
  });
  await updateUser(context, id, { displayName });
  return id;
}

async function seedThread(
  context: ServerContext,
  memberIds: DemoMemberIds,
  posts: DemoPost[],
): Promise<void> {
  let threadId: string | undefined;
  for (const { author, hoursAgo, body, anonymous = false } of posts) {
    const pastContext = { ...context, getNowMs: () => context.getNowMs() - hoursAgo * HOUR_MS };
    const request = { body, anonymous };
    if (threadId) await createReply(pastContext, memberIds[author], threadId, request);
    else threadId = (await createThread(pastContext, memberIds[author], GROUP_ID, request)).id;
  }
}

/** Seeds threads and listings once; a later call leaves them as the developer changed them. */
export async function seedCommunity(
  context: ServerContext,
  { ownerId }: DemoFamily,
): Promise<void> {
  const memberIds = {
    elif: ownerId,
    zeynep: await seedMember(context, 'Zeynep'),
    selin: await seedMember(context, 'Selin'),
  };
  if ((await listMentorships(context, memberIds.zeynep)).length > 0) return;
  await saveMentor(
    context,
    memberIds.zeynep,
    GROUP_ID,
    'İki çocuk annesi. Uyku düzeni ve işe dönüş.',
  );
  for (const posts of DEMO_THREADS) await seedThread(context, memberIds, posts);
  await seedListings(context, memberIds);
}
