import { readClock } from '@parish/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDate } from './cells';

const seeded = { seed: 13, numRuns: 200 };
const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2049-12-31'),
  noInvalidDate: true,
});
const written = (options) =>
  new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' }).format;

test.each([
  ['with AM or PM', written({ timeStyle: 'short' })],
  ['by 24 hours', written({ timeStyle: 'short', hourCycle: 'h23' })],
])('any time written %s is read back', (_, write) => {
  fc.assert(
    fc.property(instants, (instant) => {
      expect(readClock(write(instant), true)).toBe(instant.toISOString().slice(11, 16));
    }),
    seeded,
  );
});

test.each([
  ['a whole year', written({})],
  ['its month’s name', written({ dateStyle: 'medium' })],
  ['two digits of its year', written({ dateStyle: 'short' })],
])('any date written with %s is read back', (_, write) => {
  fc.assert(
    fc.property(instants, (instant) => {
      expect(readDate(write(instant), false)).toBe(instant.toISOString().slice(0, 10));
    }),
    seeded,
  );
});

test.each(['5:00', '25:00', '13:00 AM', '9:75 AM', 'soon'])('"%s" is no time', (text) => {
  expect(readClock(text, false)).toBeUndefined();
});
