import { MAX_PASSKEYS } from '@aydede/core/passkeys';
import { describe, expect, it } from 'vitest';
import { createFakeAuthenticator } from '../../../test/fakes/fakeAuthenticator';
import { getSuccessBody } from '../../../test/support/apiClient';
import { setUpTestServer } from '../../../test/support/serverFixture';
import { CHALLENGE_TTL_MS } from '../challenges';

const RP_ID = 'aydede.example';
const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await setUpTestServer({
  environment: {
    PUBLIC_URL: `https://${RP_ID}`,
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});

async function registerPasskey(user, authenticator, challengeOwner = user) {
  const { body: options } = await challengeOwner.api.post('/me/passkeys/options');
  const credential = authenticator.createAttestation(options);
  return user.api.post('/me/passkeys', { name: 'iPhone', credential });
}

async function createPasskeyUser() {
  const user = await server.createUser();
  const authenticator = createFakeAuthenticator(RP_ID);
  return {
    user,
    authenticator,
    passkey: getSuccessBody(await registerPasskey(user, authenticator)),
  };
}

async function createAssertion(authenticator, overrides = {}) {
  const { body: options } = await server.api.post('/auth/passkey/options');
  return authenticator.createAssertion({ ...options, ...overrides });
}

const sendAssertion = (credential) => server.api.post('/auth/passkey', { credential });
const signIn = async (authenticator, overrides) =>
  sendAssertion(await createAssertion(authenticator, overrides));

describe('signing in', () => {
  it('needs no email address', async () => {
    const { user, authenticator } = await createPasskeyUser();
    expect((await signIn(authenticator)).body.user.id).toBe(user.id);
  });

  it('accepts the origin of the Android app', async () => {
    const { authenticator } = await createPasskeyUser();
    const origin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;
    expect((await signIn(authenticator, { origin })).status).toBe(200);
  });

  it('accepts a challenge once, also from concurrent requests', async () => {
    const assertion = await createAssertion((await createPasskeyUser()).authenticator);
    const replies = await Promise.all([1, 2, 3].map(() => sendAssertion(assertion)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('refuses an expired challenge', async () => {
    const assertion = await createAssertion((await createPasskeyUser()).authenticator);
    server.clock.offsetMs = CHALLENGE_TTL_MS;
    expect((await sendAssertion(assertion)).body.code).toBe('invalid_passkey');
  });

  it.each([
    ['another origin', { origin: 'https://other.example' }],
    ['a challenge that the server did not issue', { challenge: 'AAAA' }],
    ['no user verification', { isUserVerified: false }],
  ])('refuses an assertion with %s', async (_description, overrides) => {
    const { authenticator } = await createPasskeyUser();
    expect((await signIn(authenticator, overrides)).body.code).toBe('invalid_passkey');
  });

  it('refuses a signature by another key', async () => {
    const { credentialId } = (await createPasskeyUser()).authenticator;
    const { body } = await signIn(createFakeAuthenticator(RP_ID, credentialId));
    expect(body.code).toBe('invalid_passkey');
  });

  it('refuses a removed passkey', async () => {
    const { user, authenticator, passkey } = await createPasskeyUser();
    await user.api.delete(`/me/passkeys/${passkey.id}`);
    expect((await signIn(authenticator)).body.code).toBe('invalid_passkey');
  });

  it("refuses a deleted account's passkey", async () => {
    const { user, authenticator } = await createPasskeyUser();
    await user.api.delete('/me');
    expect((await signIn(authenticator)).body.code).toBe('invalid_passkey');
  });
});

describe('managing passkeys', () => {
  it('lists the device name and the last use', async () => {
    const { user, authenticator, passkey } = await createPasskeyUser();
    await signIn(authenticator);
    expect((await user.api.get('/me/passkeys')).body.passkeys).toEqual([
      { ...passkey, name: 'iPhone', lastUsedAt: expect.any(String) },
    ]);
  });

  it("does not remove another user's passkey", async () => {
    const { user, passkey } = await createPasskeyUser();
    await (await server.createUser()).api.delete(`/me/passkeys/${passkey.id}`);
    expect((await user.api.get('/me/passkeys')).body.passkeys).toHaveLength(1);
  });

  it("refuses another user's registration challenge", async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const { body } = await registerPasskey(user, createFakeAuthenticator(RP_ID), otherUser);
    expect(body.code).toBe('passkey_rejected');
  });

  it('refuses a credential id that another user has registered', async () => {
    const { authenticator } = await createPasskeyUser();
    expect((await registerPasskey(await server.createUser(), authenticator)).status).toBe(409);
  });

  it('limits the number of passkeys', async () => {
    const user = await server.createUser();
    for (let index = 0; index < MAX_PASSKEYS; index++)
      getSuccessBody(await registerPasskey(user, createFakeAuthenticator(RP_ID)));
    expect((await user.api.post('/me/passkeys/options')).body.code).toBe('too_many_passkeys');
  });
});

describe('association files', () => {
  it('names the iOS app', async () => {
    const { body } = await server.api.get('/.well-known/apple-app-site-association');
    expect(body).toEqual({ webcredentials: { apps: ['ABCDE12345.app.aydede'] } });
  });

  it('names the Android app and its signing certificate', async () => {
    const { body } = await server.api.get('/.well-known/assetlinks.json');
    expect(body).toMatchObject([
      { target: { package_name: 'app.aydede', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});
