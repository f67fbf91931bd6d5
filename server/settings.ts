import { createPublicKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';

const commaListSchema = z
  .string()
  .transform((list) => list.split(',').flatMap((item) => item.trim() || []));

/** Decodes a base64 setting with `parseDer`, and reports `message` if that throws. */
function createDerSchema<Value>(message: string, parseDer: (der: Buffer) => Value) {
  return z.string().transform((base64, context) => {
    try {
      return parseDer(Buffer.from(base64, 'base64'));
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be a SHA-256 fingerprint such as AB:CD:…');

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SECRET_KEY: z
    .base64({ error: 'must be 32 bytes in base64', abort: true })
    .refine((key) => Buffer.from(key, 'base64').length === 32, 'must be 32 bytes in base64'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must contain an email address').includes('@'),
  PHOTO_DIR: z.string('must be a directory path').min(1),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  HOST: z.string().default('0.0.0.0'),
  /** Addresses, CIDR ranges or named ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: commaListSchema.prefault('loopback,uniquelocal'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  MODEL_NAME: z.string().optional(),
  MODERATOR_EMAILS: commaListSchema.prefault(''),
  /** Defaults to the host name of PUBLIC_URL. */
  PASSKEY_RP_ID: z.hostname('must be a host name').optional(),
  /** Defaults to the origin of PUBLIC_URL. The iOS and Android origins are always added. */
  PASSKEY_ORIGINS: commaListSchema.pipe(z.array(z.url('must be an origin'))).optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 upper-case letters or digits')
    .optional(),
  IOS_BUNDLE_ID: z.string().default('app.aydede'),
  ANDROID_PACKAGE: z.string().default('app.aydede'),
  ANDROID_CERT_FINGERPRINTS: commaListSchema.pipe(z.array(fingerprintSchema)).prefault(''),
  /** Enables App Store purchases. */
  APP_STORE_ROOT_CERT: createDerSchema(
    'must be a DER certificate in base64',
    (der) => new X509Certificate(der),
  ).optional(),
  APP_STORE_ENVIRONMENTS: commaListSchema
    .pipe(z.array(z.enum(['Production', 'Sandbox'])))
    .prefault('Production'),
  /** Enables Google Play purchases. */
  GOOGLE_PLAY_PUBLIC_KEY: createDerSchema('must be a DER public key in base64', (key) =>
    createPublicKey({ key, format: 'der', type: 'spki' }),
  ).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws an error with one line per missing or invalid setting. An empty value counts as unset. */
export function parseSettings(environment: Environment): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}
