// A test run's global set-up. Migrating once and cloning is much quicker than migrating for each file.
import {
  cloneDatabase,
  createScratchDatabase,
  dropScratchDatabase,
} from '@parish/dev-server/databases';
import { loadStarterBible } from '@parish/dev-server/starter-bible';
import { connectDatabase } from '@parish/server/db/database';
import { migrate } from '@parish/server/db/migrate';
import { closeJobs, connectJobs } from '@parish/server/jobs';
import { createLog } from '@parish/server/log';

export async function setup(): Promise<void> {
  const url = await createScratchDatabase('test');

  // The workers of both Vitest and Jest inherit the environment.
  process.env.TEST_TEMPLATE_URL = url;

  const log = createLog('error', process.stderr);
  await closeJobs(await connectJobs(url, log));

  const db = await connectDatabase(url, log);
  try {
    await migrate(db);
    await loadStarterBible(db);
  } finally {
    await db.destroy();
  }
}

export async function teardown(): Promise<void> {
  await dropScratchDatabase(templateUrl());
}

/** Returns the address of a database that holds only the starter Bible, and lasts for the run. */
export function createTestDatabase(): Promise<string> {
  return cloneDatabase(templateUrl());
}

function templateUrl(): string {
  const url = process.env.TEST_TEMPLATE_URL;
  if (!url) throw new Error('The global set-up has not made a template database');
  return url;
}
