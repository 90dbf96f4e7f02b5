import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '@parish/client';
import type { Channels } from '@parish/contract';
import { closeClone } from '@parish/dev-server/databases';
import { createApp } from '@parish/server/app';
import type { Context } from '@parish/server/context';
import { connectDatabase } from '@parish/server/db/database';
import { serverLimits } from '@parish/server/db/time-limits';
import { createFileReaders } from '@parish/server/file-readers';
import { createImageStore } from '@parish/server/gateways/image-store';
import { serveOffice } from '@parish/server/http/serve-office';
import { closeJobs, connectJobs } from '@parish/server/jobs';
import { startWorker } from '@parish/server/worker';
import { createLog, reportToLog } from '@parish/server/log';
import { readSettings } from '@parish/server/settings';
import { startStandInSenders } from '@parish/stand-ins/server/stand-in-senders';
import { createTestDatabase } from './database-template';
import { createGiven } from './given';
import { createMemoryFeedFetcher } from './memory-feed-fetcher';
import { requiredSettings } from './required-settings';
import { createTestClock } from './test-clock';
import { createWorkerControls } from './worker-controls';

// The servers of one test process share their readers, so that each file need not start one.
const fileReaders = createFileReaders();

/** The real server on a loopback port, with a database of its own. Vitest and Jest both use it. */
export async function startTestServer(
  environment: Record<string, string> = {},
  { email = true, sms = true, push = true }: Partial<Channels> = {},
  officeFolder?: string,
) {
  const imageFolder = await mkdtemp(join(tmpdir(), 'parish-images-'));
  const databaseUrl = await createTestDatabase();
  const settings = readSettings({
    ...requiredSettings,
    DATABASE_URL: databaseUrl,
    IMAGE_STORE: imageFolder,
    // A slow machine must not turn a test's wait into a refusal.
    DATABASE_LOCK_SECONDS: '60',
    DATABASE_QUERY_SECONDS: '120',
    ...environment,
  });

  const logLines: string[] = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });
  const clock = createTestClock();
  const limits = serverLimits(settings);
  const db = await connectDatabase(settings.DATABASE_URL, log, limits);
  const jobs = await connectJobs(settings.DATABASE_URL, log, limits);
  const standIns = await startStandInSenders();
  const feeds = new Map<string, string>();
  const context: Context = {
    settings,
    db,
    jobs,
    imageStore: await createImageStore(settings),
    feedFetcher: createMemoryFeedFetcher(feeds),
    fileReaders,
    clock,
    log,
    mailer: email ? standIns.senders.mailer : undefined,
    smsSender: sms ? standIns.senders.smsSender : undefined,
    pushSender: push ? standIns.senders.pushSender : undefined,
    reportError: reportToLog(log),
    close: async () => {
      await closeJobs(jobs);
      await standIns.stop();
      await db.destroy();
    },
  };

  const app = await createApp(context);
  if (officeFolder) await serveOffice(app, officeFolder);

  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  // The port is known only now.
  settings.PUBLIC_URL = url;

  if (settings.PROCESS_ROLE !== 'api') await startWorker(context);

  return {
    url,
    context,
    settings,
    clock,
    /** Look here for the cause of a 500. */
    logLines,
    outbox: standIns.outbox,
    /** The calendar that each followed address gives. */
    feeds,
    worker: createWorkerControls(context, clock),
    guest: createClient({ baseUrl: url, fetch }),
    given: createGiven(context, url),

    stop: async () => {
      await app.close();
      await context.close();
      await closeClone(databaseUrl);
      await rm(imageFolder, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
