import { createScratchDatabase, dropScratchDatabase } from '@parish/dev-server/databases';
import { connectDatabase } from '@parish/server/db/database';
import { migrate } from '@parish/server/db/migrate';
import { migrations } from '@parish/server/db/migrations/index';
import { createLog } from '@parish/server/log';
import { Migrator } from 'kysely/migration';
import { startTestServer } from '../../support/test-server';

/** Today's server, on a database that was given these rows just after that migration. */
export async function startUpgradedServer(migration, rows) {
  const DATABASE_URL = await createScratchDatabase('upgrade');
  const db = await connectDatabase(DATABASE_URL, createLog('error', process.stderr));

  const provider = { getMigrations: async () => migrations };
  await new Migrator({ db, provider }).migrateTo(migration);
  await rows.execute(db);
  await migrate(db);
  await db.destroy();

  const server = await startTestServer({ DATABASE_URL });

  async function stop() {
    await server.stop();
    await dropScratchDatabase(DATABASE_URL);
  }

  return { ...server, stop };
}
