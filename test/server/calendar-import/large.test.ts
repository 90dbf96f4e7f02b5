import { calendarLimits } from '@parish/contract/office';
import { applyPlan } from '@parish/server/features/schedule/calendar-import/apply-plan';
import { planImport } from '@parish/server/features/schedule/calendar-import/plan-import';
import { readCalendar } from '@parish/server/features/schedule/calendar-import/reading/read-calendar';
import { changeParish } from '@parish/server/features/parishes/details/change-parish';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { fishFry, icalendar } from '../../support/icalendar';
import { watchQueries } from '../../support/watch-queries';
import { startImportingServer } from './importing-parish';

const { server, importingParish } = await startImportingServer();

const many = (length, properties) =>
  Array.from({ length }, (_, index) => ({
    ...fishFry,
    UID: `event-${index}`,
    LOCATION: `Room ${index}`,
    ...properties,
  }));

const read = (events) =>
  readCalendar(Buffer.from(icalendar(...events)), { timezone: 'America/Chicago', year: 2027 });

test('an import into a small table does not scan it for each new event', async () => {
  const { parish } = await importingParish();
  const destination = { parishId: parish.id, feedId: null };

  const { rows } = await changeParish(server.context, parish.id, async (inside) => {
    for (const calendar of [read(many(10)), read(many(500))]) {
      await applyPlan(inside, destination, await planImport(inside, destination, calendar));
    }

    return sql<{ scanned: number }>`
      select seq_tup_read::int as scanned from pg_stat_xact_user_tables where relname = 'events'
    `.execute(inside.db);
  });

  expect(rows[0].scanned).toBeLessThan(10_000);
});

test('600 changed events are all stored, in a few queries', async () => {
  const { parish, importEvents, occurrences } = await importingParish();
  await importEvents(...many(600));
  const { context, rowCounts } = watchQueries(server.context);
  const destination = { parishId: parish.id, feedId: null };
  const renamed = read(many(600, { SUMMARY: 'Soup Supper' }));

  await applyPlan(context, destination, await planImport(context, destination, renamed));

  expect((await occurrences()).map(({ title }) => title)).toEqual(Array(600).fill('Soup Supper'));
  expect(rowCounts.length).toBeLessThan(30);
});

test('a file is previewed while its parish is locked', async () => {
  const { parish, importFile } = await importingParish();

  const report = await changeParish(server.context, parish.id, () =>
    importFile(icalendar(fishFry), { dryRun: true }),
  );

  expect(report.added).toBe(1);
});

test('a calendar to follow is previewed while its parish is locked', async () => {
  const { parish, api, url } = await importingParish();
  server.feeds.set(url, icalendar(fishFry));

  const report = await changeParish(server.context, parish.id, () =>
    api.followFeed(parish.id, { url }, { dryRun: true }),
  );

  expect(report.added).toBe(1);
});

test('ten daily series in UTC ask Intl no more than one does', () => {
  const daily = { DTSTART: '20270105T150000Z', RRULE: 'FREQ=DAILY' };
  const format = vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  read(many(1, daily));
  const forOne = format.mock.calls.length;
  format.mockClear();

  read(many(10, daily));

  expect(format).toHaveBeenCalledTimes(forOne);
});

test('a calendar that lists too many dates is refused', async () => {
  const { importEvents } = await importingParish();
  const dates = Array(calendarLimits.changedDates + 1).fill('20270205T170000');

  await expect(importEvents({ ...fishFry, RDATE: dates.join() })).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('150,000 dates'),
  });
});

test('a few lines that would move too many dates are refused', () => {
  const hourly = many(18, { DTSTART: '20270105T150000Z', RRULE: 'FREQ=HOURLY;UNTIL=20271231' });

  expect(() => read(hourly)).toThrow('150,000 dates');
});

test('a series with too many moved dates of its own is skipped', () => {
  const { skipped } = read(many(1, { DTSTART: '19800105T150000Z', RRULE: 'FREQ=HOURLY' }));

  expect(skipped).toMatchObject([{ reason: expect.stringContaining('More than 10,000') }]);
});

test.each(['20270105T150000', '20270105T150000Z'])(
  'an event at %s is skipped if the parts of its rule clash',
  (DTSTART) => {
    const { skipped } = read(many(1, { DTSTART, RRULE: 'FREQ=MONTHLY;BYWEEKNO=20' }));

    expect(skipped).toMatchObject([{ reason: 'Its rule must be yearly to have BYWEEKNO' }]);
  },
);

test('a series that a later import extends shows its new dates', async () => {
  const { importEvents, calendar } = await importingParish();
  await importEvents({ ...fishFry, RRULE: 'FREQ=WEEKLY;COUNT=1' });

  await importEvents({ ...fishFry, RRULE: 'FREQ=WEEKLY;COUNT=2' });

  expect(await calendar('2027-02-01', '2027-02-28')).toEqual(['02-05 17:00']);
});

test('a date that is added after the end of its series shows', async () => {
  const { importEvents, calendar } = await importingParish();

  await importEvents({ ...fishFry, RRULE: 'FREQ=WEEKLY;COUNT=2', RDATE: '20270604T170000' });

  expect(await calendar('2027-06-01', '2027-06-30')).toEqual(['06-04 17:00']);
});
