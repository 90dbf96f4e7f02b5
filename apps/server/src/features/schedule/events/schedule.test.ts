import { addDays, datesBetween, dayOfWeek } from '@parish/liturgy/dates';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { expandSchedule } from './schedule';
import { formatZonedTime } from './zoned-time';

afterEach(() => vi.unstubAllEnvs());

function expand(fields, from, to) {
  const schedule = {
    localEnd: fields.localStart,
    rrule: null,
    timezone: 'America/Chicago',
    changes: [],
    ...fields,
  };

  return expandSchedule(schedule, { first: `${from}T00:00`, last: `${to}T23:59` }).map(
    ({ start, end }) => ({ start: formatZonedTime(start), end: formatZonedTime(end) }),
  );
}

const starts = (fields, from, to) => expand(fields, from, to).map(({ start }) => start);
const dates = (fields, from, to) => starts(fields, from, to).map((start) => start.slice(0, 10));

test('a weekly series includes its first date', () => {
  const series = { localStart: '2026-08-01T16:00', rrule: 'FREQ=WEEKLY' };

  expect(dates(series, '2026-07-01', '2026-08-15')).toEqual([
    '2026-08-01',
    '2026-08-08',
    '2026-08-15',
  ]);
});

test('"first Tuesday" falls on the first Tuesday of each month', () => {
  const series = { localStart: '2026-01-06T19:00', rrule: 'FREQ=MONTHLY;BYDAY=1TU' };

  expect(dates(series, '2026-01-01', '2026-03-31')).toEqual([
    '2026-01-06',
    '2026-02-03',
    '2026-03-03',
  ]);
});

test('a late evening keeps its own weekday, not that of UTC', () => {
  const series = {
    localStart: '2027-01-07T23:00',
    rrule: 'FREQ=WEEKLY;BYDAY=TH,FR',
    timezone: 'America/Los_Angeles',
  };

  expect(dates(series, '2027-01-10', '2027-01-16')).toEqual(['2027-01-14', '2027-01-15']);
});

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Australia/Lord_Howe'])(
  '14:00 stays 14:00 when the clocks go back, on a server in %s',
  (processZone) => {
    vi.stubEnv('TZ', processZone);
    const series = {
      localStart: '2026-01-07T14:00',
      rrule: 'FREQ=WEEKLY',
      timezone: 'America/New_York',
    };

    expect(starts(series, '2026-10-28', '2026-11-04')).toEqual([
      '2026-10-28T14:00:00-04:00',
      '2026-11-04T14:00:00-05:00',
    ]);
  },
);

test('a 02:30 that daylight saving skips happens at 03:30, at its usual length', () => {
  const series = {
    localStart: '2027-01-01T02:30',
    localEnd: '2027-01-01T03:00',
    rrule: 'FREQ=DAILY',
  };

  expect(expand(series, '2027-03-14', '2027-03-15')).toEqual([
    { start: '2027-03-14T03:30:00-05:00', end: '2027-03-14T04:00:00-05:00' },
    { start: '2027-03-15T02:30:00-05:00', end: '2027-03-15T03:00:00-05:00' },
  ]);
});

test('a 01:30 that daylight saving repeats happens once, the first time', () => {
  const series = { localStart: '2027-01-01T01:30', rrule: 'FREQ=DAILY' };

  expect(starts(series, '2027-11-07', '2027-11-07')).toEqual(['2027-11-07T01:30:00-05:00']);
});

test('an hourly series happens 23 times on the day that has 23 hours', () => {
  const series = { localStart: '2027-03-01T00:00', rrule: 'FREQ=HOURLY' };

  expect(starts(series, '2027-03-14', '2027-03-14')).toHaveLength(23);
});

test('overnight Adoration ends at its usual hour on the night the clocks change', () => {
  const series = {
    localStart: '2027-01-02T21:00',
    localEnd: '2027-01-03T07:00',
    rrule: 'FREQ=WEEKLY',
  };

  expect(expand(series, '2027-03-13', '2027-03-13')).toEqual([
    { start: '2027-03-13T21:00:00-06:00', end: '2027-03-14T07:00:00-05:00' },
  ]);
});

