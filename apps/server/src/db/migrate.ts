import { Migrator } from 'kysely/migration';
import type { Log } from '../log';
import { connectDatabase, type Database } from './database';
import { migrations } from './migrations';
import { maintenanceLimits } from './time-limits';

/** Returns the names of the migrations that it ran. Several copies may call it at once. */
export async function migrate(db: Database): Promise<string[]> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });

  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });

  return results.map((result) => result.migrationName);
}

/** For a server that is starting, whose own connections allow a query too little time. */
export async function migrateOnOwnConnection(url: string, log: Log): Promise<void> {
  const db = await connectDatabase(url, log, maintenanceLimits);

  await migrate(db).finally(() => db.destroy());
}
