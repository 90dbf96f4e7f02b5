import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import type { TimeLimits } from './time-limits';
import { DatabaseTimeout, isUnansweredQuery } from './timeout';

/** A pool for Kysely, in which every wait has a time limit. */
export function createPool(config: pg.PoolConfig, log: Log, limits: TimeLimits): PostgresPool {
  const pool = new pg.Pool({
    ...config,
    connectionTimeoutMillis: limits.connect,
    query_timeout: limits.answer,
    // pg's own options for these are sent as startup parameters, which PgBouncer refuses.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits it, despite its type.
    onConnect: (client) =>
      client.query(`
        set lock_timeout = ${limits.lock};
        set statement_timeout = ${limits.query};
        set idle_in_transaction_session_timeout = ${limits.idleTransaction};
      `),
  });

  // Without a listener, a restart of PostgreSQL would end this process too.
  pool.on('error', (error) => {
    log.warn({ err: error }, 'lost an idle database connection');
  });

  // The pool stops listening to a connection while it is in use. Its query reports the loss.
  pool.on('connect', (client) => client.on('error', () => undefined));

  return {
    options: pool.options,
    connect: async () => closedOnTimeout(await pool.connect(), limits),
    end: () => pool.end(),
  };
}

/**
 * pg gives up on an unanswered query but keeps its connection, and Kysely would return that to the
 * pool, where it would hold up every later query.
 */
function closedOnTimeout(client: pg.PoolClient, limits: TimeLimits): PostgresPoolClient {
  const timer = setTimeout(close, limits.transaction, 'A transaction took too long').unref();
  let timeout: DatabaseTimeout | undefined;

  function close(reason: string): DatabaseTimeout {
    if (!timeout) client.release(true);

    timeout = new DatabaseTimeout(reason);
    return timeout;
  }

  function query<Row>(sql: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(sql: unknown, values: readonly unknown[] = []): unknown {
    if (typeof sql !== 'string') throw new Error('This pool has no cursors');
    if (timeout) return Promise.reject(timeout);

    return client.query(sql, [...values]).catch((error: unknown) => {
      if (isUnansweredQuery(error)) throw close('A database connection went silent');
      throw timeout ?? error;
    });
  }

  function release() {
    clearTimeout(timer);
    if (!timeout) client.release();
  }

  return { query, release };
}
