// A test run's global set-up. Migrating once and cloning is much quicker than migrating for each file.
import { setTimeout } from 'node:timers/promises';
import {
  cloneDatabase,
  createScratchDatabase,
  dropClosedClones,
  dropScratchDatabase,
} from '@parish/dev-server/databases';
import { loadStarterBible } from '@parish/dev-server/starter-bible';
import { connectDatabase, type Database } from '@parish/server/db/database';
import { migrate } from '@parish/server/db/migrate';
import { closeJobs, connectJobs } from '@parish/server/jobs';
import { createLog } from '@parish/server/log';
import { sql } from 'kysely';

export async function setup(): Promise<void> {
  const url = await createScratchDatabase('test');

  // The workers of both Vitest and Jest inherit the environment.
  process.env.TEST_TEMPLATE_URL = url;
  // A test's data need not survive a power cut, so a commit does not wait for the disk.
  process.env.PGOPTIONS = '-c synchronous_commit=off';

  const log = createLog('error', process.stderr);
  await closeJobs(await connectJobs(url, log));

  const db = await connectDatabase(url, log);
  try {
    await migrate(db);
    await loadStarterBible(db);
    await prepareForCloning(db);
  } finally {
    await db.destroy();
  }

  void keepDroppingClosedClones(url);
}

export async function teardown(): Promise<void> {
  await dropScratchDatabase(templateUrl());
}

/** Returns the address of a database that holds only the starter Bible, and lasts for the run. */
export function createTestDatabase(): Promise<string> {
  return cloneDatabase(templateUrl());
}

/** A drop waits for a checkpoint, so no test does it. The timer does not keep the process alive. */
async function keepDroppingClosedClones(url: string) {
  for (;;) {
    await setTimeout(1000, undefined, { ref: false });

    // PostgreSQL may have no connection to spare. The next round, or the teardown, drops the rest.
    await dropClosedClones(url).catch((error: unknown) => {
      console.warn('A test database was not dropped:', error);
    });
  }
}

async function prepareForCloning(db: Database) {
  // These are most of the template's size. An unlogged table is copied without the write-ahead log.
  for (const table of ['bible_verses', 'towns', 'zip_codes']) {
    await sql`alter table ${sql.table(table)} set unlogged`.execute(db);
    await sql`vacuum analyze ${sql.table(table)}`.execute(db);
  }
}

function templateUrl(): string {
  const url = process.env.TEST_TEMPLATE_URL;
  if (!url) throw new Error('The global set-up has not made a template database');
  return url;
}
