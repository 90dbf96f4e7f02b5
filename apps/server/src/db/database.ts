import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { connectionError } from './connection-error';
import type { DB } from './tables';

/** The pool, or a transaction on it. */
export type Database = Kysely<DB>;

export async function connectDatabase(url: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    types: zonelessTypesAsText(),
  });

  // Without a listener, a restart of PostgreSQL would end this process too.
  pool.on('error', (error) => {
    log.warn({ err: error }, 'lost an idle database connection');
  });

  // The pool stops listening to a connection while it is in use. Its query reports the loss.
  pool.on('connect', (client) => client.on('error', () => undefined));

  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });

  try {
    await db.selectNoFrom((select) => select.lit(1).as('one')).execute();
  } catch (cause) {
    throw connectionError(cause);
  }
  return db;
}

/**
 * pg would turn these into a `Date` in the process's time zone. We read a `date` as `2027-03-14`,
 * and a `timestamp`, which is always a parish's wall-clock time, as `2027-03-14T08:00`.
 */
function zonelessTypesAsText() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  types.setTypeParser(pg.types.builtins.TIMESTAMP, (text) => text.slice(0, 16).replace(' ', 'T'));
  return types;
}
