import { z } from 'zod';
import { createTextSchema } from '../fields';

export const MAX_PASSKEYS = 20;

const createBase64UrlSchema = (maxLength: number) => z.base64url().min(1).max(maxLength);
const credentialTypeSchema = z.literal('public-key');

// These are the parts of WebAuthn's JSON types that iOS, Android and the server all use.

export const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.number() })),
  timeout: z.number(),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  attestation: z.literal('none'),
});
export type CreationOptions = z.infer<typeof creationOptionsSchema>;

export const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.number(),
  userVerification: z.literal('required'),
});
export type RequestOptions = z.infer<typeof requestOptionsSchema>;

const credentialBaseSchema = z.object({
  id: createBase64UrlSchema(1400),
  rawId: createBase64UrlSchema(1400),
  type: credentialTypeSchema,
});

export const newPasskeySchema = z.object({
  /** The name of the device, which tells passkeys apart in the list. */
  name: createTextSchema(255).default(''),
  credential: credentialBaseSchema.extend({
    response: z.object({
      clientDataJSON: createBase64UrlSchema(4000),
      attestationObject: createBase64UrlSchema(16_000),
    }),
  }),
});
export type NewPasskey = z.infer<typeof newPasskeySchema>;
export type RegistrationCredential = NewPasskey['credential'];

export const passkeySignInSchema = z.object({
  credential: credentialBaseSchema.extend({
    response: z.object({
      clientDataJSON: createBase64UrlSchema(4000),
      authenticatorData: createBase64UrlSchema(4000),
      signature: createBase64UrlSchema(4000),
    }),
  }),
});
export type AuthenticationCredential = z.infer<typeof passkeySignInSchema>['credential'];

export const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyListSchema = z.object({ passkeys: z.array(passkeySchema) });
export type PasskeyList = z.infer<typeof passkeyListSchema>;
