import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };

const hashSha256 = (data) => createHash('sha256').update(data).digest();
const encodeBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

/** Encodes a P-256 key with the COSE labels kty, alg, crv, x and y. */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** A WebAuthn authenticator with one passkey. Like a synced passkey, its counter stays at 0. */
export function createFakeAuthenticator(rpId, credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = encodeBase64Url(credentialId);
  const createCredential = (response) => ({ id, rawId: id, type: 'public-key', response });
  const createClientData = (type, { challenge, origin = `https://${rpId}` }) =>
    JSON.stringify({ type, challenge, origin });
  const createAuthenticatorData = (flags) =>
    Buffer.concat([hashSha256(rpId), Buffer.of(FLAGS.userPresent | flags), Buffer.alloc(4)]);

  return {
    credentialId,
    createAttestation(options) {
      const aaguid = Buffer.alloc(16);
      const authData = Buffer.concat([
        createAuthenticatorData(FLAGS.userVerified | FLAGS.hasCredential),
        aaguid,
        Buffer.of(0, credentialId.length),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      return createCredential({
        clientDataJSON: encodeBase64Url(createClientData('webauthn.create', options)),
        attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
      });
    },
    createAssertion({ isUserVerified = true, ...options }) {
      const clientData = createClientData('webauthn.get', options);
      const authenticatorData = createAuthenticatorData(isUserVerified ? FLAGS.userVerified : 0);
      const signedBytes = Buffer.concat([authenticatorData, hashSha256(clientData)]);
      return createCredential({
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(sign('sha256', signedBytes, privateKey)),
      });
    },
  };
}
