import { sql } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { Refusal } from '../../../refusal';
import { searchColumnsOf } from '../../../text/search-words';
import { parishColumns, type ParishColumns } from '../../parishes/details/columns';
import { giveShortNames } from '../../parishes/details/short-names';

export type ParishFacts = Omit<ParishColumns, 'id'> & { positionGiven: boolean };

interface ListedParish {
  id: string;
  facts: ParishFacts;
  /** One more than the version that the row was compared with. */
  version: number;
}

export type ParishRow = ReturnType<typeof toRow>;

/** It takes no lock, which would hold up the staff of every parish in the file. */
export async function loadParishes({ db }: Context, ids: string[]) {
  const parishes = await db
    .selectFrom('parishes')
    .select([...parishColumns, 'positionGiven', 'editedFields', 'version'])
    .where('id', '=', anyOf(ids))
    .execute();

  return new Map(parishes.map((parish) => [parish.id, parish]));
}

/** The rows are sent as one JSON parameter, which is far quicker than a parameter for each cell. */
export async function saveParishes({ db }: Context, rows: ParishRow[]): Promise<void> {
  if (!rows[0]) return;

  const names = Object.keys(rows[0]);
  const columns = sql.join(names.map((name) => sql.ref(name)));
  const newValues = sql.join(names.map((name) => sql.ref(`excluded.${name}`)));

  const { numAffectedRows } = await sql`
    insert into parishes (${columns})
    select ${columns} from json_populate_recordset(null::parishes, ${JSON.stringify(rows)})
    on conflict (id) do update set (${columns}) = (${newValues})
    where parishes.version < excluded.version
  `.execute(db);

  if (Number(numAffectedRows) < rows.length) throw editedMeanwhile();

  const added = rows.filter(({ version }) => version === 1);
  await giveShortNames(db, added);
}

export function editedMeanwhile(): Refusal {
  return new Refusal(
    'edited_meanwhile',
    'A parish was edited during the import. Import the file again.',
  );
}

export function toRow({ id, facts, version }: ListedParish) {
  const { searchName, searchPlace } = searchColumnsOf(facts);

  return {
    id,
    version,
    name: facts.name,
    street: facts.street,
    city: facts.city,
    region: facts.region,
    postal_code: facts.postalCode,
    lat: facts.lat,
    lng: facts.lng,
    position_given: facts.positionGiven,
    timezone: facts.timezone,
    calendar_region: facts.calendarRegion,
    phone: facts.phone,
    email: facts.email,
    website: facts.website,
    giving_url: facts.givingUrl,
    search_name: searchName,
    search_place: searchPlace,
  };
}
