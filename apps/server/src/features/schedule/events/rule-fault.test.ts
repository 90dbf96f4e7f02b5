import { expect, test } from 'vitest';
import { faultOfRule } from './rule-fault';

const faultOf = (rrule) =>
  faultOfRule({ localStart: '2028-03-01T08:00', rrule, timezone: 'America/Chicago' })?.words;

test.each([
  ['FREQ=MONTHLY;BYWEEKNO=20', 'must be yearly to have BYWEEKNO'],
  ['FREQ=YEARLY;BYWEEKNO=20;BYDAY=6SA', 'must not number both its weeks and its weekdays'],
  ['FREQ=WEEKLY;BYYEARDAY=100', 'must be yearly or hourly to have BYYEARDAY'],
  ['FREQ=HOURLY;BYMINUTE=5;BYSETPOS=2', 'must not be hourly and have BYSETPOS'],
  ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'gives no date in its first five years'],
])('%s %s', (rrule, words) => {
  expect(faultOf(rrule)).toBe(words);
});

test.each([
  'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO',
  'FREQ=YEARLY;BYYEARDAY=100',
  'FREQ=MONTHLY;BYDAY=SA,SU;BYSETPOS=-1',
  'FREQ=HOURLY;BYMONTH=2;BYMONTHDAY=29',
  'FREQ=HOURLY;BYMONTH=2;BYMONTHDAY=29;BYHOUR=3;BYMINUTE=5',
])('%s has no fault', (rrule) => {
  expect(faultOf(rrule)).toBeUndefined();
});
