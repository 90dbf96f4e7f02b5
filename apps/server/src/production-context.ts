import { systemClock } from './clock';
import type { Context } from './context';
import { connectDatabase } from './db/database';
import { serverLimits } from './db/time-limits';
import { createFileReaders } from './file-readers';
import { createHttpFeedFetcher } from './gateways/http-feed-fetcher';
import { createImageStore } from './gateways/image-store';
import { createRealSenders } from './gateways/senders';
import { closeJobs, connectJobs } from './jobs';
import { bufferedOutput, createLog, reportToLog } from './log';
import type { Settings } from './settings';

export async function createProductionContext(
  settings: Settings,
  limits = serverLimits(settings),
): Promise<Context> {
  const log = createLog(settings.LOG_LEVEL, bufferedOutput());
  const db = await connectDatabase(settings.DATABASE_URL, log, limits);
  const jobs = await connectJobs(settings.DATABASE_URL, log, limits);
  const senders = await createRealSenders(settings);
  const sentry = await startSentryIfSetUp(settings);
  const logError = reportToLog(log);

  function reportError(error: unknown, route?: string) {
    logError(error, route);
    sentry?.report(error, route);
  }

  return {
    settings,
    db,
    jobs,
    imageStore: await createImageStore(settings),
    feedFetcher: createHttpFeedFetcher(),
    fileReaders: createFileReaders(),
    clock: systemClock,
    log,
    ...senders,
    reportError,
    close: async () => {
      await closeJobs(jobs);
      senders.mailer?.close();
      await sentry?.close();
      await db.destroy();
    },
  };
}

async function startSentryIfSetUp({ SENTRY_DSN }: Settings) {
  if (!SENTRY_DSN) return undefined;

  const { startSentry } = await import('./gateways/sentry');
  return startSentry(SENTRY_DSN);
}
