import { z } from 'zod';
import { SetupError } from '../setup-error';
import { WEB_FOLDERS } from '../web/folders';
import type { WebOptions } from '../web/web';

/** Says what a good value looks like, and never repeats the bad one, which may hold a password. */
const expecting = (expected: string) => ({
  error: ({ input }: { input?: unknown }) =>
    `${input === undefined ? 'is missing: set it to' : 'must be'} ${expected}`,
});

/** With no host, libpq's form for a Unix socket is still a valid address. */
const DatabaseUrl = z
  .string(expecting("PostgreSQL's address, such as postgres://karaoke:password@db.example.jp/karaoke"))
  .regex(/^postgres(ql)?:\/\//);

const publicUrlError = expecting(
  'the address that members open, with no path, such as https://members.example.jp',
);

const PublicUrl = z
  .url({ protocol: /^https?$/, ...publicUrlError })
  .transform((value) => new URL(value))
  .refine((url) => url.href === `${url.origin}/`, publicUrlError)
  .transform((url) => url.origin);

const Port = z.coerce.number(expecting('a number from 0 to 65535')).int().min(0).max(65_535);

function listOf(item: z.ZodType, expected: string): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(/[,\s]+/))
    .refine(
      (list) => list.every((each) => item.safeParse(each).success),
      expecting(`${expected}, with commas between them`),
    );
}

const Fingerprints = listOf(
  z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i),
  'SHA-256 fingerprints such as 14:6D:…:E5',
).transform((list) => list.map((each) => each.toUpperCase()));

const Proxies = listOf(
  z.union([z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
  "the proxies' addresses or ranges, such as 10.0.0.0/8",
);

export const WebSettings = z.object({
  PORT: Port.default(3000),
  EXPO_PUBLIC_SENTRY_DSN: z.url({ protocol: /^https?$/, ...expecting("Sentry's DSN") }).optional(),
  IOS_APP_ID: z
    .string(expecting('the team id and the bundle identifier, such as ABCDE12345.jp.example.karaoke'))
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: Fingerprints.optional(),
});

export const DatabaseSettings = z.object({ DATABASE_URL: DatabaseUrl });
export const OptionalDatabaseSettings = DatabaseSettings.partial();
export const DemoSettings = WebSettings.extend(OptionalDatabaseSettings.shape);

export const ServeSettings = WebSettings.extend({
  DATABASE_URL: DatabaseUrl,
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    ...expecting("the mail server's address, such as smtps://user:password@mail.example.jp"),
  }),
  PUBLIC_URL: PublicUrl,
  MAIL_FROM: z.email(expecting('a bare address, such as no-reply@example.jp')).optional(),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: Proxies.default(['loopback', 'uniquelocal']),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], expecting('info, warn or error')).default('info'),
});

/** Names every setting that is missing or wrong at once. An empty variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv = process.env,
): z.output<Schema> {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'),
  );
}

export function webOptionsOf(settings: z.output<typeof WebSettings>): Omit<WebOptions, 'https'> {
  const { ANDROID_PACKAGE: packageName, ANDROID_CERT_SHA256: certificateSha256 } = settings;
  if (Boolean(packageName) !== Boolean(certificateSha256)) {
    throw new SetupError('ANDROID_PACKAGE and ANDROID_CERT_SHA256 go together: set both or neither');
  }
  return {
    ...WEB_FOLDERS,
    sentryDsn: settings.EXPO_PUBLIC_SENTRY_DSN,
    iosAppId: settings.IOS_APP_ID,
    android: packageName && certificateSha256 ? { packageName, certificateSha256 } : undefined,
  };
}
