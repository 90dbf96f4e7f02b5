import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A parish without a row has the usual allowance.
    create table allowances (
      parish_id text primary key references parishes on delete cascade,
      contacts integer not null,
      texts integer not null
    );

    -- Whether, when the message was sent, they followed its parish or group in the app.
    alter table inbox add has_app boolean not null default true;

    update inbox set has_app = false
    from messages
    where messages.id = message_id and user_id is not null
      and not exists (
        select from favorites where user_id = inbox.user_id and parish_id = messages.parish_id
      )
      and not exists (
        select from memberships
        where user_id = inbox.user_id and group_id = messages.group_id and not added_by_staff
      );
  `.execute(db);
}
