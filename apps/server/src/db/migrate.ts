import { Migrator } from 'kysely/migration';
import type { Database } from './database';
import { migrations } from './migrations';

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
