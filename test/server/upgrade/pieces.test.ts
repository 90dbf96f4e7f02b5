import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { readReleasedRows, startUpgradedServer } from '../../support/upgraded-server';

const releasedRows = sql`
  ${await readReleasedRows()};

  insert into public.events
    (id, parish_id, title, category, local_start, local_end, rrule, first_event_id, updated_at)
  select id, (select min(id) from public.parishes), 'Mass', 'mass',
    start::timestamp, start::timestamp, rrule, first_event_id, now()
  from (values
    ('ended', '2027-01-06T18:00', 'FREQ=WEEKLY;UNTIL=20270119', null),
    ('after-ended', '2027-01-19T18:00', 'FREQ=WEEKLY', 'ended'),
    ('lifted', '2027-01-06T18:00', 'FREQ=WEEKLY', null),
    ('beside-lifted', '2027-01-21T18:00', 'FREQ=WEEKLY', 'lifted')
  ) as pieces (id, start, rrule, first_event_id);
`;

const { context, stop } = await startUpgradedServer(releasedRows);
afterAll(stop);

const findEvent = (id) =>
  context.db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();

test('pieces that follow one another are one series after an upgrade', async () => {
  expect(await findEvent('after-ended')).toMatchObject({ firstEventId: 'ended' });
});

test('pieces that ran side by side are two series after an upgrade', async () => {
  expect(await findEvent('beside-lifted')).toMatchObject({ firstEventId: null });
});

test('an upgrade outdates a draft that has the end of an earlier piece', async () => {
  expect(await findEvent('ended')).toMatchObject({ version: 2 });
});
