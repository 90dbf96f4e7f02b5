import { cp, readFile } from 'node:fs/promises';
import { createScratchDatabase, dropScratchDatabase } from '@parish/dev-server/databases';
import { connectDatabase } from '@parish/server/db/database';
import { migrate } from '@parish/server/db/migrate';
import { migrations } from '@parish/server/db/migrations/index';
import { closeJobs, connectJobs } from '@parish/server/jobs';
import { createLog } from '@parish/server/log';
import { sql, type RawBuilder } from 'kysely';
import { Migrator } from 'kysely/migration';
import { startTestServer } from './test-server';

const release = new URL('../releases/0.1.0/', import.meta.url);
const lastReleasedMigration = '024-lasting-counts';

export async function readReleasedRows() {
  return sql.raw(await readFile(new URL('database.sql', release), 'utf8'));
}

/** A database with the release's tables, holding these rows. */
export async function createReleasedDatabase(rows: RawBuilder<unknown>) {
  const url = await createScratchDatabase('upgrade');
  const log = createLog('error', process.stderr);
  const db = await connectDatabase(url, log);

  const provider = { getMigrations: () => Promise.resolve(migrations) };
  await new Migrator({ db, provider }).migrateTo(lastReleasedMigration);
  await closeJobs(await connectJobs(url, log));
  await rows.execute(db);

  // pg-boss goes by the real clock, by which the saved jobs would have expired.
  await sql`
    update pgboss.job set start_after = now(), keep_until = now() + interval '1 day'
  `.execute(db);

  async function drop() {
    await db.destroy();
    await dropScratchDatabase(url);
  }

  return { url, db, drop };
}

/** Today's server, on a database that held these rows before it was migrated. */
export async function startUpgradedServer(rows: RawBuilder<unknown>) {
  const { url, db, drop } = await createReleasedDatabase(rows);
  await migrate(db);

  const server = await startTestServer({ DATABASE_URL: url });

  async function stop() {
    await server.stop();
    await drop();
  }

  return { ...server, stop };
}

/** Today's server, on the database and the image store that the release wrote. */
export async function startServerOnReleasedData() {
  const server = await startUpgradedServer(await readReleasedRows());
  await cp(new URL('images', release), server.settings.IMAGE_STORE, { recursive: true });

  return server;
}
