import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type parish_colour as enum ('burgundy', 'blue', 'teal', 'green', 'violet', 'bronze');

    alter table parishes add colour parish_colour not null default 'burgundy';
  `.execute(db);
}
