import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions add is_office boolean not null default false;

    -- Earlier sessions did not say. A wrong guess only gives someone a link that they do not need.
    update sessions set is_office = true
    where token_hash not in (select session_token_hash from devices)
      and user_id in (
        select user_id from grants
        union select user_id from group_leaders
        union select id from users where is_publisher
      );
  `.execute(db);
}
