import { sql, type Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import type { DirectoryNames } from '../../../db/tables';

/** An ID or a key by which a directory has named a parish. */
export type DirectoryName = Selectable<DirectoryNames>;

const parishesAtOnce = 2_000;

/** Every parish with its names, in pages so that the server answers others in between. */
export async function* loadNamedParishes({ db }: Context) {
  let lastId: string | undefined = '';

  while (lastId !== undefined) {
    const parishes = await loadPage(db, lastId);

    yield* parishes;
    lastId = parishes.at(-1)?.id;
  }
}

function loadPage(db: Database, afterId: string) {
  return db
    .selectFrom('parishes')
    .select(['id', 'name', 'street', 'city', 'region', 'postalCode'])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('directoryNames').selectAll().whereRef('parishId', '=', 'parishes.id'),
      ).as('names'),
    )
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(parishesAtOnce)
    .execute();
}

/** The names are sent as one JSON parameter. This does not undo a merge made during the import. */
export async function saveNames({ db }: Context, names: DirectoryName[]): Promise<void> {
  await sql`
    insert into directory_names (kind, name, parish_id, standing)
    select * from json_to_recordset(${JSON.stringify(names)})
      as (kind directory_name_kind, name text, "parishId" text, standing directory_name_standing)
    on conflict (kind, name) do update
    set parish_id = excluded.parish_id, standing = excluded.standing
    where directory_names.standing <> 'merged'
  `.execute(db);
}
