import type { Settings } from '../settings';

/** Android reports the SHA-256 of the app's signing certificate as the origin. */
function toAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

export function getRelyingParty(settings: Settings): { id: string; origins: string[] } {
  const publicUrl = new URL(settings.PUBLIC_URL);
  const id = settings.PASSKEY_RP_ID ?? publicUrl.hostname;
  const iosOrigin = `https://${id}`;
  return {
    id,
    origins: [
      ...(settings.PASSKEY_ORIGINS ?? [publicUrl.origin]),
      iosOrigin,
      ...settings.ANDROID_CERT_FINGERPRINTS.map(toAndroidOrigin),
    ],
  };
}
