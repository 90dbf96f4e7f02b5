import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Log } from './log';

/** What the features need from outside. An entry point builds it and hands it in. */
export interface Context {
  db: Database;
  clock: Clock;
  log: Log;
}
