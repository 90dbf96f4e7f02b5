import { addDays } from '@parish/liturgy/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkEnding } from './check-ending';
import { checkConfirmation } from './list-checks';

const anyDate = fc.nat(4_000).map((days) => addDays('2025-01-01', days));

const holds = (property) => fc.assert(property, { seed: 2027, numRuns: 100 });

test('a series is about to end just when its last date is within three weeks', () => {
  holds(
    fc.property(anyDate, fc.integer({ min: 1, max: 60 }), fc.nat(12), (today, age, repeats) => {
      const firstDate = addDays(today, -age);
      const lastDate = addDays(firstDate, 7 * repeats);
      const event = {
        localStart: `${firstDate}T09:00`,
        rrule: `FREQ=WEEKLY;COUNT=${repeats + 1}`,
        timezone: 'America/Chicago',
      };

      const check = checkEnding([event], today);

      expect(check?.lastDate === lastDate).toBe(
        lastDate >= today && lastDate <= addDays(today, 21),
      );
    }),
  );
});

test('times are unconfirmed from the ninetieth day on', () => {
  holds(
    fc.property(anyDate, fc.integer({ min: 85, max: 95 }), (today, age) => {
      expect(checkConfirmation(addDays(today, -age), today) !== undefined).toBe(age >= 90);
    }),
  );
});
