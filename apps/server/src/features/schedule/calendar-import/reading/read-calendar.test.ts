import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { expandSchedule } from '../../events/schedule';
import { spanOfDates } from '../../events/span';
import { seriesOf, SourceEvent } from '../source-event';
import { readCalendar } from './read-calendar';

const anyZone = fc.constantFrom(
  'America/Chicago',
  'America/Phoenix',
  'Europe/Rome',
  'Pacific/Guam',
  'Australia/Sydney',
  'UTC',
);

const calendarOf = (lines) =>
  Buffer.from(
    ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...lines, 'END:VEVENT', 'END:VCALENDAR'].join('\n'),
  );

const calendarInOwnZone = (observance) =>
  Buffer.from(`BEGIN:VCALENDAR
BEGIN:VTIMEZONE
TZID:Own
BEGIN:STANDARD
TZOFFSETFROM:-0500
TZOFFSETTO:-0600
${observance.join('\n')}
END:STANDARD
END:VTIMEZONE
BEGIN:VEVENT
SUMMARY:Mass
DTSTART;TZID=Own:20270106T090000
END:VEVENT
END:VCALENDAR`);

test("a weekly series keeps its true instants, whatever its zone and the parish's", () => {
  fc.assert(
    fc.property(anyZone, anyZone, fc.constantFrom('05', '12', '21'), (tzid, timezone, hour) => {
      const first = Temporal.ZonedDateTime.from(`2027-01-06T${hour}:00[${tzid}]`);
      const expected = Array.from(
        { length: 52 },
        (_, weeks) => first.add({ weeks }).epochMilliseconds,
      );
      const file = calendarOf([
        'SUMMARY:Mass',
        `DTSTART;TZID=${tzid}:20270106T${hour}0000`,
        'RRULE:FREQ=WEEKLY;BYDAY=WE;COUNT=52',
      ]);

      const { events } = readCalendar(file, { timezone, year: 2027 });

      const { fields, changes } = events[0].source;
      const schedule = { ...seriesOf(fields, timezone), localEnd: fields.end, changes };
      const slots = expandSchedule(schedule, spanOfDates('2027-01-01', '2028-01-31'));
      expect(slots.map(({ start }) => start.instant).sort((a, b) => a - b)).toEqual(expected);
    }),
    { seed: 2027, numRuns: 40 },
  );
});

test('a damaged event is either read as a valid one or reported', () => {
  const sound =
    'UID:a\nSUMMARY:Mass\nDTSTART:20270106T090000Z\nDURATION:PT1H\nRRULE:FREQ=WEEKLY;COUNT=5\nEXDATE:20270113T090000Z';

  fc.assert(
    fc.property(fc.nat(sound.length), fc.nat(5), fc.string({ maxLength: 4 }), (at, cut, noise) => {
      const file = calendarOf([sound.slice(0, at) + noise + sound.slice(at + cut)]);

      const { events, skipped } = readCalendar(file, {
        timezone: 'America/Chicago',
        year: 2027,
      });

      const valid = events.filter(({ source }) => SourceEvent.safeParse(source).success);
      expect(valid.length + skipped.length).toBe(1);
    }),
    { seed: 2027, numRuns: 300 },
  );
});

test('an event is skipped if its zone would change the clock every second', () => {
  const file = calendarInOwnZone(['DTSTART:16010101T020000', 'RRULE:FREQ=SECONDLY']);

  const { skipped } = readCalendar(file, { timezone: 'America/Chicago', year: 2027 });

  expect(skipped).toEqual([{ row: 11, reason: expect.stringContaining('no clock follows') }]);
});

test('an event is skipped if its zone changes the clock on a day that never comes', () => {
  const ninthSunday = 'RRULE:FREQ=YEARLY;BYMONTH=2;BYDAY=SU;BYSETPOS=9';
  const file = calendarInOwnZone(['DTSTART:16010101T020000', ninthSunday]);

  const { skipped } = readCalendar(file, { timezone: 'America/Chicago', year: 2027 });

  expect(skipped).toMatchObject([{ reason: expect.stringContaining('no clock follows') }]);
});

test('an event is skipped if its zone is defined only from a later year', () => {
  const file = calendarInOwnZone(['DTSTART:20300101T020000']);

  const { skipped } = readCalendar(file, { timezone: 'America/Chicago', year: 2027 });

  expect(skipped).toMatchObject([{ reason: expect.stringContaining('is not defined for') }]);
});

test.each(['RSCALE=CHINESE;FREQ=YEARLY', 'FREQ=DAILY;COUNT=0'])(
  'an event is skipped if part of its rule would be lost: %s',
  (rule) => {
    const file = calendarOf(['SUMMARY:Mass', 'DTSTART:20270206T090000', `RRULE:${rule}`]);

    const { skipped } = readCalendar(file, { timezone: 'America/Chicago', year: 2027 });

    expect(skipped).toMatchObject([{ reason: expect.stringContaining('Its rule') }]);
  },
);
