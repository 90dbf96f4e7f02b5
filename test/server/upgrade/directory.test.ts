import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startUpgradedServer } from '../../support/upgraded-server';
import { directoryOf } from '../imports/directory';

const releasedRows = sql`
  insert into parishes (id, lat, lng, timezone, staff_edited, directory_id, directory_key,
    name, street, city, region, postal_code, calendar_region, search_name, search_place)
  select *, 'St. Ann', '', '', 'GA', '', 'us', '', '' from (values
    ('blakely', 31.384, -84.933, 'America/Chicago', '{}'::text[], null, null),
    ('texico', 34.391, -103.048, 'America/Chicago', '{phone}', null, null),
    ('chosen-by-staff', 31.384, -84.933, 'America/Chicago', '{timezone}', null, null),
    ('edited-by-publisher', 31.384, -84.933, 'America/Chicago', '{}', null, null),
    ('far-from-a-border', 32.08, -81.09, 'America/Chicago', '{}', null, null),
    ('with-id', 33.7, -84.4, 'America/New_York', '{name}', '7', null),
    ('with-key', 33.7, -84.4, 'America/New_York', '{}', null, 'holy family|1 elm st|30303')
  ) as released;

  insert into parishes (id, lat, lng, postal_code, timezone,
    name, street, city, region, calendar_region, search_name, search_place)
  select 'at-its-zip', lat, lng, zip, 'America/Chicago', 'St. Paul', '9 Oak St', 'Waco', 'TX', 'us', '', ''
  from zip_codes where zip = '76701';

  insert into users (id, is_publisher, has_signed_in, created_at) values ('editor', true, true, now());
  insert into activity (parish_id, author_id, action, at)
  values ('edited-by-publisher', 'editor', 'changed the parish’s details', now());
`;

const { given, guest, stop } = await startUpgradedServer(releasedRows);
const { api } = await given.publisher();
const { send } = directoryOf(api);
afterAll(stop);

test.each([
  ['blakely', 'America/New_York'],
  ['texico', 'America/Denver'],
])('an upgrade gives %s the zone on its own side of the border', async (id, timezone) => {
  expect(await guest.getParish(id)).toMatchObject({ timezone });
});

test.each(['chosen-by-staff', 'edited-by-publisher', 'far-from-a-border'])(
  'an upgrade keeps a zone that is %s',
  async (id) => {
    expect(await guest.getParish(id)).toMatchObject({ timezone: 'America/Chicago' });
  },
);

test("a parish keeps its directory's ID and its staff's edits through an upgrade", async () => {
  await send('7,St. Jude,5 Ash St,Atlanta,GA,30305,,');

  expect(await guest.getParish('with-id')).toMatchObject({ name: 'St. Ann', street: '5 Ash St' });
});

test('a parish is still known by the spelling that its directory had before an upgrade', async () => {
  await send(',Holy Family,1 Elm Street,Atlanta,GA,30303,,');

  expect(await guest.getParish('with-key')).toMatchObject({ name: 'Holy Family' });
});

test('a position that came from a ZIP before an upgrade follows the ZIP after it', async () => {
  const parish = await api.getParishDetails('at-its-zip');

  const { timezone } = await api.editParish(parish.id, { ...parish, postalCode: '79901' });

  expect(timezone).toBe('America/Denver');
});

test("a city's ZIP that reaches far into the backcountry is centred in the city", async () => {
  expect(await api.getPlace('99503')).toMatchObject({ lng: expect.closeTo(-149.9, 0) });
});
