import type { Settings } from '../settings';

/** All are in milliseconds. */
export interface TimeLimits {
  /** For a free connection, or for a new one to open. */
  connect: number;
  /** PostgreSQL cancels a query that has waited this long for a lock. */
  lock: number;
  /** PostgreSQL cancels a query that has run this long. */
  query: number;
  /** We close a connection that leaves a query unanswered this long. It must exceed `query`. */
  answer: number;
  /** PostgreSQL ends a transaction that gets no query for this long, which frees its locks. */
  idleTransaction: number;
  /** We close a connection that one caller has kept this long, which ends its transaction. */
  transaction: number;
}

const second = 1000;
const minute = 60 * second;
const hour = 60 * minute;

export function serverLimits(settings: Settings): TimeLimits {
  const query = settings.DATABASE_QUERY_SECONDS * second;

  return {
    connect: 10 * second,
    lock: settings.DATABASE_LOCK_SECONDS * second,
    query,
    answer: query + 2 * second,
    // A directory import's transaction is idle while its other connection runs a query.
    idleTransaction: query + 40 * second,
    transaction: 15 * minute,
  };
}

/** For all but a server. Migrations and the operator's commands may rewrite whole tables. */
export const maintenanceLimits: TimeLimits = {
  connect: 10 * second,
  lock: hour,
  query: hour,
  answer: hour + minute,
  idleTransaction: 10 * minute,
  transaction: 6 * hour,
};
