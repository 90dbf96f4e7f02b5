import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type email_dead_cause as enum ('unknown', 'bounced', 'complained');

    alter table users add email_dead_cause email_dead_cause, add email_proved_at timestamptz;
  `.execute(db);
}
