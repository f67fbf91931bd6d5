import {
  MAX_PASSKEYS,
  type CreationOptions,
  type NewPasskey,
  type Passkey,
  type RegistrationCredential,
} from '@aydede/core/passkeys';
import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { getUser, lockUser } from '../users/queries';
import { CHALLENGE_TTL_MS, consumeChallenge, createChallenge } from './challenges';
import { listPasskeyRows, toPasskey } from './queries';
import { getRelyingParty } from './relyingParty';
import { passkeys } from './tables';

const COSE_ALGORITHMS = { ES256: -7, RS256: -257 };

function enforcePasskeyLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEYS)
    throw new HttpError(
      409,
      'too_many_passkeys',
      `An account has at most ${MAX_PASSKEYS} passkeys`,
    );
}

export async function createRegistrationOptions(
  context: ServerContext,
  userId: string,
): Promise<CreationOptions> {
  const { email, displayName } = await getUser(context, userId);
  const rows = await listPasskeyRows(context, userId);
  enforcePasskeyLimit(rows.length);
  return {
    challenge: await createChallenge(context, `registration:${userId}`),
    rp: { id: getRelyingParty(context.settings).id, name: 'Aydede' },
    user: {
      id: Buffer.from(userId).toString('base64url'),
      name: email,
      displayName: displayName || email,
    },
    pubKeyCredParams: Object.values(COSE_ALGORITHMS).map((alg) => ({ type: 'public-key', alg })),
    timeout: CHALLENGE_TTL_MS,
    excludeCredentials: rows.map((row) => ({ type: 'public-key', id: row.credentialId })),
    // A resident key lets the user sign in without typing an address.
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
  };
}

/** Verifying a certificate chain would fetch revocation lists from URLs that the client chose. */
async function hasCertificateChain({ response }: RegistrationCredential): Promise<boolean> {
  const { decodeAttestationObject, isoBase64URL } = await import('@simplewebauthn/server/helpers');
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const format = attestation.get('fmt');
  const isSelfAttested = format === 'packed' && !attestation.get('attStmt').get('x5c');
  return format !== 'none' && !isSelfAttested;
}

async function verifyRegistration(
  context: ServerContext,
  userId: string,
  credential: RegistrationCredential,
) {
  if (await hasCertificateChain(credential)) return undefined;
  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  const relyingParty = getRelyingParty(context.settings);
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { ...credential, clientExtensionResults: {} },
    expectedChallenge: (challenge) =>
      consumeChallenge(context, `registration:${userId}`, challenge),
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
    supportedAlgorithmIDs: Object.values(COSE_ALGORITHMS),
  });
  return registrationInfo?.credential;
}

export async function registerPasskey(
  context: ServerContext,
  userId: string,
  { name, credential }: NewPasskey,
): Promise<Passkey> {
  const verified = await verifyRegistration(context, userId, credential).catch(() => undefined);
  if (verified?.id !== credential.id)
    throw new HttpError(400, 'passkey_rejected', 'credential failed verification');
  const id = nanoid();
  return context.db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    enforcePasskeyLimit(await transaction.$count(passkeys, eq(passkeys.userId, userId)));
    const [row] = await transaction
      .insert(passkeys)
      .values({
        id,
        userId,
        credentialId: verified.id,
        publicKey: Buffer.from(verified.publicKey),
        signatureCount: verified.counter,
        name: context.keyring.userDataCipher.encryptJson(id, name),
        createdAt: new Date(context.getNowMs()),
      })
      .onConflictDoNothing()
      .returning();
    if (!row) throw new HttpError(409, 'passkey_rejected', 'credential.id is already registered');
    return toPasskey(context, row);
  });
}
