import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';

const TwilioSender = z
  .string()
  .regex(
    /^(\+\d{8,15}|MG[\da-f]{32})$/,
    'must be a number like +12175550123, or the SID of a Messaging Service',
  );

const StorePage = z.url({ protocol: /^https$/, error: 'must look like https://host/path' });

const Settings = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
  DATABASE_QUERY_SECONDS: wholeNumber(1, 600).default(20),
  // A save may wait this long twice, for its turn and for the lock. The apps give up after ten.
  DATABASE_LOCK_SECONDS: wholeNumber(1, 600).default(4),
  PUBLIC_URL: z
    .string('is required')
    .refine(isWebOrigin, 'must look like https://parish.example.org, with no path')
    .transform((url) => new URL(url).origin),
  // Keys the hashes of sign-in codes, and signs links.
  SECRET_KEY: z
    .string('is required')
    .min(32, 'must have at least 32 characters. Make one with: openssl rand -hex 32'),
  // It has no default, since a folder inside a container would be lost at the next deployment.
  IMAGE_STORE: z
    .string('is required')
    .refine(isFolderOrBucket, 'must be a folder, or a bucket like s3://parish-images'),
  PROCESS_ROLE: z.enum(['api', 'worker', 'both'], 'must be api, worker or both').default('both'),
  HOST: z.string().min(1, 'must be an address to listen on').default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(4000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  // The default lets 500 people on one church's Wi-Fi open the app in the same minute.
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(10_000),
  TRUSTED_PROXIES: listOf(
    z.union(
      [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'must list addresses, ranges like 10.0.0.0/8, loopback or uniquelocal',
    ),
  ).prefault('loopback,uniquelocal'),

  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must look like https://host' }).optional(),
  S3_REGION: z.string().min(1, 'must not be empty').default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().min(1, 'must not be empty').optional(),
  S3_SECRET_ACCESS_KEY: z.string().min(1, 'must not be empty').optional(),

  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must look like smtps://user:password@host:465',
    })
    .optional(),
  MAIL_FROM: z.email('must be a bare address, like parish@example.org').optional(),
  // The mail provider gives it with each report of a bounce. It has to fit in a URL as it is.
  MAIL_REPORTS_PASSWORD: z
    .string()
    .regex(
      /^[\w-]{32,}$/,
      'must be at least 32 letters and digits. Make one with: openssl rand -hex 32',
    )
    .optional(),

  TWILIO_ACCOUNT_SID: z.string().startsWith('AC', 'must start with AC').optional(),
  TWILIO_AUTH_TOKEN: z.string().min(1, 'must not be empty').optional(),
  TWILIO_MESSAGE_SENDER: TwilioSender.optional(),
  TWILIO_CODE_SENDER: TwilioSender.optional(),
  // The number that people text to join, where TWILIO_MESSAGE_SENDER is not itself a number.
  SMS_NUMBER: z.e164('must be a number like +12175550123').optional(),

  // A number typed without its country code is read as the first country's.
  SMS_COUNTRIES: listOf(z.enum(getCountries(), 'must list countries like US,CA')).prefault(
    'US,PR,VI,GU,MP,AS',
  ),
  SMS_CODES_PER_DAY: wholeNumber(0, 1_000_000).default(2_000),
  SMS_REPLIES_PER_DAY: wholeNumber(0, 1_000_000).default(2_000),

  // Who runs the service and how to reach them, for the privacy page.
  OPERATOR: z.string().trim().min(1, 'must not be empty').optional(),

  // The app's pages in the two stores, to which the join page leads.
  APP_STORE_URL: StorePage.optional(),
  GOOGLE_PLAY_URL: StorePage.optional(),
  // The stores' reviewers sign in with it. Without it they cannot.
  REVIEWER_CODE: z
    .string()
    .regex(/^\d{6}$/, 'must be six digits')
    .optional(),

  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must list SHA-256 fingerprints like 14:6D:E9:…'),
  ).optional(),

  EXPO_ACCESS_TOKEN: z.string().min(1, 'must not be empty').optional(),

  SENTRY_DSN: z
    .string()
    .regex(/^https?:\/\/\w+@.+\/\d+$/, 'must look like https://key@host/project-number')
    .optional(),
});
export type Settings = z.infer<typeof Settings>;

const settingsByChannel: Record<string, (keyof Settings)[]> = {
  email: ['SMTP_URL', 'MAIL_FROM'],
  SMS: ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_MESSAGE_SENDER', 'TWILIO_CODE_SENDER'],
};

export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const settings = Settings.superRefine(checkChannels)
    .superRefine(checkBucket)
    .safeParse(environment);
  if (settings.success) return settings.data;

  const faults = settings.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new SettingsError(faults.join('\n'));
}

/** A channel that is half set up would be silently off, or fail at its first message. */
function checkChannels(settings: Settings, check: z.RefinementCtx): void {
  for (const [channel, names] of Object.entries(settingsByChannel)) {
    const missing = names.filter((name) => settings[name] === undefined);
    if (missing.length === names.length) continue;

    for (const name of missing) {
      const message = `is required, since another ${channel} setting is given`;
      check.addIssue({ code: 'custom', path: [name], message });
    }
  }

  const { TWILIO_CODE_SENDER, TWILIO_MESSAGE_SENDER } = settings;
  if (TWILIO_CODE_SENDER && TWILIO_CODE_SENDER === TWILIO_MESSAGE_SENDER) {
    const message = 'must differ from TWILIO_MESSAGE_SENDER, or a STOP would block sign-in too';
    check.addIssue({ code: 'custom', path: ['TWILIO_CODE_SENDER'], message });
  }
}

function checkBucket(settings: Settings, check: z.RefinementCtx): void {
  if (!settings.IMAGE_STORE.startsWith('s3://')) return;

  for (const name of ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const) {
    const message = 'is required, since IMAGE_STORE is a bucket';
    if (!settings[name]) check.addIssue({ code: 'custom', path: [name], message });
  }
}

function isFolderOrBucket(store: string): boolean {
  return store.includes('://') ? /^s3:\/\/[a-z\d.-]+\/?$/.test(store) : store !== '';
}

function isWebOrigin(url: string): boolean {
  return /^https?:\/\/[^/?#@]+\/?$/.test(url) && URL.canParse(url);
}

function listOf<Item>(item: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item));
}

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;

  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}