test.each([
  ['UNTIL=20270303', '2027-03-03'],
  ['UNTIL=20270304T010000Z', '2027-03-03'],
  ['UNTIL=20270304T005959Z', '2027-03-02'],
  ['COUNT=4', '2027-03-04'],
])('a daily 19:00 in Chicago with %s ends on %s', (ending, lastDate) => {
  const series = { localStart: '2027-03-01T19:00', rrule: `FREQ=DAILY;${ending}` };

  expect(dates(series, '2027-03-02', '2027-03-31').at(-1)).toBe(lastDate);
});

test.each([
  ['FREQ=HOURLY', 401 * 24],
  ['FREQ=DAILY', 401],
  ['FREQ=DAILY;BYMONTH=6', 30],
  ['FREQ=WEEKLY;BYDAY=SU', 57],
  ['FREQ=MONTHLY;BYDAY=1FR', 13],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1', 13],
  ['FREQ=YEARLY', 1],
])('%s still expands over the longest range in the last year allowed', (rrule, count) => {
  const series = { localStart: '2017-01-01T00:00', rrule, timezone: 'America/Phoenix' };

  expect(starts(series, addDays('2199-12-31', -400), '2199-12-31')).toHaveLength(count);
});

const dayCodes = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const anyDate = fc.integer({ min: 0, max: 7000 }).map((days) => addDays('2017-01-01', days));
const anyWeekdays = fc.subarray(dayCodes, { minLength: 1 });
const anyZone = fc.constantFrom(
  'America/New_York',
  'America/Phoenix',
  'America/Adak',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
);
const anyTime = fc.constantFrom('00:00', '01:30', '02:30', '08:00', '23:59');
const seeded = { seed: 2027, numRuns: 200 };

test('a weekly rule gives just the days that counting through the calendar gives', () => {
  fc.assert(
    fc.property(
      anyDate,
      anyTime,
      anyWeekdays,
      anyZone,
      anyDate,
      (since, time, weekdays, timezone, from) => {
        const series = {
          localStart: `${since}T${time}`,
          rrule: `FREQ=WEEKLY;BYDAY=${weekdays}`,
          timezone,
        };
        const to = addDays(from, 60);

        const counted = datesBetween(from, to).filter(
          (date) => date >= since && weekdays.includes(dayCodes[dayOfWeek(date)]),
        );

        expect(dates(series, from, to)).toEqual(counted);
      },
    ),
    seeded,
  );
});

test('two ranges side by side give just what the whole range gives', () => {
  const anyRule = fc.constantFrom(
    'FREQ=DAILY;INTERVAL=3',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU',
    'FREQ=MONTHLY;BYDAY=-1SU',
    'FREQ=HOURLY;INTERVAL=7',
  );

  fc.assert(
    fc.property(anyRule, anyTime, anyZone, anyDate, (rrule, time, timezone, middle) => {
      const series = { localStart: `2016-01-31T${time}`, rrule, timezone };
      const [from, to] = [addDays(middle, -20), addDays(middle, 20)];

      const halves = [...starts(series, from, middle), ...starts(series, addDays(middle, 1), to)];

      expect(halves).toEqual(starts(series, from, to));
    }),
    seeded,
  );
});

test("every start is written as the parish's clock shows that instant", () => {
  fc.assert(
    fc.property(anyTime, anyZone, anyDate, (time, timezone, date) => {
      const [start] = starts(
        { localStart: `2016-01-01T${time}`, rrule: 'FREQ=DAILY', timezone },
        date,
        date,
      );

      const onTheClock = new Date(start).toLocaleString('sv', { timeZone: timezone });

      expect(start.slice(0, 19)).toBe(onTheClock.replace(' ', 'T'));
    }),
    seeded,
  );
});
