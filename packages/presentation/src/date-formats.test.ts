import { expect, test } from 'vitest';
import { zoneName } from './date-formats';

test.each([
  ['America/Chicago', '2027-01-07', 'CST'],
  ['America/Chicago', '2027-07-07', 'CDT'],
  ['Asia/Tokyo', '2027-01-07', 'GMT+9'],
  ['Asia/Kolkata', '2027-01-07', 'GMT+5:30'],
])('%s on %s is called %s', (timeZone, date, name) => {
  expect(zoneName(new Date(date), timeZone)).toBe(name);
});
