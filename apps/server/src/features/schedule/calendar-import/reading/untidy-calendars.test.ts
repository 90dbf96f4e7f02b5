import { toWallTime } from '@parish/contract';
import { expect, test } from 'vitest';
import { expandSchedule } from '../../events/schedule';
import { spanOfDates } from '../../events/span';
import { seriesOf } from '../source-event';
import { readCalendar } from './read-calendar';

const timezone = 'America/Denver';
const mass = ['UID:a', 'SUMMARY:Mass', 'DTSTART:20270307T080000'];

const event = (...lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'];

/** Each character of the lines is one byte of the file. */
function read(...lines) {
  const text = ['BEGIN:VCALENDAR', ...lines.flat(), 'END:VCALENDAR'].join('\r\n');

  return readCalendar(Buffer.from(text, 'latin1'), { timezone, year: 2027 });
}

/** When the first event takes place around 14 March 2027, when the clocks change. */
function startsOf({ events: [{ source }] }) {
  const { fields, changes } = source;
  const schedule = { ...seriesOf(fields, timezone), localEnd: fields.end, changes };

  return expandSchedule(schedule, spanOfDates('2027-03-06', '2027-03-21'))
    .filter(({ change }) => !change?.cancelled)
    .map(({ start }) => toWallTime(start.wallMinute).slice(8))
    .sort();
}

test.each([
  'RRULE:',
  'EXDATE;VALUE=DATE:',
  'RECURRENCE-ID:',
  'DTEND:',
  'DTEND:soon',
  'DTEND;TZID=Narnia:20270307T090000',
  'DURATION:an hour',
  'RDATE:20270230T080000',
  'SEQUENCE;first',
  'GEO;north',
  'LOCATION:Sal\xf3n',
  'DESCRIPTION:Caf\xe9 afterwards',
  'DESCRIPTION:Bring a dish\nClass: third grade\nand parents',
  'ORGANIZER;CN="Office:mailto:office@example.org',
  'X-APPLE-STRUCTURED-LOCATION;X-TITLE=4 Oak Ave\nGolden CO:geo:39.7,-105.2',
  'BEGIN:VALARM\nTRIGGER\nDURATION:never\nEND:VALARM',
])('an event with %j is read without it', (line) => {
  expect(startsOf(read(event(...mass, line)))).toEqual(['07T08:00']);
});

test('a part that is left out is reported', () => {
  expect(read(event(...mass, 'DURATION:an hour')).leftOut).toEqual([
    { row: 2, column: 'Length', reason: 'It cannot be read, so “Mass” comes without it' },
  ]);
});

test('a damaged date in a list costs only itself', () => {
  const calendar = read(event(...mass, 'RRULE:FREQ=WEEKLY', 'EXDATE:2027,20270314T080000,'));

  expect(startsOf(calendar)).toEqual(['07T08:00', '21T08:00']);
});

test('a damaged change to one date does not cost the series', () => {
  const calendar = read(
    event(...mass, 'RRULE:FREQ=WEEKLY'),
    event('UID:a', 'RECURRENCE-ID:20270314T080000', 'DTSTART:20270230T080000'),
  );

  expect(calendar).toMatchObject({ events: [{ row: 2 }], skipped: [{ row: 8 }] });
});

test.each([
  'FREQ=WEEKLY;BYDAY=SA, SU;COUNT=2',
  'FREQ=WEEKLY;\nBYDAY=SA,SU;COUNT=2',
  'freq=weekly;byday=sa,su;count=2;',
  'FREQ=WEEKLY;UNTIL=;BYDAY=SA,SU;X-NAME=1;COUNT=2',
])('the untidy rule %s is read', (rule) => {
  expect(startsOf(read(event(...mass, `RRULE:${rule}`)))).toEqual(['07T08:00', '13T08:00']);
});

test('a place with a raw line break is read whole', () => {
  const { events } = read(event(...mass, 'LOCATION:Parish Hall\n4 Oak Ave'));

  expect(events[0].source.fields.location).toBe('Parish Hall 4 Oak Ave');
});

test('a line may be folded inside a letter', () => {
  const { events } = read(event('SUMMARY:Kerm\xc3\r\n \xa9s', 'DTSTART:20270307T080000'));

  expect(events[0].source.fields.title).toBe('Kermés');
});

test('a calendar whose titles are in another encoding is refused', () => {
  expect(() => read(event('SUMMARY:Kerm\xe9s', 'DTSTART:20270307T080000'))).toThrow('UTF-8');
});

test.each([
  ['"(UTC-05:00) Eastern Time (US & Canada)"', '08:00'],
  ['(GMT-08:00) Pacific Time (US & Canada)', '11:00'],
  ['"(UTC-07:00) Arizona"', '11:00'],
  ['"(UTC-05:00) Indiana (East)"', '08:00'],
  ['"(UTC-06:00) Guadalajara, Mexico City, Monterrey"', '10:00'],
  ['Central Daylight Time', '09:00'],
  ['/mozilla.org/20050126_1/America/New_York', '08:00'],
  ['/freeassociation.sourceforge.net/Tzfile/America/Chicago', '09:00'],
])('10:00 in %s is %s in Denver', (tzid, time) => {
  const calendar = read(event('SUMMARY:Mass', `DTSTART;TZID=${tzid}:20270321T100000`));

  expect(startsOf(calendar)).toEqual([`21T${time}`]);
});

test.each([
  ['a Sunday', ['DTSTART:20270307T150000Z', 'RRULE:FREQ=WEEKLY;COUNT=2'], ['07T08:00', '14T08:00']],
  [
    'an evening by its own weekday',
    ['DTSTART:20270314T010000Z', 'RRULE:FREQ=WEEKLY;BYDAY=SA'],
    ['13T18:00', '20T18:00'],
  ],
  [
    'an evening by its weekday in UTC',
    ['DTSTART:20270314T010000Z', 'RRULE:FREQ=WEEKLY;BYDAY=SU'],
    ['13T18:00', '20T18:00'],
  ],
  [
    'dates that are removed by either hour',
    ['DTSTART:20270307T150000Z', 'RRULE:FREQ=WEEKLY', 'EXDATE:20270314T140000Z,20270321T150000Z'],
    ['07T08:00'],
  ],
])("a series in UTC keeps the hour of its calendar's zone: %s", (_, lines, expected) => {
  const calendar = read('X-WR-TIMEZONE:America/Denver', event('SUMMARY:Mass', ...lines));

  expect(startsOf(calendar)).toEqual(expected);
});

test("a time with no zone is in its calendar's zone", () => {
  expect(startsOf(read('X-WR-TIMEZONE:America/Chicago', event(...mass)))).toEqual(['07T07:00']);
});
