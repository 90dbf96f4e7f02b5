import { systemClock } from './clock';
import type { Context } from './context';
import { connectDatabase } from './db/database';
import { createLog } from './log';
import type { Settings } from './settings';

export async function createProductionContext(settings: Settings): Promise<Context> {
  const log = createLog(settings.LOG_LEVEL, process.stdout);
  const db = await connectDatabase(settings.DATABASE_URL, log);

  return { db, clock: systemClock, log };
}
