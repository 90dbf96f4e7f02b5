import { systemClock } from './clock';
import type { Context } from './context';
import { connectDatabase } from './db/database';
import { createLog, reportToLog } from './log';
import type { Settings } from './settings';

export async function createProductionContext(settings: Settings): Promise<Context> {
  const log = createLog(settings.LOG_LEVEL, process.stdout);
  const db = await connectDatabase(settings.DATABASE_URL, log);

  return {
    settings,
    db,
    clock: systemClock,
    log,
    mailer: undefined,
    smsSender: undefined,
    pushSender: undefined,
    reportError: reportToLog(log),
    close: async () => {
      await db.destroy();
    },
  };
}
