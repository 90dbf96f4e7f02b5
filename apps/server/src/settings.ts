import { z } from 'zod';

const Settings = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
  HOST: z.string().min(1, 'must be an address to listen on').default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(4000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  // The default lets 500 people on one church's Wi-Fi open the app in the same minute.
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(10_000),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback,uniquelocal')
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .pipe(
      z.array(
        z.union(
          [z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list addresses, ranges like 10.0.0.0/8, loopback or uniquelocal',
        ),
      ),
    ),
});
export type Settings = z.infer<typeof Settings>;

export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const settings = Settings.safeParse(environment);
  if (settings.success) return settings.data;

  const faults = settings.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new SettingsError(faults.join('\n'));
}

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;

  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}
