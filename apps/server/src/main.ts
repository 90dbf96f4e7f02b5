import { createApp } from './app';
import { migrate } from './db/migrate';
import { serve } from './http/serve';
import { createProductionContext } from './production-context';
import { runEntry } from './run-entry';
import { readSettings } from './settings';

await runEntry(async () => {
  const settings = readSettings(process.env);
  const context = await createProductionContext(settings);

  await migrate(context.db);

  const app = await createApp(context);
  await serve(app, context);
});
