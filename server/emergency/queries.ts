import type { EmergencyCard, EmergencyCardUpdate, PublicCard } from '@aydede/core/emergency';
import { getLocalDate } from '@aydede/core/time';
import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { decryptBabyProfile, type BabyAccess, type BabyCipher } from '../babies/access';
import { babies, memberships } from '../babies/tables';
import type { ServerContext } from '../context';
import { listRecords } from '../sync/queries';
import { emergencyCards } from './tables';

const TOKEN_LENGTH = 22;

type StoredCard = Omit<EmergencyCard, 'babyId' | 'url'>;

const EMPTY_CARD: StoredCard = {
  bloodType: null,
  allergies: '',
  meds: '',
  contactsText: '',
  enabled: false,
  publicToken: null,
};

const getRowId = (babyId: string) => `emergency-card/${babyId}`;
const hashToken = ({ keyring }: ServerContext, token: string) =>
  keyring.hashValue('emergency-token', token);

function toEmergencyCard(
  { settings }: ServerContext,
  babyId: string,
  card: StoredCard,
): EmergencyCard {
  return {
    ...card,
    babyId,
    url: card.publicToken && `${settings.PUBLIC_URL}/card/${card.publicToken}`,
  };
}

async function readStoredCard(
  db: Pick<ServerContext['db'], 'select'>,
  { babyId, cipher }: BabyCipher,
): Promise<StoredCard> {
  const [row] = await db.select().from(emergencyCards).where(eq(emergencyCards.babyId, babyId));
  return row ? cipher.decryptJson(getRowId(babyId), row.payload) : EMPTY_CARD;
}

export async function getCard(context: ServerContext, access: BabyCipher): Promise<EmergencyCard> {
  return toEmergencyCard(context, access.babyId, await readStoredCard(context.db, access));
}

/** Disabling also replaces the token, so that old QR codes stay invalid after re-enabling. */
export async function updateCard(
  context: ServerContext,
  access: BabyAccess,
  update: EmergencyCardUpdate,
  { shouldReplaceToken = false } = {},
): Promise<EmergencyCard> {
  const { babyId, cipher, memberIds } = access;
  const card = await context.db.transaction(async (transaction) => {
    // The row lock prevents a concurrent update from restoring a replaced token.
    await transaction
      .select({ id: babies.id })
      .from(babies)
      .where(eq(babies.id, babyId))
      .for('no key update');
    const stored = await readStoredCard(transaction, access);
    const isDisabling = stored.enabled && update.enabled === false;
    const retainedToken = shouldReplaceToken || isDisabling ? null : stored.publicToken;
    const updated = { ...stored, ...update, publicToken: retainedToken ?? nanoid(TOKEN_LENGTH) };
    const columns = {
      tokenHash: hashToken(context, updated.publicToken),
      payload: cipher.encryptJson(getRowId(babyId), updated),
    };
    await transaction
      .insert(emergencyCards)
      .values({ babyId, ...columns })
      .onConflictDoUpdate({ target: emergencyCards.babyId, set: columns });
    return updated;
  });
  context.realtime.publish(memberIds, { type: 'babies.changed' });
  return toEmergencyCard(context, babyId, card);
}

/** Lists the saved cards of the babies of which `userId` is a member. */
export async function listCards(context: ServerContext, userId: string): Promise<EmergencyCard[]> {
  const rows = await context.db
    .select({ babyId: babies.id, wrappedKey: babies.wrappedKey, payload: emergencyCards.payload })
    .from(emergencyCards)
    .innerJoin(babies, eq(babies.id, emergencyCards.babyId))
    .innerJoin(memberships, eq(memberships.babyId, babies.id))
    .where(eq(memberships.userId, userId));
  return rows.map(({ babyId, wrappedKey, payload }) => {
    const cipher = context.keyring.getBabyCipher(babyId, wrappedKey);
    return toEmergencyCard(context, babyId, cipher.decryptJson(getRowId(babyId), payload));
  });
}

/** Returns null if `token` is unknown or its card is disabled. */
export async function findPublicCard(
  context: ServerContext,
  token: string,
): Promise<PublicCard | null> {
  const [row] = await context.db
    .select({ baby: babies, payload: emergencyCards.payload })
    .from(emergencyCards)
    .innerJoin(babies, eq(babies.id, emergencyCards.babyId))
    .where(eq(emergencyCards.tokenHash, hashToken(context, token)));
  if (!row) return null;
  const babyId = row.baby.id;
  const cipher = context.keyring.getBabyCipher(babyId, row.baby.wrappedKey);
  const details = cipher.decryptJson<StoredCard>(getRowId(babyId), row.payload);
  if (!details.enabled) return null;

  const profile = decryptBabyProfile({ babyId, cipher, profile: row.baby.profile });
  const [allergies, medications] = await Promise.all([
    listRecords(context, { babyId, cipher }, 'allergy'),
    listRecords(context, { babyId, cipher }, 'medication'),
  ]);
  return {
    profile,
    details,
    allergies,
    medications,
    today: getLocalDate(context.getNowMs(), profile.timeZone),
  };
}
