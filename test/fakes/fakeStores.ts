import 'reflect-metadata';
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { PREMIUM_PRODUCT_ID } from '@aydede/core/billing';
import { DAY_MS } from '@aydede/core/time';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const APP_ID = 'app.aydede';
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function createCertificate({ name, issuer, oid, isAuthority = true, validDays = 365 }) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(Date.now() - 365 * DAY_MS),
    notAfter: new Date(Date.now() + validDays * DAY_MS),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { name, privateKey, base64: certificate.toString('base64') };
}

/** Signs like the App Store, with a new certificate chain. `overrides` makes the chain defective. */
export async function createFakeAppStore(overrides = {}) {
  const root = overrides.root ?? (await createCertificate({ name: 'Root' }));
  const intermediate = await createCertificate({
    name: 'Intermediate',
    issuer: root,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    name: 'Leaf',
    issuer: intermediate,
    oid: '1.2.840.113635.100.6.11.1',
    isAuthority: false,
    ...overrides.leaf,
  });
  const x5c = [leaf.base64, intermediate.base64, root.base64];
  const signPayload = (payload) =>
    new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);
  return {
    root,
    signPayload,
    environment: { APP_STORE_ROOT_CERT: root.base64 },
    signPurchase: async (storeAccountId, fields = {}) => ({
      store: 'appStore',
      signedData: await signPayload({
        transactionId: randomUUID(),
        bundleId: APP_ID,
        environment: 'Production',
        productId: PREMIUM_PRODUCT_ID,
        appAccountToken: storeAccountId,
        purchaseDate: Date.now(),
        expiresDate: Date.now() + 30 * DAY_MS,
        ...fields,
      }),
    }),
  };
}

/** Signs like Google Play, with a new licence key. */
export function createFakeGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    environment: {
      GOOGLE_PLAY_PUBLIC_KEY: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    },
    async signPurchase(storeAccountId, fields = {}) {
      const signedData = JSON.stringify({
        packageName: APP_ID,
        productId: PREMIUM_PRODUCT_ID,
        purchaseTime: Date.now(),
        purchaseState: 0,
        purchaseToken: randomUUID(),
        obfuscatedAccountId: storeAccountId,
        ...fields,
      });
      const signature = sign('RSA-SHA1', Buffer.from(signedData), privateKey).toString('base64');
      return { store: 'googlePlay', signedData, signature };
    },
  };
}
