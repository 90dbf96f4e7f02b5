import { type Kysely, sql } from 'kysely';

/** Each table that a cached reply draws on, with its column that names the parish. */
const tables = {
  parishes: 'id',
  churches: 'parish_id',
  // A change to one occurrence also updates its event.
  events: 'parish_id',
  standing_notes: 'parish_id',
  confirmed_days: 'parish_id',
  grants: 'parish_id',
  bulletins: 'parish_id',
};

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    drop table bulletin_lists;

    -- The version is the id of the last transaction that changed something of the parish's.
    create table parish_versions (id text primary key, version text not null);
    insert into parish_versions select id, pg_current_xact_id() from parishes;

    create function advance_parish_version() returns trigger language plpgsql as $$
    begin
      -- Commits take turns, or two that changed the same parishes in opposite orders would deadlock.
      perform pg_advisory_xact_lock(hashtext('parish versions'));

      insert into parish_versions
      values (to_jsonb(coalesce(new, old)) ->> tg_argv[0], pg_current_xact_id())
      on conflict (id) do update set version = excluded.version
      where parish_versions.version <> excluded.version;
      return null;
    end $$;
  `.execute(db);

  // Deferred to the commit, so that a long import holds no lock on the versions while it runs.
  for (const [table, column] of Object.entries(tables)) {
    await sql`
      create constraint trigger advance_parish_version
      after insert or update or delete on ${sql.table(table)} initially deferred
      for each row execute function advance_parish_version(${sql.lit(column)})
    `.execute(db);
  }
}
