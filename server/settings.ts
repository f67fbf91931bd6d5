import { z } from 'zod';

const commaListSchema = z
  .string()
  .transform((list) => list.split(',').flatMap((item) => item.trim() || []));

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
