import pg from 'pg';

/** One of our own time limits ran out. */
export class DatabaseTimeout extends Error {}

const lockNotAvailable = '55P03';
const queryCanceled = '57014';

// pg gives these errors neither a class nor a code.
const unansweredQuery = 'Query read timeout';
const noFreeConnection = 'timeout exceeded when trying to connect';
const noNewConnection = 'Connection terminated due to connection timeout';

export function isUnansweredQuery(error: unknown): boolean {
  return error instanceof Error && error.message === unansweredQuery;
}

/** Whether a time limit ran out, be it ours, pg's or PostgreSQL's. */
export function isDatabaseTimeout(error: unknown): boolean {
  if (error instanceof DatabaseTimeout) return true;

  if (error instanceof pg.DatabaseError) {
    return error.code === lockNotAvailable || error.code === queryCanceled;
  }
  return error instanceof Error && [noFreeConnection, noNewConnection].includes(error.message);
}
