import { X509Certificate, type KeyObject } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import type { Settings } from '../settings';
import { createInvalidPurchaseError } from './verifiedPurchase';

// Apple's root also certifies developers' own keys. Only these extensions identify the App Store.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

/** `X509Certificate` does not expose custom extensions. */
async function hasExtension(certificate: X509Certificate, oid: string): Promise<boolean> {
  const { getCertificateInfo } = await import('@simplewebauthn/server/helpers');
  const { tbsCertificate } = getCertificateInfo(new Uint8Array(certificate.raw)).parsedCertificate;
  return tbsCertificate.extensions?.some(({ extnID }) => extnID === oid) ?? false;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, epochMs: number): boolean {
  return Date.parse(validFrom) <= epochMs && epochMs <= Date.parse(validTo);
}

/** Returns the key of the JWS's leaf certificate if its `x5c` chain leads to `root`. */
async function getTrustedKey(jws: string, root: X509Certificate): Promise<KeyObject> {
  const [leaf, intermediate] = (decodeProtectedHeader(jws).x5c ?? [])
    .slice(0, 2)
    .map((base64) => new X509Certificate(Buffer.from(base64, 'base64')));
  if (!leaf || !intermediate) throw new Error('x5c has fewer than 2 certificates');
  const signedAtMs = Number(decodeJwt(jws).signedDate);
  const isTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAtMs)) &&
    (await hasExtension(intermediate, WWDR_INTERMEDIATE_OID)) &&
    (await hasExtension(leaf, RECEIPT_SIGNING_OID));
  if (!isTrusted) throw new Error('x5c is not an App Store certificate chain');
  return leaf.publicKey;
}

/** Returns the payload of `jws`, or throws 400 unless the App Store signed it. It sends no request. */
export async function verifyAppStoreJws(settings: Settings, jws: string): Promise<unknown> {
  const root = settings.APP_STORE_ROOT_CERT;
  if (!root) throw createInvalidPurchaseError('APP_STORE_ROOT_CERT is not set');
  try {
    await compactVerify(jws, await getTrustedKey(jws, root), { algorithms: ['ES256'] });
  } catch {
    throw createInvalidPurchaseError('The JWS is not signed by the App Store');
  }
  return decodeJwt(jws);
}
