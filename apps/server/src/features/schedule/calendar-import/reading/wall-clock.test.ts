import { wallTimeAt } from '@parish/contract';
import { expect, test } from 'vitest';
import { createWallClock } from './wall-clock';

const halfHour = 30 * 60_000;

test.each([
  ['America/Chicago', '2027-03-13'],
  ['America/Chicago', '2027-11-06'],
  ['Australia/Lord_Howe', '2027-10-01'],
])('the clock of %s agrees with Intl as it changes in the three days from %s', (zone, date) => {
  const instants = Array.from({ length: 3 * 48 }, (_, step) => Date.parse(date) + step * halfHour);

  expect(instants.map(createWallClock(zone))).toEqual(
    instants.map((instant) => wallTimeAt(new Date(instant), zone)),
  );
});
