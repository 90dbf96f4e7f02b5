import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A message to several audiences is a row for each. Their sending_id is the first row's id.
    alter table messages add sending_id text;
    update messages set sending_id = id;
    alter table messages alter sending_id set not null;
    create index on messages (sending_id);

    -- Where replies go.
    alter table parishes add email text;
    alter table groups add email text;
  `.execute(db);
}
