import { addDays } from '@parish/liturgy/dates';
import { calendarRegions } from '@parish/liturgy/vocabulary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkEnding } from './check-ending';
import { checkHolyDay } from './check-holy-day';
import { checkTriduum } from './check-triduum';
import { comingDays } from './coming-weeks';
import { checkConfirmation } from './list-checks';

const anyDate = fc.nat(4_000).map((days) => addDays('2025-01-01', days));
const anyYear = fc.integer({ min: 2022, max: 2039 });
const anyRegion = fc.constantFrom(...calendarRegions);

const holds = (property) => fc.assert(property, { seed: 2027, numRuns: 100 });

const found = (check, days, times = []) => days.flatMap((day) => check(day, times, 'en') ?? []);

const springOf = (year, region) =>
  [`${year}-03-15`, `${year}-04-06`].flatMap((date) => comingDays(date, region, 'en'));

test('Christmas is checked in every year and region, on whatever weekday', () => {
  holds(
    fc.property(anyYear, anyRegion, (year, region) => {
      const checks = found(checkHolyDay, comingDays(`${year}-12-09`, region, 'en'));

      expect(checks).toMatchObject([{ date: `${year}-12-25` }]);
    }),
  );
});

test('saving what the holy days’ checks suggest settles them', () => {
  holds(
    fc.property(anyDate, anyRegion, (today, region) => {
      const days = comingDays(today, region, 'en');
      const saved = found(checkHolyDay, days).map(({ suggestion }) => suggestion);

      expect(found(checkHolyDay, days, saved)).toEqual([]);
    }),
  );
});

test('every Holy Week wants its three liturgies', () => {
  holds(
    fc.property(anyYear, anyRegion, (year, region) => {
      const titles = found(checkTriduum, springOf(year, region)).map(
        ({ suggestion }) => suggestion.title,
      );

      expect(titles).toEqual([
        'Mass of the Lord’s Supper',
        'Celebration of the Lord’s Passion',
        'Easter Vigil',
      ]);
    }),
  );
});

test('each liturgy of the Triduum settles its own day and no other', () => {
  holds(
    fc.property(anyYear, fc.nat(2), (year, index) => {
      const days = springOf(year, 'us');
      const checks = found(checkTriduum, days);

      expect(found(checkTriduum, days, [checks[index].suggestion])).toEqual(
        checks.toSpliced(index, 1),
      );
    }),
  );
});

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
