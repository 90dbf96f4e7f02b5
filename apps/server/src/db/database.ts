import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { connectionError } from './connection-error';
import { createPool } from './pool';
import type { DB } from './tables';
import { maintenanceLimits } from './time-limits';

/** The pool, or a transaction on it. */
export type Database = Kysely<DB>;

export async function connectDatabase(
  url: string,
  log: Log,
  limits = maintenanceLimits,
): Promise<Database> {
  const pool = createPool({ connectionString: url, types: zonelessTypesAsText() }, log, limits);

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
