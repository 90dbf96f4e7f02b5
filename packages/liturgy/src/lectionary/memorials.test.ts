import { describe, expect, test } from 'vitest';
import { calendarRange } from '../calendar';
import { datesBetween } from '../dates';
import { citations, setsOn } from './test-lookups';

describe('an obligatory memorial', () => {
  test("Saint Thomas Aquinas keeps the weekday's readings", () => {
    const [usual] = setsOn('2027-01-28');

    expect(citations(usual, 'gospel')).toEqual(['Mk 4:21-25']);
  });

  test("Saint Elizabeth Ann Seton's Common follows the weekday's readings", () => {
    const sets = setsOn('2027-01-04').map((set) => [set.common, citations(set, 'gospel')[0]]);

    expect(sets).toEqual([
      [undefined, 'Mt 4:12-17, 23-25'],
      ['holy-men-and-women', 'Mk 10:13-16'],
    ]);
  });

  test("Saint Peter Claver's own readings follow the weekday's", () => {
    const [, own] = setsOn('2027-09-09');

    expect(citations(own, 'gospel')).toEqual(['Mt 25:31-40']);
  });

  test('Saint Martha replaces only the Gospel', () => {
    const [usual] = setsOn('2026-07-29');

    expect(citations(usual, 'first')).toEqual(['Jer 15:10, 16-21']);
    expect(citations(usual, 'gospel')).toEqual(['Jn 11:19-27', 'Lk 10:38-42']);
  });

  test("Saint Barnabas replaces the first reading and keeps the weekday's Gospel", () => {
    const [usual] = setsOn('2026-06-11');

    expect(citations(usual, 'first')).toEqual(['Acts 11:21b-26; 13:1-3']);
    expect(citations(usual, 'gospel')).toEqual(['Mt 5:20-26']);
  });

  test("Our Lady of Sorrows does not keep the acclamation of the weekday's Gospel", () => {
    const [usual] = setsOn('2026-09-15');

    expect(citations(usual, 'acclamation')).toEqual(['']);
  });
});

describe('an optional memorial', () => {
  test('each one follows the weekday as a set of its own', () => {
    const gospels = setsOn('2027-01-20').map((set) => [
      set.celebration.id,
      ...citations(set, 'gospel'),
    ]);

    expect(gospels).toEqual([
      ['ordinary_time_2_wednesday', 'Mk 3:1-6'],
      ['fabian_i_pope', 'Jn 21:15-17'],
      ['sebastian_of_milan_martyr', 'Mt 10:28-33'],
    ]);
  });

  test('Mary on Saturday has readings from her Common', () => {
    const [, memorial] = setsOn('2027-01-16');

    expect(memorial).toMatchObject({
      celebration: { id: 'saturday_memorial_of_mary' },
      fromWeekday: false,
      common: 'mary',
    });
  });

  test("Saint Junípero Serra has a missionary's Gospel from the Common of Pastors", () => {
    const [, serra] = setsOn('2026-07-01');

    expect(serra?.common).toBe('pastors');
    expect(citations(serra, 'gospel')[0]).toBe('Mt 28:16-20');
  });

  test("only a commemoration is left with the weekday's readings", { timeout: 60_000 }, () => {
    const ranks = datesBetween(calendarRange.first, calendarRange.last)
      .flatMap((date) => setsOn(date))
      .filter((set) => set.fromWeekday)
      .map((set) => set.celebration.rank);

    expect(new Set(ranks)).toEqual(new Set(['commemoration']));
  });

  test("Saint Patrick, being in Lent, takes the weekday's readings", () => {
    const [weekday, patrick] = setsOn('2027-03-17').filter((set) => set.mass === 'day');

    expect(patrick).toMatchObject({ fromWeekday: true, readings: weekday?.readings });
  });

  test('the Immaculate Heart still replaces only the Gospel in a year when it is optional', () => {
    const heart = setsOn('2026-06-13').find(
      (set) => set.celebration.id === 'immaculate_heart_of_mary',
    );

    expect(citations(heart, 'first')).toEqual(['1 Kgs 19:19-21']);
    expect(citations(heart, 'gospel')).toEqual(['Lk 2:41-51']);
  });

  test.each([
    ['thanksgiving_day', '2027-11-25', 'Lk 17:11-19'],
    ['independence_day', '2028-07-04', 'Jn 14:23-29'],
  ])('%s has readings of its own', (id, date, gospel) => {
    const holiday = setsOn(date).find((set) => set.celebration.id === id);

    expect(citations(holiday, 'gospel')[0]).toBe(gospel);
  });
});
