import { createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { AccessTokens } from '../auth/accessTokens';
import { Cipher } from './cipher';

const KEY_BYTES = 32;

/** The keys derived from SECRET_KEY, one per purpose. */
export class Keyring {
  /** Encrypts data that belongs to a user rather than to a baby. */
  readonly userDataCipher: Cipher;
  readonly accessTokens: AccessTokens;
  private readonly wrappingCipher: Cipher;
  private readonly hashKey: Buffer;

  constructor(secretKeyBase64: string) {
    const secretKey = Buffer.from(secretKeyBase64, 'base64');
    const deriveKey = (purpose: string) =>
      Buffer.from(hkdfSync('sha256', secretKey, '', purpose, KEY_BYTES));
    this.userDataCipher = new Cipher(deriveKey('user-data'));
    this.wrappingCipher = new Cipher(deriveKey('key-wrapping'));
    this.hashKey = deriveKey('keyed-hash');
    this.accessTokens = new AccessTokens(deriveKey('jwt'));
  }

  /** Returns an HMAC-SHA256 of `value` in base64url; `purpose` separates domains. */
  hashValue(purpose: string, value: string): string {
    return createHmac('sha256', this.hashKey).update(`${purpose}:${value}`).digest('base64url');
  }

  createWrappedBabyKey(babyId: string): Buffer {
    return this.wrappingCipher.encrypt(babyId, randomBytes(KEY_BYTES));
  }

  getBabyCipher(babyId: string, wrappedKey: Buffer): Cipher {
    return new Cipher(this.wrappingCipher.decrypt(babyId, wrappedKey));
  }
}
