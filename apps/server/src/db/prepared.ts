import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Expression,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
} from 'kysely';
import type pg from 'pg';
import type { Database } from './database';

/** Stands in a prepared query for one of the values that each call gives. */
export type Given<Values> = <Name extends keyof Values & string>(
  name: Name,
) => Expression<Values[Name]>;

/** A value, or what stands for it. */
export type Operand<Value> = Value | Expression<Value>;

const statementNames = new Map<string, string>();

/**
 * For the busiest reads, where writing and planning the SQL costs more than running it.
 * Kysely writes it once, and each connection keeps its plan. No row is kept.
 */
export function prepare<Values, Row>(
  build: (db: Database, given: Given<Values>) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const placeholders = new Map<unknown, keyof Values>();
  let compiled: CompiledQuery<Row> | undefined;

  const given: Given<Values> = (name) => {
    const placeholder = Symbol(name);
    placeholders.set(placeholder, name);

    return sql`${placeholder}`;
  };

  return async (db, values) => {
    compiled ??= withName(build(db, given).compile());

    const parameters = compiled.parameters.map((parameter) => {
      const name = placeholders.get(parameter);

      return name === undefined ? parameter : values[name];
    });

    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}

function withName<Row>(query: CompiledQuery<Row>): CompiledQuery<Row> {
  if (!statementNames.has(query.sql)) statementNames.set(query.sql, `read_${statementNames.size}`);
  return query;
}

/** PostgreSQL keeps only a statement that has a name, and Kysely cannot pass one on. */
export function withStatementNames(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    connect: async () => namingClient(await pool.connect()),
    end: () => pool.end(),
  };
}

function namingClient(client: pg.PoolClient): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('The database is not set up for cursors');

    return client.query({ name: statementNames.get(text), text, values: [...values] });
  }

  return { query, release: (destroy) => client.release(destroy) };
}
