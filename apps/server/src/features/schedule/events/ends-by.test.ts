import { toWallTime } from '@parish/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { endsByOf } from './ends-by';
import { expandSchedule } from './schedule';
import { spanOfDates } from './span';

const vigil = {
  localStart: '2027-01-06T22:00',
  localEnd: '2027-01-07T06:00',
  timezone: 'America/Chicago',
  changes: [],
};

const anyPattern = fc.constantFrom(
  'FREQ=HOURLY;INTERVAL=5',
  'FREQ=DAILY;BYHOUR=7,22',
  'FREQ=DAILY;BYMONTH=2',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR',
  'FREQ=MONTHLY;BYMONTHDAY=31',
  'FREQ=MONTHLY;BYDAY=SA,SU;BYSETPOS=-1',
  'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO',
);

function lastEndOf(schedule) {
  const slots = expandSchedule(schedule, spanOfDates('2027-01-01', '2040-01-01'));

  return toWallTime(Math.max(0, ...slots.map(({ end }) => end.wallMinute)));
}

test('a series with a COUNT ends as its last date does', () => {
  fc.assert(
    fc.property(anyPattern, fc.integer({ min: 1, max: 12 }), (pattern, count) => {
      const series = { ...vigil, rrule: `${pattern};COUNT=${count}` };

      expect(endsByOf(series, [])).toBe(lastEndOf(series));
    }),
    { seed: 2027, numRuns: 50 },
  );
});

test('a series with an UNTIL in UTC ends in time, also after its parish moves far east', () => {
  const series = { ...vigil, rrule: 'FREQ=HOURLY;UNTIL=20270110T235959Z' };

  const lastEnd = lastEndOf({ ...series, timezone: 'Pacific/Kiritimati' });

  expect(lastEnd <= endsByOf(series, [])).toBe(true);
});

test.each(['FREQ=WEEKLY', 'FREQ=WEEKLY;UNTIL=99991231T235959Z'])('%s never ends', (rrule) => {
  expect(endsByOf({ ...vigil, rrule }, ['2027-02-01T06:00'])).toBe('infinity');
});
