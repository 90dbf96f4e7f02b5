import { find } from 'geo-tz/all';
import { sql, type Kysely } from 'kysely';

interface Parish {
  id: string;
  lat: number;
  lng: number;
  timezone: string;
  abroad: boolean;
}

// The migration's own copy, so that later changes to the server do not change what it does.
const zonesOfUnitedStates = [
  /^America\/(New_York|Detroit|Chicago|Menominee|Denver|Boise|Phoenix|Los_Angeles)$/,
  /^America\/(Indiana|Kentucky|North_Dakota)\//,
  /^America\/(Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak|Puerto_Rico|St_Thomas)$/,
  /^Pacific\/(Honolulu|Guam|Saipan|Pago_Pago)$/,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await createDirectoryNames(db);
  await recordSources(db);
  await moveRemoteZipCentres(db);
  await correctTimeZones(db);
}

async function createDirectoryNames(db: Kysely<unknown>) {
  await sql`
    -- A key is a parish's name, street and ZIP in plain words.
    create type directory_name_kind as enum ('id', 'key');

    -- A parish takes its facts from its own row. A repeat is a file's second row for it, and a
    -- merged row is that of a parish which the publisher merged into it.
    create type directory_name_standing as enum ('own', 'repeat', 'merged');

    -- Every way in which a directory has named a parish, so that the next file still finds it.
    create table directory_names (
      kind directory_name_kind not null,
      name text collate "C" not null,
      parish_id text not null references parishes on delete cascade,
      standing directory_name_standing not null default 'own',
      primary key (kind, name)
    );
    create index on directory_names (parish_id);

    insert into directory_names (kind, name, parish_id)
    select 'id', directory_id, id from parishes where directory_id is not null
    on conflict do nothing;

    insert into directory_names (kind, name, parish_id)
    select 'key', directory_key, id from parishes where directory_key is not null
    on conflict do nothing;

    alter table parishes drop directory_id, drop directory_key;
  `.execute(db);
}

async function recordSources(db: Kysely<unknown>) {
  await sql`
    -- From now on it has the publisher's edits too.
    alter table parishes rename staff_edited to edited_fields;

    -- False where the position is only the centre of the parish's ZIP or town.
    alter table parishes add position_given boolean not null default true;

    update parishes set position_given = false where (lat, lng) in (select lat, lng from zip_codes);
  `.execute(db);
}

// A few town ZIPs also serve a vast backcountry: the centre of Anchorage's 99503 is 450 km away.
async function moveRemoteZipCentres(db: Kysely<unknown>) {
  await sql`
    update zip_codes as zip set lat = town.lat, lng = town.lng
    from towns as town
    where town.name = zip.city and town.region = zip.region and town.zip_count > 2
      and surface_km(globe_point(zip.lat, zip.lng), globe_point(town.lat, town.lng)) > 80
  `.execute(db);
}

// Zones came from a coarse map, which near a border gave the zone beside the true one. Which
// fields a publisher changed was not recorded, so a parish that one has edited is left alone.
async function correctTimeZones(db: Kysely<unknown>) {
  const { rows } = await sql<Parish>`
    select id, lat, lng, timezone, calendar_region = 'general' as abroad
    from parishes
    where 'timezone' <> all(edited_fields) and id not in (
      select parish_id from activity join users on users.id = author_id
      where is_publisher and action = 'changed the parish’s details'
    )
  `.execute(db);

  for (const parish of rows.filter(hasNeighbouringZone)) {
    await sql`
      update parishes set timezone = ${timeZoneAt(parish)}, version = version + 1
      where id = ${parish.id}
    `.execute(db);
  }
}

/** The coarse map erred by under a degree. A zone from farther away was chosen by someone. */
function hasNeighbouringZone(parish: Parish): boolean {
  const { lat, lng, timezone, abroad } = parish;
  const trueZone = timeZoneAt(parish);
  const isMisplaced = !abroad && !zonesOfUnitedStates.some((names) => names.test(trueZone));
  if (timezone === trueZone || isMisplaced) return false;

  const steps = [-0.8, -0.4, -0.2, -0.1, -0.05, 0, 0.05, 0.1, 0.2, 0.4, 0.8];
  const around = steps.flatMap((north) =>
    steps.map((east) => ({ lat: lat + north, lng: lng + east })),
  );

  return around
    .filter((position) => Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180)
    .some((position) => timeZoneAt(position) === timezone);
}

function timeZoneAt({ lat, lng }: Pick<Parish, 'lat' | 'lng'>): string {
  return find(lat, lng)[0] ?? 'Etc/GMT';
}
