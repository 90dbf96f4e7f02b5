import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const linuxSocketFolder = '/var/run/postgresql';

/** The process's variables, then those of an optional `.env`, then a local database. */
export function devEnvironment() {
  if (existsSync('.env')) process.loadEnvFile('.env');

  return { ...process.env, DATABASE_URL: process.env.DATABASE_URL ?? localDatabaseUrl() };
}

function localDatabaseUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/parish_dev`;

  // Linux packages let the current user in without a password only through the socket.
  const hasSocket = existsSync(`${linuxSocketFolder}/.s.PGSQL.5432`);
  return hasSocket ? `${url}?host=${linuxSocketFolder}` : url;
}
