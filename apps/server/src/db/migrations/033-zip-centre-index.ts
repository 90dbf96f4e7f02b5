import type { Kysely } from 'kysely';

// Each new parish's position is looked for among the centres of 41,000 ZIPs.
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createIndex('zip_codes_by_centre')
    .on('zip_codes')
    .columns(['lat', 'lng'])
    .execute();
}
