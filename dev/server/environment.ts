import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const linuxSocketFolder = '/var/run/postgresql';

/** The process's variables, then those of an optional `.env`, then a local database. */
export function devEnvironment(): NodeJS.ProcessEnv & { DATABASE_URL: string } {
  if (existsSync('.env')) process.loadEnvFile('.env');

  return { ...process.env, DATABASE_URL: process.env.DATABASE_URL ?? localDatabaseUrl() };
}

/** For a test or the bench that runs a production entry, which must reach no real provider. */
export function environmentWithoutProviders() {
  const providerSetting = /^(SMTP_URL|MAIL_FROM|TWILIO_|EXPO_ACCESS_TOKEN|SENTRY_)/;

  return Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !providerSetting.test(name)),
  );
}

function localDatabaseUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/parish_dev`;

  // Linux packages let the current user in without a password only through the socket.
  const hasSocket = existsSync(`${linuxSocketFolder}/.s.PGSQL.5432`);
  return hasSocket ? `${url}?host=${linuxSocketFolder}` : url;
}
