// Creates and drops databases on a running PostgreSQL server, for development, tests and the bench.
import { randomBytes } from 'node:crypto';
import { SettingsError } from '@parish/server/settings';
import pg from 'pg';
import { mayNotCreate, remedyFor } from './database-remedies';
import { devEnvironment } from './environment';

const oldestVersion = 15;

// Drops that run together share a checkpoint, but each takes a connection.
const dropsAtOnce = 4;

/** Throws the remedy unless the server is new enough, and has the database or lets us make it. */
export async function checkDatabaseServer(url: string): Promise<void> {
  const { rows } = await administer<{ role: string; version: string; isUsable: boolean }>(
    url,
    `select rolname as role, current_setting('server_version') as version,
      rolsuper or rolcreatedb or exists (select from pg_database where datname = $1) as "isUsable"
    from pg_roles where rolname = current_user`,
    [nameIn(url)],
  );

  for (const { role, version, isUsable } of rows) {
    if (parseInt(version) < oldestVersion) {
      throw new SettingsError(`This is PostgreSQL ${version}. Use ${oldestVersion} or later.`);
    }
    if (!isUsable) throw new SettingsError(mayNotCreate(role));
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const found = await administer(url, 'select from pg_database where datname = $1', [nameIn(url)]);

  if (found.rowCount === 0) await administer(url, `create database ${quotedNameIn(url)}`);
}

/** Returns the address of a new database with a name of its own, for the caller to drop. */
export async function createScratchDatabase(purpose: string): Promise<string> {
  const url = withName(devEnvironment().DATABASE_URL, uniqueName(`parish_${purpose}`));

  await administer(url, `create database ${quotedNameIn(url)}`);
  return url;
}

/** Returns the address of the copy. Nobody may be connected to the template. */
export async function cloneDatabase(templateUrl: string): Promise<string> {
  const url = withName(templateUrl, uniqueName(nameIn(templateUrl)));

  await administer(
    url,
    `create database ${quotedNameIn(url)} template ${quotedNameIn(templateUrl)}`,
  );
  return url;
}

/** Drops a scratch database along with all its clones. */
export async function dropScratchDatabase(url: string): Promise<void> {
  const { rows } = await administer<{ datname: string }>(
    url,
    'select datname from pg_database where starts_with(datname, $1)',
    [nameIn(url)],
  );

  await dropDatabases(rows.map(({ datname }) => withName(url, datname)));
}

/** Marks a clone for `dropClosedClones`. Unlike a drop, this waits for no checkpoint. */
export async function closeClone(url: string): Promise<void> {
  await administer(url, `alter database ${quotedNameIn(url)} allow_connections false`);
}

export async function dropClosedClones(templateUrl: string): Promise<void> {
  const { rows } = await administer<{ datname: string }>(
    templateUrl,
    'select datname from pg_database where starts_with(datname, $1) and not datallowconn',
    [nameIn(templateUrl)],
  );

  await dropDatabases(rows.map(({ datname }) => withName(templateUrl, datname)));
}

async function dropDatabases(urls: string[]) {
  for (let first = 0; first < urls.length; first += dropsAtOnce) {
    await Promise.all(urls.slice(first, first + dropsAtOnce).map(dropDatabase));
  }
}

async function dropDatabase(url: string) {
  await administer(url, `drop database if exists ${quotedNameIn(url)} with (force)`);
}

/** Runs a statement in the `postgres` database of the server that `url` names. */
async function administer<Row extends pg.QueryResultRow>(
  url: string,
  statement: string,
  values: string[] = [],
) {
  const client = new pg.Client({
    connectionString: withName(url, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });

  try {
    await client.connect();
    return await client.query<Row>(statement, values);
  } catch (cause) {
    const remedy = remedyFor(cause, client);
    throw remedy ? new SettingsError(remedy, { cause }) : cause;
  } finally {
    await client.end();
  }
}

function uniqueName(prefix: string): string {
  return `${prefix}_${randomBytes(5).toString('hex')}`;
}

function nameIn(url: string): string {
  return decodeURIComponent(parseUrl(url).pathname.slice(1));
}

function quotedNameIn(url: string): string {
  return pg.escapeIdentifier(nameIn(url));
}

function withName(url: string, name: string): string {
  const renamed = parseUrl(url);
  renamed.pathname = `/${name}`;
  return renamed.href;
}

function parseUrl(url: string): URL {
  if (URL.canParse(url)) return new URL(url);

  throw new SettingsError(
    'DATABASE_URL must be written as in .env.example. In a password, write # as %23, / as %2F and ? as %3F.',
  );
}
