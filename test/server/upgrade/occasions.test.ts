import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { readReleasedRows, startUpgradedServer } from '../../support/upgraded-server';

const source = {
  fields: { title: 'Daily Mass' },
  changes: [{ details: { title: 'Funeral Mass' } }, { details: null }],
};

const upgradedSource = {
  fields: { title: 'Daily Mass', occasion: false },
  changes: [{ details: { title: 'Funeral Mass', occasion: true } }, { details: null }],
};

const titles = [
  ['Mass of Christian Burial for Ann Lee', true],
  ['MISA DE XV AÑOS', true],
  ['Memorial Mass – Ann Lee', true],
  ['All Souls Memorial Mass: bring a photo', false],
  ['Wedding Anniversary Mass', false],
  ['Sunday Mass', false],
] as const;

const releasedRows = sql`
  ${await readReleasedRows()};

  insert into public.events (id, parish_id, title, category, local_start, local_end, updated_at)
  select title, (select min(id) from public.parishes), title, 'mass',
    '2027-01-10T09:00', '2027-01-10T10:00', now()
  from unnest(array[${sql.join(titles.map(([title]) => sql.lit(title)))}]) as title;

  insert into public.occurrence_changes (event_id, original_start, details)
  values ('Sunday Mass', '2027-01-10T09:00', '{"title": "Nuptial Mass"}');

  insert into public.imported_events (parish_id, key, held, source, before_hold)
  select min(id), 'daily', true, ${sql.lit(JSON.stringify(source))},
    ${sql.lit(JSON.stringify({ base: source, ours: source, timezone: 'America/Chicago' }))}
  from public.parishes;
`;

const { context, stop } = await startUpgradedServer(releasedRows);
afterAll(stop);

test.each(titles)('an upgrade finds whether "%s" is an occasion: %s', async (id, occasion) => {
  const event = await context.db
    .selectFrom('events')
    .select('occasion')
    .where('id', '=', id)
    .executeTakeFirst();

  expect(event).toEqual({ occasion });
});

test('one date of a series that was retitled as a wedding becomes an occasion', async () => {
  const change = await context.db
    .selectFrom('occurrenceChanges')
    .select('details')
    .where('eventId', '=', 'Sunday Mass')
    .executeTakeFirst();

  expect(change?.details).toEqual({ title: 'Nuptial Mass', occasion: true });
});

test('what an import remembers of an event gains the same guesses, and loses nothing', async () => {
  const remembered = await context.db
    .selectFrom('importedEvents')
    .select(['source', 'beforeHold'])
    .where('key', '=', 'daily')
    .executeTakeFirst();

  expect(remembered).toMatchObject({
    source: upgradedSource,
    beforeHold: { base: upgradedSource, ours: upgradedSource, timezone: 'America/Chicago' },
  });
});
