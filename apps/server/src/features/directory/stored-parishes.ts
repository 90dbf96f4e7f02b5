import { sql } from 'kysely';
import type { Context } from '../../context';
import { parishColumns } from '../parishes/columns';
import { searchColumnsOf } from '../parishes/search/words';
import type { ParishFacts } from './listing';

export interface ListedParish extends ParishFacts {
  id: string;
  directoryId: string | null;
  directoryKey: string;
}

/** The lock keeps staff from saving an edit that the import would then write over. */
export async function loadParishes({ db }: Context, ids: string[], { lock }: { lock: boolean }) {
  const parishes = await db
    .selectFrom('parishes')
    .select([...parishColumns, 'staffEdited', 'directoryId', 'directoryKey'])
    .where(sql<boolean>`id = any(${ids})`)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .execute();

  return new Map(parishes.map((parish) => [parish.id, parish]));
}

/** The rows travel as one JSON value, which is far quicker to send than a parameter for each cell. */
export async function saveParishes({ db }: Context, parishes: ListedParish[]): Promise<void> {
  const rows = parishes.map(toRow);
  if (!rows[0]) return;

  const names = Object.keys(rows[0]);
  const columns = sql.join(names.map((name) => sql.ref(name)));
  const newValues = sql.join(names.map((name) => sql.ref(`excluded.${name}`)));

  await sql`
    insert into parishes (${columns})
    select ${columns} from json_populate_recordset(null::parishes, ${JSON.stringify(rows)})
    on conflict (id) do update set (${columns}) = (${newValues}), version = parishes.version + 1
  `.execute(db);
}

function toRow(parish: ListedParish) {
  const { postalCode, calendarRegion, givingUrl, directoryId, directoryKey, ...rest } = parish;
  const { searchName, searchPlace } = searchColumnsOf(parish);

  return {
    ...rest,
    postal_code: postalCode,
    calendar_region: calendarRegion,
    giving_url: givingUrl,
    directory_id: directoryId,
    directory_key: directoryKey,
    search_name: searchName,
    search_place: searchPlace,
  };
}
