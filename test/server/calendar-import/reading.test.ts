import { expect, test } from 'vitest';
import { fishFry, icalendar, sundayMass } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { importingParish } = await startImportingServer();

const secondSunday = { ...sundayMass, RRULE: undefined, 'RECURRENCE-ID': '20270117T090000' };
const inZone = (tzid, start, RRULE) => ({
  ...sundayMass,
  DTSTART: undefined,
  [`DTSTART;TZID=${tzid}`]: start,
  RRULE,
});

test('a preview gives the report and changes nothing', async () => {
  const { importFile, calendar } = await importingParish();

  const report = await importFile(icalendar(sundayMass, fishFry), { dryRun: true });

  expect(report).toEqual({ added: 2, updated: 0, unchanged: 0, removed: 0, skipped: [] });
  expect(await calendar()).toEqual([]);
});

test.each([
  [
    'a removed date is cancelled',
    [{ ...sundayMass, EXDATE: '20270117T150000Z' }],
    ['01-10 09:00', '01-17 09:00 cancelled', '01-24 09:00'],
  ],
  [
    'a date that is removed by its day alone is cancelled',
    [{ ...sundayMass, 'EXDATE;VALUE=DATE': '20270117' }],
    ['01-10 09:00', '01-17 09:00 cancelled', '01-24 09:00'],
  ],
  [
    'a moved date appears once',
    [{ ...secondSunday, DTSTART: '20270116T170000' }, sundayMass],
    ['01-10 09:00', '01-16 17:00', '01-24 09:00'],
  ],
  [
    'an added date appears',
    [{ ...sundayMass, RDATE: '20270112T190000' }],
    ['01-10 09:00', '01-12 19:00', '01-17 09:00', '01-24 09:00'],
  ],
  [
    'an added period appears',
    [{ ...fishFry, 'RDATE;VALUE=PERIOD': '20270112T190000/PT3H' }],
    ['01-12 19:00', '01-29 17:00'],
  ],
  [
    'a cancelled event is shown as cancelled',
    [{ ...fishFry, STATUS: 'CANCELLED' }],
    ['01-29 17:00 cancelled'],
  ],
  [
    'one date without its series appears',
    [{ ...secondSunday, DTSTART: '20270117T100000' }],
    ['01-17 10:00'],
  ],
  [
    'a start that does not fit its rule appears',
    [{ ...fishFry, RRULE: 'FREQ=WEEKLY;BYDAY=SA' }],
    ['01-29 17:00', '01-30 17:00'],
  ],
  [
    "Outlook's name for a zone is understood",
    [inZone('Eastern Standard Time', '20270110T090000')],
    ['01-10 08:00'],
  ],
  [
    "Mondays in Manila are the parish's Sundays",
    [inZone('Asia/Manila', '20270111T080000', 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270118T000000Z')],
    ['01-10 18:00', '01-17 18:00'],
  ],
])('%s', async (_, events, expected) => {
  const { importEvents, calendar } = await importingParish();

  await importEvents(...events);

  expect(await calendar()).toEqual(expected);
});

test("a series in Rome keeps its instants in the weeks when only the parish's clocks have changed", async () => {
  const { importEvents, calendar } = await importingParish();

  await importEvents(inZone('Europe/Rome', '20270110T120000', 'FREQ=WEEKLY'));

  expect(await calendar('2027-03-07', '2027-03-28')).toEqual([
    '03-07 05:00',
    '03-14 06:00',
    '03-21 06:00',
    '03-28 05:00',
  ]);
});

test.each(['PRIVATE', 'confidential'])(
  'an event marked %s is skipped, and reported by its first line alone',
  async (CLASS) => {
    const { importEvents } = await importingParish();

    expect(await importEvents(sundayMass, { ...fishFry, CLASS })).toEqual({
      added: 1,
      updated: 0,
      unchanged: 0,
      removed: 0,
      skipped: [{ row: 10, reason: 'It is marked private or confidential' }],
    });
  },
);

test('descriptions, attendees and the title of a private date are not imported', async () => {
  const { importEvents, occurrences } = await importingParish();

  await importEvents(
    { ...sundayMass, DESCRIPTION: 'secret', ATTENDEE: 'mailto:secret@example.org' },
    { ...secondSunday, SUMMARY: 'secret', CLASS: 'PRIVATE' },
  );

  expect(await occurrences()).toHaveLength(3);
  expect(JSON.stringify(await occurrences())).not.toContain('secret');
});

test.each([
  [{ DTSTART: undefined }, 'It has no start'],
  [{ SUMMARY: '' }, 'It has no title'],
  [{ DTSTART: '20270230T090000' }, 'It needs a real date in the years 1980 to 2199'],
  [{ DTEND: '20270101T090000' }, 'It ends before it starts'],
  [{ RRULE: 'FREQ=MINUTELY' }, 'Its rule must not repeat more often than hourly'],
  [{ RRULE: 'FREQ=SOMETIMES' }, 'It is not written as an iCalendar event should be'],
  [
    { DTSTART: undefined, 'DTSTART;TZID=Narnia': '20270129T190000' },
    'Its time zone, “Narnia”, is unknown',
  ],
])('an event with %o is skipped, and the next is imported', async (fault, reason) => {
  const { importEvents } = await importingParish();

  const report = await importEvents({ ...fishFry, ...fault }, sundayMass);

  expect(report).toEqual({
    added: 1,
    updated: 0,
    unchanged: 0,
    removed: 0,
    skipped: [{ row: 3, reason }],
  });
});

test.each([
  ['a spreadsheet', 'Subject,Start Date\nMass,1/10/2027', 'not a calendar'],
  ['half a calendar', icalendar(sundayMass, fishFry).slice(0, 200), 'cut off'],
])('%s is refused with the cause', async (_, content, cause) => {
  const { importFile } = await importingParish();

  await expect(importFile(content)).rejects.toThrow(cause);
});

test('spaces at the ends of lines are ignored, except before a fold', async () => {
  const { importFile, occurrences } = await importingParish();

  await importFile(
    icalendar(fishFry).replaceAll('\r\n', '  \n').replace('Fish Fry', 'Fish \n Fry'),
  );

  expect(await occurrences()).toMatchObject([{ title: 'Fish Fry' }]);
});
