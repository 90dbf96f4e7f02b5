import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table groups
      add is_private boolean not null default false,
      add constraint groups_private_is_not_open check (by_approval or not is_private);

    create table group_leaders (
      user_id text not null references users on delete cascade,
      group_id text not null references groups on delete cascade,
      -- Whether they have made a request as a leader at the group's parish.
      was_used boolean not null default false,
      primary key (user_id, group_id)
    );
    create index on group_leaders (group_id);

    -- The sender led the group and was not on the staff.
    alter table messages add by_leader boolean not null default false;
  `.execute(db);
}
