import { and, desc, eq, lt } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import type { ExportSection } from '../area';
import type { BabyAccess } from '../babies/access';
import { babies } from '../babies/tables';
import type { ServerContext } from '../context';
import { aiRequests, type AiRequestKind } from './tables';

const EXPORT_BATCH_SIZE = 200;

export interface AiRequest<Output> {
  id: string;
  sequence: number;
  babyId: string;
  kind: AiRequestKind;
  createdAt: string;
  input: string;
  output: Output;
}

type Payload<Output> = Pick<AiRequest<Output>, 'input' | 'output'>;

/** A history is private to the user who asked, so every filter has a `userId`. */
interface AiRequestFilter {
  userId: string;
  babyId?: string;
  kind?: AiRequestKind;
  beforeSequence?: number;
}

function buildCondition({ userId, babyId, kind, beforeSequence }: AiRequestFilter) {
  return and(
    eq(aiRequests.userId, userId),
    babyId === undefined ? undefined : eq(aiRequests.babyId, babyId),
    kind === undefined ? undefined : eq(aiRequests.kind, kind),
    beforeSequence === undefined ? undefined : lt(aiRequests.sequence, beforeSequence),
  );
}

/** Stores a request with its JSON-serializable `output` and returns its id. */
export async function saveAiRequest<Output>(
  { db, getNowMs }: ServerContext,
  { babyId, cipher }: Pick<BabyAccess, 'babyId' | 'cipher'>,
  { userId, kind, input, output }: { userId: string; kind: AiRequestKind } & Payload<Output>,
): Promise<string> {
  const id = nanoid();
  const payload = cipher.encryptJson(id, { input, output });
  await db
    .insert(aiRequests)
    .values({ id, userId, babyId, kind, payload, createdAt: new Date(getNowMs()) });
  return id;
}

/** Lists up to `limit` requests, newest first. */
export async function listAiRequests<Output>(
  { db, keyring }: ServerContext,
  filter: AiRequestFilter,
  limit: number,
): Promise<AiRequest<Output>[]> {
  const rows = await db
    .select({ request: aiRequests, wrappedKey: babies.wrappedKey })
    .from(aiRequests)
    .innerJoin(babies, eq(babies.id, aiRequests.babyId))
    .where(buildCondition(filter))
    .orderBy(desc(aiRequests.sequence))
    .limit(limit);
  return rows.map(
    ({ request: { id, sequence, babyId, kind, createdAt, payload }, wrappedKey }) => ({
      id,
      sequence,
      babyId,
      kind,
      createdAt: createdAt.toISOString(),
      ...keyring.getBabyCipher(babyId, wrappedKey).decryptJson<Payload<Output>>(id, payload),
    }),
  );
}

export async function deleteAiRequests(
  { db }: ServerContext,
  filter: AiRequestFilter,
): Promise<void> {
  await db.delete(aiRequests).where(buildCondition(filter));
}

export const aiRequestsExportSection: ExportSection = {
  name: 'aiRequests',
  tables: [aiRequests],
  async *readBatches(context, userId) {
    let batch = await listAiRequests(context, { userId }, EXPORT_BATCH_SIZE);
    while (batch.length > 0) {
      yield batch;
      const beforeSequence = batch.at(-1)?.sequence;
      batch = await listAiRequests(context, { userId, beforeSequence }, EXPORT_BATCH_SIZE);
    }
  },
};
