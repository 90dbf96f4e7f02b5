import { toWallMinute, toWallTime } from '@parish/contract';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { formatZonedTime, inZone } from './zoned-time';

test.each([
  ['America/Chicago', '2027-03-14'],
  ['America/Chicago', '2027-11-07'],
  ['America/Havana', '2026-03-08'],
  ['America/Havana', '2026-11-01'],
  ['America/Santiago', '2026-04-05'],
  ['Australia/Lord_Howe', '2026-10-04'],
])('times around the clock change in %s on %s are as Temporal gives them', (timezone, date) => {
  fc.assert(
    fc.property(fc.integer({ min: -100, max: 200 }), (quarterHours) => {
      const wallMinute = toWallMinute(`${date}T00:00`) + quarterHours * 15;
      const expected = Temporal.ZonedDateTime.from(`${toWallTime(wallMinute)}[${timezone}]`);

      const time = inZone(wallMinute, timezone);

      expect(formatZonedTime(time)).toBe(expected.toString({ timeZoneName: 'never' }));
      expect(time.instant).toBe(expected.epochMilliseconds);
    }),
    { seed: 2027, numRuns: 300 },
  );
});
