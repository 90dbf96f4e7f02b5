import { setDayClosed } from '@parish/server/features/schedule/special-days/close-day';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { readReleasedRows, startUpgradedServer } from '../../support/upgraded-server';

// In the release's rows it has cancelled 14 January, and confirmed Ash Wednesday.
const stBrendan = '7355584e-7c02-4eff-9db4-08af16491ab2';

const releasedRows = sql`
  ${await readReleasedRows()};

  insert into public.events (id, parish_id, title, category, local_start, local_end, rrule, updated_at)
  values
    ('daily', ${sql.lit(stBrendan)}, 'Mass', 'mass', '2027-01-01T17:00', '2027-01-01T18:00', 'FREQ=DAILY;UNTIL=20281231', now()),
    ('rosary', ${sql.lit(stBrendan)}, 'Rosary', 'event', '2027-01-01T07:00', '2027-01-01T08:00', 'FREQ=DAILY', now()),
    ('entered', ${sql.lit(stBrendan)}, 'Mass', 'mass', '2027-02-02T12:00', '2027-02-02T13:00', null, now()),
    ('retreat', ${sql.lit(stBrendan)}, 'Retreat', 'event', '2027-02-01T18:00', '2027-02-03T12:00', null, now()),
    ('passion', ${sql.lit(stBrendan)}, 'Santos Oficios', 'event', '2027-03-26T15:00', '2027-03-26T16:00', null, now()),
    ('soup', ${sql.lit(stBrendan)}, 'Soup after the Good Friday liturgy', 'event', '2027-03-26T17:00', '2027-03-26T18:00', null, now()),
    ('chapel', ${sql.lit(stBrendan)}, 'Adoration', 'adoration', '2027-01-01T00:00', '2027-01-01T01:00', 'FREQ=HOURLY', now());

  insert into public.occurrence_changes (event_id, original_start, cancelled, cancelled_days)
  values
    ('daily', '2027-02-02T17:00', true, '{2027-02-02}'),
    ('retreat', '2027-02-01T18:00', true, '{2027-02-02}'),
    ('rosary', '2027-02-02T07:00', false, '{}'),
    ('daily', '2027-02-05T17:00', true, '{2027-02-05}'),
    ('rosary', '2027-02-05T07:00', true, '{}'),
    ('daily', '2027-03-25T17:00', false, '{}');

  insert into public.confirmed_days (parish_id, date)
  values (${sql.lit(stBrendan)}, '2027-03-26'), (${sql.lit(stBrendan)}, '2027-12-08');
`;

const { context, guest, stop } = await startUpgradedServer(releasedRows);
afterAll(stop);

async function occurrencesOn(date) {
  return (await guest.listOccurrences({ parishIds: [stBrendan], from: date, to: date }))
    .occurrences;
}

async function occurrenceOf(id, date) {
  return (await occurrencesOn(date)).find(({ eventId }) => eventId === id);
}

test.each([
  ['a Mass of a cancelled day is off', 'daily', '2027-02-02', true],
  ['a time that was restored on a cancelled day is on', 'rosary', '2027-02-02', false],
  ['a Mass that was entered on a cancelled day is on', 'entered', '2027-02-02', false],
  ['a Mass that was restored in the Triduum is on', 'daily', '2027-03-25', false],
  ['a regular Mass is off on a confirmed Good Friday', 'daily', '2027-03-26', true],
])('after an upgrade, %s', async (_, id, date, cancelled) => {
  expect(await occurrenceOf(id, date)).toMatchObject({ cancelled });
});

test('after an upgrade, an event of several days is off on the cancelled day only', async () => {
  expect(await occurrenceOf('retreat', '2027-02-01')).toMatchObject({
    cancelled: false,
    cancelledDates: ['2027-02-02'],
  });
});

test.each([
  ['2027-02-10', undefined],
  ['2027-12-07', undefined],
  ['2027-12-08', undefined],
  ['2027-12-25', true],
])('after an upgrade, the regular Mass of %s has unconfirmed: %s', async (date, unconfirmed) => {
  expect((await occurrenceOf('daily', date)).unconfirmed).toBe(unconfirmed);
});

test('an upgrade names Good Friday’s liturgy by the title that named it before', async () => {
  const liturgies = (await occurrencesOn('2027-03-26')).filter((each) => each.passionLiturgy);

  expect(liturgies).toMatchObject([{ eventId: 'passion' }]);
});

test('reopening a day that the release cancelled restores only what went with the day', async () => {
  await setDayClosed(context, noAuthor, stBrendan, '2027-02-05', false);

  expect(await occurrenceOf('daily', '2027-02-05')).toMatchObject({ cancelled: false });
  expect(await occurrenceOf('rosary', '2027-02-05')).toMatchObject({ cancelled: true });
});

test('after an upgrade, Perpetual Adoration is not among a confirmed day’s times', async () => {
  expect(await occurrenceOf('chapel', '2027-12-08')).toBeUndefined();
});
