import type { Session } from '@aydede/core/auth';
import type { AuthenticationCredential, RequestOptions } from '@aydede/core/passkeys';
import { eq } from 'drizzle-orm';
import { createSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { CHALLENGE_TTL_MS, consumeChallenge, createChallenge } from './challenges';
import { getRelyingParty } from './relyingParty';
import { passkeys, type PasskeyRow } from './tables';

export async function createSignInOptions(context: ServerContext): Promise<RequestOptions> {
  return {
    challenge: await createChallenge(context, 'sign-in'),
    rpId: getRelyingParty(context.settings).id,
    timeout: CHALLENGE_TTL_MS,
    userVerification: 'required',
  };
}

async function verifyAssertion(
  context: ServerContext,
  passkey: PasskeyRow,
  credential: AuthenticationCredential,
) {
  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const relyingParty = getRelyingParty(context.settings);
  return verifyAuthenticationResponse({
    response: { ...credential, clientExtensionResults: {} },
    expectedChallenge: (challenge) => consumeChallenge(context, 'sign-in', challenge),
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.signatureCount,
    },
  }).catch(() => undefined);
}

export async function signInWithPasskey(
  context: ServerContext,
  credential: AuthenticationCredential,
): Promise<Session> {
  const [passkey] = await context.db
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, credential.id));
  const result = passkey && (await verifyAssertion(context, passkey, credential));
  if (!passkey || !result?.verified)
    throw new HttpError(401, 'invalid_passkey', 'credential is unknown or failed verification');
  await context.db
    .update(passkeys)
    .set({
      signatureCount: result.authenticationInfo.newCounter,
      lastUsedAt: new Date(context.getNowMs()),
    })
    .where(eq(passkeys.id, passkey.id));
  return createSession(context, passkey.userId);
}
