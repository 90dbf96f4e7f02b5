import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eveningMass, startEventsServer } from './parish-office';

const { given, parishOffice } = await startEventsServer();

test.each([
  ['2026-08-01T16:00', 'FREQ=WEEKLY', '2026-08-15', ['08-01 16:00', '08-08 16:00', '08-15 16:00']],
  [
    '2026-01-06T19:00',
    'FREQ=MONTHLY;BYDAY=1TU',
    '2026-03-31',
    ['01-06 19:00', '02-03 19:00', '03-03 19:00'],
  ],
  ['2027-01-07T23:00', 'FREQ=WEEKLY;BYDAY=TH,FR', '2027-01-13', ['01-07 23:00', '01-08 23:00']],
  ['2026-10-28T14:00', 'rrule:freq=weekly', '2026-11-04', ['10-28 14:00', '11-04 14:00']],
  ['2027-01-07T19:00', 'FREQ=DAILY;UNTIL=20270108', '2027-01-31', ['01-07 19:00', '01-08 19:00']],
  [
    '2027-01-07T19:00',
    'FREQ=DAILY;UNTIL=20270108T190000',
    '2027-01-31',
    ['01-07 19:00', '01-08 19:00'],
  ],
  ['2027-01-07T19:00', 'FREQ=DAILY;UNTIL=20270108T190000Z', '2027-01-31', ['01-07 19:00']],
])('from %s in Los Angeles, %s falls on the right dates', async (start, rrule, to, expected) => {
  const { parish, api, calendar } = await parishOffice({ timezone: 'America/Los_Angeles' });

  await api.createEvent(parish.id, { ...eveningMass, start, end: start, rrule });

  expect(await calendar(start.slice(0, 10), to)).toEqual(expected);
});

test.each([
  [{ rrule: 'every sunday' }, 'The repeat rule must be a rule like'],
  [{ rrule: 'FREQ=WEEKLY;BYDAY=XX' }, 'The repeat rule must not have BYDAY=XX'],
  [{ rrule: 'FREQ=DAILY\nEXDATE:20270107' }, 'The repeat rule must not have'],
  [{ rrule: 'FREQ=DAILY;INTERVAL=0' }, 'The repeat rule must not have INTERVAL=0'],
  [{ rrule: 'FREQ=DAILY;UNTIL=20270231' }, 'The repeat rule must not have UNTIL'],
  [{ rrule: 'FREQ=DAILY;COUNT=2;UNTIL=20280101' }, 'both COUNT and UNTIL'],
  [{ rrule: 'FREQ=MINUTELY' }, 'more often than hourly'],
  [{ rrule: 'FREQ=HOURLY;BYMINUTE=0,30' }, 'more often than hourly'],
  [{ rrule: 'FREQ=DAILY;BYSECOND=0,1' }, 'more often than hourly'],
  [{ rrule: 'FREQ=DAILY;COUNT=999999999' }, 'COUNT of at most 1000'],
  [{ rrule: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30' }, 'gives no date'],
  [{ rrule: 'FREQ=HOURLY;INTERVAL=24;BYHOUR=3' }, 'gives no date'],
  [{ rrule: 'FREQ=DAILY;UNTIL=20260101' }, 'gives no date'],
  [{ end: '2027-01-06T17:00' }, 'The end must not be before the start'],
  [{ end: '2127-01-06T19:00' }, 'The end must be at most 60 days after the start'],
  [{ start: '2027-01-06T18:00Z' }, "start must be a time on the parish's clock"],
  [{ start: '2026-02-30T18:00' }, 'The start must be on a real date'],
  [{ allDay: true }, 'The end must be a later midnight'],
])('an event with %j is refused, saying "%s"', async (fields, words) => {
  const { parish, api } = await parishOffice();

  await expect(api.createEvent(parish.id, { ...eveningMass, ...fields })).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(words),
  });
});

test('a create that is sent twice at once makes one event', async () => {
  const { parish, api, calendar } = await parishOffice();
  const event = { ...eveningMass, rrule: null, id: randomUUID() };

  await Promise.all([api.createEvent(parish.id, event), api.createEvent(parish.id, event)]);

  expect(await calendar()).toEqual(['01-06 18:00']);
});

test("the id of another parish's event is refused", async () => {
  const { parish, api } = await parishOffice();
  const { id } = await given.event(await given.parish());

  await expect(api.createEvent(parish.id, { ...eveningMass, id })).rejects.toMatchObject({
    code: 'conflict',
  });
});

test('the preview gives the next five dates from today', async () => {
  const { parish, api } = await parishOffice();

  const { starts } = await api.previewStarts(parish.id, {
    start: '2020-01-03T08:00',
    rrule: 'FREQ=MONTHLY;BYDAY=1FR',
  });

  expect(starts.map((start) => start.slice(0, 10))).toEqual([
    '2027-02-05',
    '2027-03-05',
    '2027-04-02',
    '2027-05-07',
    '2027-06-04',
  ]);
});

test('the list of series leaves out those that have ended', async () => {
  const { parish, api } = await parishOffice();
  await given.event(parish, eveningMass);
  await given.event(parish, { start: '2026-02-20T19:00', rrule: 'FREQ=WEEKLY;COUNT=6' });

  expect((await api.listSeries(parish.id)).events).toMatchObject([{ title: 'Evening Mass' }]);
});
