import * as z from 'zod';
import { WEB_BUILD_FOLDER } from '../paths';
import { DEFAULT_TIMEOUT_SECONDS } from './connections';
import { StartupError } from './errors';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));

const fingerprints = z
  .string()
  .transform((list) =>
    list
      .toUpperCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .pipe(
    z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hex pairs joined by colons')),
  );

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(4000),
  PUBLIC_URL: webAddress,
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  TMDB_TOKEN: z.string(),
  TMDB_BASE_URL: webAddress.default('https://api.themoviedb.org/3'),
  TMDB_IMAGE_URL: webAddress.default('https://image.tmdb.org/t/p'),
  TMDB_CALLS_PER_SECOND: z.coerce.number().int().min(1).default(30),
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: fingerprints.optional(),
  TRUST_PROXY: z.coerce.number('must be a count of hops').int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  DATABASE_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(DEFAULT_TIMEOUT_SECONDS),
  WEB_BUILD_FOLDER: z.string().default(WEB_BUILD_FOLDER),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Names every faulty setting at once, and never repeats a value. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in given ? message : 'missing'}`;
  });
  throw new StartupError(`Fix these settings and start again:\n${faults.join('\n')}`);
}
