import { sql, type Kysely } from 'kysely';

// These served a search nearby that read rules in SQL. All that they held follows from other columns.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table events drop usual_days;
    drop function mark_of_day;

    drop function copy_parish_of_event cascade;
    alter table occurrence_changes drop parish_id;
  `.execute(db);
}
