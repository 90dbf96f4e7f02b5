import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index on churches using gist (globe_point(lat, lng));
    create index on events (parish_id, category);

    create index on occurrence_changes (original_start);
    create index on occurrence_changes (moved_start);
  `.execute(db);
}
