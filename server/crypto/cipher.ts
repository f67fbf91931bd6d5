import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/**
 * AES-256-GCM with the layout iv | ciphertext | tag. `rowId` is authenticated data, so a
 * ciphertext copied to another row does not decrypt.
 */
export class Cipher {
  private readonly key: KeyObject;

  constructor(keyBytes: Buffer) {
    this.key = createSecretKey(keyBytes);
  }

  encrypt(rowId: string, plaintext: Buffer): Buffer {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.key, iv).setAAD(Buffer.from(rowId));
    return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  }

  decrypt(rowId: string, encrypted: Buffer): Buffer {
    const decipher = createDecipheriv(ALGORITHM, this.key, encrypted.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(Buffer.from(rowId)).setAuthTag(encrypted.subarray(-TAG_BYTES));
    const plaintext = decipher.update(encrypted.subarray(IV_BYTES, -TAG_BYTES));
    // GCM is a stream mode: `final` returns no bytes and only verifies the tag.
    decipher.final();
    return plaintext;
  }

  encryptJson(rowId: string, value: unknown): Buffer {
    return this.encrypt(rowId, Buffer.from(JSON.stringify(value)));
  }

  decryptJson<Value>(rowId: string, encrypted: Buffer): Value {
    return JSON.parse(this.decrypt(rowId, encrypted).toString()) as Value;
  }
}
