import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { readReleasedRows, startUpgradedServer } from '../../support/upgraded-server';

const releasedRows = sql`
  ${await readReleasedRows()};

  insert into public.events (id, parish_id, title, category, local_start, local_end, rrule, updated_at)
  select id, (select min(id) from public.parishes), 'Vigil', 'adoration',
    '2010-01-06T22:00', '2010-01-07T06:00', rrule, now()
  from (values
    ('once', null),
    ('counted', 'FREQ=WEEKLY;BYDAY=WE,FR;COUNT=4'),
    ('until-a-date', 'FREQ=WEEKLY;UNTIL=20100127'),
    ('until-an-instant', 'FREQ=WEEKLY;UNTIL=20100127T120000Z;BYDAY=WE'),
    ('moved-past-its-end', 'FREQ=WEEKLY;COUNT=2'),
    ('until-9999', 'FREQ=WEEKLY;UNTIL=99991231T235959Z'),
    ('endless', 'FREQ=WEEKLY')
  ) as series (id, rrule);

  insert into public.occurrence_changes (event_id, original_start, moved_start, moved_end)
  values ('moved-past-its-end', '2010-01-13T22:00', '2027-01-20T22:00', '2027-01-21T06:00');
`;

const { context, stop } = await startUpgradedServer(releasedRows);
afterAll(stop);

test.each([
  ['once', '2010-01-07T06:00'],
  ['counted', '2010-01-16T06:00'],
  ['until-a-date', '2010-01-29T08:00'],
  ['until-an-instant', '2010-01-29T08:00'],
  ['moved-past-its-end', '2027-01-21T06:00'],
  ['until-9999', 'infinity'],
  ['endless', 'infinity'],
])('an upgrade finds that the event "%s" ends by %s', async (id, endsBy) => {
  const event = await context.db
    .selectFrom('events')
    .select('endsBy')
    .where('id', '=', id)
    .executeTakeFirst();

  expect(event).toEqual({ endsBy });
});
