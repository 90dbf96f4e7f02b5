import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A deleted account's rows become nobody's, so that its messages' counts stay as they were.
    alter table inbox drop constraint inbox_pkey, drop constraint inbox_user_id_fkey;
    alter table inbox
      alter user_id drop not null,
      add unique (user_id, message_id),
      add foreign key (user_id) references users on delete set null;

    alter table deliveries drop constraint deliveries_pkey, drop constraint deliveries_user_id_fkey;
    alter table deliveries
      alter user_id drop not null,
      add unique (user_id, message_id, channel),
      add foreign key (user_id) references users on delete set null;
  `.execute(db);
}
