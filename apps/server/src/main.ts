import { join } from 'node:path';
import { createApp, createWorkerApp } from './app';
import { migrateOnOwnConnection } from './db/migrate';
import { serve } from './http/serve';
import { serveOffice } from './http/serve-office';
import { createProductionContext } from './production-context';
import { runEntry } from './run-entry';
import { readSettings } from './settings';
import { startWorker } from './worker';

await runEntry(async () => {
  const settings = readSettings(process.env);
  const context = await createProductionContext(settings);

  await migrateOnOwnConnection(settings.DATABASE_URL, context.log);
  if (settings.PROCESS_ROLE !== 'api') await startWorker(context);

  const isOnlyWorker = settings.PROCESS_ROLE === 'worker';
  const app = isOnlyWorker ? await createWorkerApp(context) : await createApp(context);
  if (!isOnlyWorker) await serveOffice(app, join(import.meta.dirname, '../../office/dist'));

  await serve(app, context);
});
