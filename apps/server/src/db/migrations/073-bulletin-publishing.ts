import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- publish_at is on the parish's wall clock, so that it follows a change of the parish's zone.
    alter table bulletins
      add publish_at text,
      add email_when_due boolean not null default false,
      add scheduled_by text references users on delete set null,
      add check (publish_at is null or published_at is null);
    create index on bulletins (publish_at) where publish_at is not null;
    create index on bulletins (scheduled_by);

    -- For a copy of another parish's edition: the id of the first original, which may since have
    -- been deleted, and a digest of what was copied, which tells whether it has been edited.
    alter table bulletins add original_id text, add copied_digest text;
    create unique index on bulletins (original_id, parish_id);

    create type message_kind as enum ('message', 'bulletin_push', 'bulletin_email');
    alter table messages add kind message_kind not null default 'message';
    update messages set kind = 'bulletin_push' where bulletin_id is not null;

    -- An email outlives its edition, for the sake of its links to unsubscribe and the allowance.
    alter table messages
      drop constraint messages_bulletin_id_key,
      drop constraint messages_bulletin_id_fkey,
      add unique (bulletin_id, kind),
      add foreign key (bulletin_id) references bulletins on delete set null;
  `.execute(db);
}
