import type { Clock } from './clock';
import type { Database } from './db/database';
import type { FileReaders } from './file-readers';
import type { FeedFetcher } from './gateways/feed-fetcher';
import type { ImageStore } from './gateways/image-store';
import type { Senders } from './gateways/senders';
import type { Jobs } from './jobs';
import type { Log } from './log';
import type { Settings } from './settings';

/** What the features need from outside. An entry point builds it and hands it in. */
export interface Context extends Senders {
  settings: Settings;
  db: Database;
  jobs: Jobs;
  imageStore: ImageStore;
  feedFetcher: FeedFetcher;
  fileReaders: FileReaders;
  clock: Clock;
  log: Log;
  /** Logs a fault of ours, and tells Sentry where that is set up. */
  reportError: (error: unknown, route?: string) => void;
  /** Closes every connection. The entry point calls it last. */
  close: () => Promise<void>;
}
