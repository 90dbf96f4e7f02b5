import cors from '@fastify/cors';
import { createApp } from '@parish/server/app';
import { systemClock } from '@parish/server/clock';
import type { Context } from '@parish/server/context';
import { connectDatabase } from '@parish/server/db/database';
import { migrate } from '@parish/server/db/migrate';
import { serve } from '@parish/server/http/serve';
import { createLog } from '@parish/server/log';
import { runEntry } from '@parish/server/run-entry';
import { readSettings } from '@parish/server/settings';
import { loadContent } from './content';
import { createDatabaseIfMissing } from './databases';
import { devEnvironment } from './environment';
import { loadSampleData } from './sample-data';

const devDefaults = { LOG_LEVEL: 'warn', REQUESTS_PER_MINUTE: '1000000' };

await runEntry(async () => {
  const settings = readSettings({ ...devDefaults, ...devEnvironment() });
  await createDatabaseIfMissing(settings.DATABASE_URL);

  const log = createLog(settings.LOG_LEVEL, process.stdout);
  const db = await connectDatabase(settings.DATABASE_URL, log);
  const context: Context = { db, clock: systemClock, log };

  await migrate(db);
  await loadContent(context, process.env.CONTENT_DIR);
  await loadSampleData(context);

  const app = await createApp(context, settings);

  // The browser preview is served from another port of this computer.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });

  await serve(app, context, settings);
  console.log(`The API is at http://localhost:${settings.PORT}`);
});
