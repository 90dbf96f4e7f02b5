// In release 0.1.0, adding a Mass answered for its day.
import { getSheet } from '@parish/server/features/schedule/special-days/get-sheet';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { readReleasedRows, startUpgradedServer } from '../../support/upgraded-server';

const stBrendan = '7355584e-7c02-4eff-9db4-08af16491ab2';

const releasedRows = sql`
  ${await readReleasedRows()};

  insert into public.events (id, parish_id, title, category, local_start, local_end, rrule, updated_at)
  values
    ('morning', ${sql.lit(stBrendan)}, 'Mass', 'mass', '2027-01-01T08:00', '2027-01-01T09:00', 'FREQ=DAILY', now()),
    ('vigil', ${sql.lit(stBrendan)}, 'Mass', 'mass', '2027-01-02T17:00', '2027-01-02T18:00', 'FREQ=WEEKLY', now()),
    ('adoration', ${sql.lit(stBrendan)}, 'Adoration', 'adoration', '2027-01-01T09:00', '2027-01-01T12:00', 'FREQ=WEEKLY', now()),
    ('supper', ${sql.lit(stBrendan)}, 'Lord’s Supper', 'mass', '2027-03-25T19:00', '2027-03-25T20:00', null, now()),
    ('passion', ${sql.lit(stBrendan)}, 'Good Friday Liturgy', 'event', '2027-03-26T15:00', '2027-03-26T16:00', null, now()),
    ('easter', ${sql.lit(stBrendan)}, 'Easter Vigil', 'mass', '2027-03-27T20:30', '2027-03-27T23:00', null, now()),
    ('funeral', ${sql.lit(stBrendan)}, 'Funeral Mass', 'mass', '2027-12-08T11:00', '2027-12-08T12:00', null, now()),
    ('eve', ${sql.lit(stBrendan)}, 'Christmas Eve Mass', 'mass', '2027-12-24T16:00', '2027-12-24T17:00', null, now());
`;

const { context, guest, stop } = await startUpgradedServer(releasedRows);
afterAll(stop);

async function occurrenceOf(id, date) {
  const day = await guest.listOccurrences({ parishIds: [stBrendan], from: date, to: date });

  return day.occurrences.find(({ eventId }) => eventId === id);
}

test.each([
  ['Christmas morning’s Mass', 'morning', '2027-12-25'],
  ['Easter morning’s Mass', 'morning', '2027-03-28'],
])('after an upgrade, %s gains no warning', async (_, id, date) => {
  expect((await occurrenceOf(id, date)).unconfirmed).toBeUndefined();
});

test.each([
  ['a holy day’s Mass beside only a funeral', 'morning', '2027-12-08'],
  ['the weekly vigil of a Saturday Christmas', 'vigil', '2027-12-25'],
  ['weekly Adoration on Good Friday', 'adoration', '2027-03-26'],
])('after an upgrade, %s is unconfirmed', async (_, id, date) => {
  expect(await occurrenceOf(id, date)).toMatchObject({ unconfirmed: true });
});

test('after an upgrade, a Holy Week that has its three liturgies is saved', async () => {
  expect((await getSheet(context, stBrendan, '2027-03-28', 'en')).savedAt).not.toBeNull();
});
