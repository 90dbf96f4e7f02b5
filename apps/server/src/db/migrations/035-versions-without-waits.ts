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
  for (const table of Object.keys(tables)) {
    await sql`drop trigger advance_parish_version on ${sql.table(table)}`.execute(db);
  }

  await sql`
    drop function advance_parish_version;

    -- A parish's version is all of its rows here. Each transaction adds a row of its own, so none
    -- waits for another, and the version changes whichever of them commits first.
    alter table parish_versions drop constraint parish_versions_pkey, add primary key (id, version);

    create function advance_parish_versions() returns trigger language plpgsql as $$
    declare
      parish_ids text[];
      own_version text := pg_current_xact_id();
    begin
      execute format('select array_agg(distinct %I) from changed', tg_argv[0]) into parish_ids;

      insert into parish_versions select unnest(parish_ids), own_version on conflict do nothing;

      -- A locked row is one that another transaction is deleting.
      delete from parish_versions where ctid = any(array(
        select ctid from parish_versions where id = any(parish_ids) and version <> own_version
        for update skip locked
      ));
      return null;
    end $$;

    create procedure track_parish_versions(tracked regclass, parish_column text)
    language plpgsql as $$
    declare
      definition text := 'create trigger advance_parish_versions_on_%1$s after %1$s on %3$s
        referencing %2$s table as changed
        for each statement execute function advance_parish_versions(%4$L)';
    begin
      execute format(definition, 'insert', 'new', tracked, parish_column);
      execute format(definition, 'update', 'new', tracked, parish_column);
      execute format(definition, 'delete', 'old', tracked, parish_column);
    end $$;
  `.execute(db);

  for (const [table, column] of Object.entries(tables)) {
    await sql`call track_parish_versions(${sql.lit(table)}, ${sql.lit(column)})`.execute(db);
  }
}
