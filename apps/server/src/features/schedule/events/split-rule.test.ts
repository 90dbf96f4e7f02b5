import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextStarts } from './recurrence';
import { ruleBefore, ruleFrom } from './split-rule';

const anyDays = fc.constantFrom(
  'FREQ=HOURLY;INTERVAL=7',
  'FREQ=DAILY;INTERVAL=3',
  'FREQ=DAILY;BYHOUR=8,18',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,WE',
  'FREQ=MONTHLY;BYDAY=1FR,-1FR',
);
const anyEnding = fc.constantFrom(
  'COUNT=20',
  'UNTIL=20271130',
  'UNTIL=20271130T120000',
  'UNTIL=20271130T120000Z',
);

const allStarts = (series) => nextStarts(series, series.localStart, 2000);

test('the two parts of a split series give just the dates of the whole', () => {
  fc.assert(
    fc.property(anyDays, anyEnding, fc.integer({ min: 1, max: 19 }), (days, ending, index) => {
      const whole = {
        localStart: '2027-01-07T18:00',
        rrule: `${days};${ending}`,
        timezone: 'America/Chicago',
      };
      const splitAt = allStarts(whole)[index];

      const earlier = { ...whole, rrule: ruleBefore(whole, splitAt) };
      const later = { ...whole, localStart: splitAt, rrule: ruleFrom(whole, splitAt) };

      expect([...allStarts(earlier), ...allStarts(later)]).toEqual(allStarts(whole));
    }),
    { seed: 2027, numRuns: 60 },
  );
});
