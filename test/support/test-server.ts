import { createClient } from '@parish/client';
import { createApp } from '@parish/server/app';
import type { Context } from '@parish/server/context';
import { connectDatabase } from '@parish/server/db/database';
import { createLog } from '@parish/server/log';
import { readSettings } from '@parish/server/settings';
import { createTestDatabase } from './database-template';
import { createGiven } from './given';
import { createTestClock } from './test-clock';

/** The real server on a loopback port, with a database of its own. Vitest and Jest both use it. */
export async function startTestServer(environment: Record<string, string> = {}) {
  const settings = readSettings({ DATABASE_URL: await createTestDatabase(), ...environment });

  const logLines: string[] = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });
  const clock = createTestClock();
  const db = await connectDatabase(settings.DATABASE_URL, log);
  const context: Context = { db, clock, log };

  const app = await createApp(context, settings);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    context,
    settings,
    clock,
    /** Look here for the cause of a 500. */
    logLines,
    guest: createClient({ baseUrl: url, fetch }),
    given: createGiven(context, url),

    stop: async () => {
      await app.close();
      await db.destroy();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
