import cors from '@fastify/cors';
import { createApp } from '@parish/server/app';
import { systemClock } from '@parish/server/clock';
import type { Context } from '@parish/server/context';
import { connectDatabase } from '@parish/server/db/database';
import { migrateOnOwnConnection } from '@parish/server/db/migrate';
import { serverLimits } from '@parish/server/db/time-limits';
import { createFileReaders } from '@parish/server/file-readers';
import { createHttpFeedFetcher } from '@parish/server/gateways/http-feed-fetcher';
import { createImageStore } from '@parish/server/gateways/image-store';
import { serve } from '@parish/server/http/serve';
import { closeJobs, connectJobs } from '@parish/server/jobs';
import { startWorker } from '@parish/server/worker';
import { createLog, reportToLog } from '@parish/server/log';
import { runEntry } from '@parish/server/run-entry';
import { readSettings } from '@parish/server/settings';
import { startStandInSenders } from '@parish/stand-ins/server/stand-in-senders';
import { loadContent } from './content';
import { createDatabaseIfMissing } from './databases';
import { devEnvironment } from './environment';
import { outboxRoutes, outboxFormRoutes } from './outbox';
import { loadSampleData } from './sample-data';
import { sampleAccounts } from './sample-data/people';

const devDefaults = {
  IMAGE_STORE: '.data/images',
  LOG_LEVEL: 'warn',
  REQUESTS_PER_MINUTE: '1000000',
  SECRET_KEY: 'for development only, and no secret',
  SMS_NUMBER: '+18885550100',
};

await runEntry(async () => {
  const environment = devEnvironment();
  const PUBLIC_URL = `http://localhost:${process.env.PORT ?? '4000'}`;
  const settings = readSettings({ ...devDefaults, PUBLIC_URL, ...environment });
  await createDatabaseIfMissing(settings.DATABASE_URL);

  const log = createLog(settings.LOG_LEVEL, process.stdout);
  const limits = serverLimits(settings);
  const db = await connectDatabase(settings.DATABASE_URL, log, limits);
  const jobs = await connectJobs(settings.DATABASE_URL, log, limits);
  const standIns = await startStandInSenders();
  const context: Context = {
    settings,
    db,
    jobs,
    imageStore: await createImageStore(settings),
    feedFetcher: createHttpFeedFetcher(),
    fileReaders: createFileReaders(),
    clock: systemClock,
    log,
    ...standIns.senders,
    reportError: reportToLog(log),
    close: async () => {
      await closeJobs(jobs);
      await standIns.stop();
      await db.destroy();
    },
  };

  await migrateOnOwnConnection(settings.DATABASE_URL, log);
  await loadContent(context, process.env.CONTENT_DIR);
  await loadSampleData(context);
  if (settings.PROCESS_ROLE !== 'api') await startWorker(context);

  const app = await createApp(context);

  // The browser preview is served from another port of this computer.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });

  outboxRoutes(app, standIns.outbox);
  outboxFormRoutes(app, context, standIns.outbox);

  // Emailed links lead here, but in development Vite serves the office.
  app.get('/office*', { config: { access: 'anyone' }, schema: { hide: true } }, ({ url }, reply) =>
    reply.redirect(`http://localhost:${process.env.OFFICE_PORT ?? '8083'}${url}`),
  );

  await serve(app, context);
  console.log(`The API is at http://localhost:${settings.PORT}`);
  console.log(`Sign in as ${Object.values(sampleAccounts).join(', ')} or anyone new`);
  console.log(`Sign-in codes and messages appear at ${settings.PUBLIC_URL}/dev/outbox`);
});
