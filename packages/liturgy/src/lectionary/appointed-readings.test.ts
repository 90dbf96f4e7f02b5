import { describe, expect, test } from 'vitest';
import { calendarRange } from '../calendar';
import { datesBetween } from '../dates';
import { parseCitation } from '../scripture';
import { calendarRegions } from '../vocabulary';
import { feastReadings } from './feast-days';
import { latinResponses } from './latin-responses';
import { citations, dayOn, setsOn } from './test-lookups';

function gospelsOn(date: string) {
  return setsOn(date).map((set) => [set.mass, citations(set, 'gospel')[0]]);
}

describe('days with a special Mass', () => {
  test('Christmas has four Masses, led by the Mass during the day', () => {
    expect(gospelsOn('2027-12-25')).toEqual([
      ['day', 'Jn 1:1-18'],
      ['vigil', 'Mt 1:1-25'],
      ['night', 'Lk 2:1-14'],
      ['dawn', 'Lk 2:15-20'],
    ]);
  });

  test("Holy Thursday has the Lord's Supper, then the Chrism Mass", () => {
    expect(gospelsOn('2027-03-25')).toEqual([
      ['evening', 'Jn 13:1-15'],
      ['chrism', 'Lk 4:16-21'],
    ]);
  });

  test.each([
    ['2026-04-04', 'Mt 28:1-10'],
    ['2027-03-27', 'Mk 16:1-7'],
    ['2028-04-15', 'Lk 24:1-12'],
  ])('Holy Saturday %s has only the Easter Vigil, with %s', (date, gospel) => {
    expect(gospelsOn(date)).toEqual([['vigil', gospel]]);
  });

  test.each([
    ['Pentecost', '2027-05-16', 'Jn 7:37-39'],
    ['Saint John the Baptist', '2027-06-24', 'Lk 1:5-17'],
    ['a transferred Saint John the Baptist', '2022-06-23', 'Lk 1:5-17'],
    ['Saints Peter and Paul', '2027-06-29', 'Jn 21:15-19'],
    ['the Assumption', '2027-08-15', 'Lk 11:27-28'],
  ])("the vigil of %s is on the feast's own date", (_name, date, gospel) => {
    expect(gospelsOn(date)[1]).toEqual(['vigil', gospel]);
  });

  test("Pentecost's extended vigil reads all four of the vigil's choices", () => {
    const extended = setsOn('2027-05-16').find((set) => set.mass === 'extended-vigil');
    const lessons = extended?.readings.filter((reading) => reading.kind === 'first');

    expect(lessons?.map((lesson) => lesson.citation)).toEqual([
      'Gn 11:1-9',
      'Ex 19:3-8a, 16-20b',
      'Ez 37:1-14',
      'Jl 3:1-5',
    ]);
  });

  test("the Day of Prayer for the Unborn has the weekday's readings, then its own", () => {
    expect(gospelsOn('2027-01-22')).toEqual([
      ['day', 'Mk 3:13-19'],
      ['optional', 'Lk 1:39-56'],
    ]);
  });
});

describe.each(calendarRegions)('every date of the %s calendar', { timeout: 60_000 }, (region) => {
  const dates = datesBetween(calendarRange.first, calendarRange.last);

  test('each Mass ends with a Gospel', () => {
    const lastKinds = dates
      .flatMap((date) => setsOn(date, region))
      .map((set) => set.readings.at(-1)?.kind);

    expect(new Set(lastKinds)).toEqual(new Set(['gospel']));
  });

  test('each Sunday and holy day has a second reading', () => {
    const withoutSecond = dates
      .filter((date) => dayOn(date, region).obligation)
      .filter((date) => citations(setsOn(date, region)[0], 'second').length === 0);

    expect(withoutSecond).toEqual([]);
  });

  test("no solemnity or feast falls back on a weekday's readings", () => {
    const withoutOwnReadings = dates
      .map((date) => dayOn(date, region))
      .filter((day) => day.weekday !== 'sunday')
      .filter((day) => ['solemnity', 'feast'].includes(day.celebrations[0].rank))
      .filter((day) => !feastReadings(day.celebrations[0], day));

    expect(withoutOwnReadings).toEqual([]);
  });

  test('each vigil that the calendar announces has readings', () => {
    const withoutVigil = dates
      .filter((date) => dayOn(date, region).has_vigil)
      .filter((date) => !setsOn(date, region).some((set) => set.mass === 'vigil'));

    expect(withoutVigil).toEqual([]);
  });

  test('each citation is well formed', () => {
    const cited = dates
      .flatMap((date) => setsOn(date, region))
      .flatMap((set) => set.readings)
      .flatMap((reading) => [reading, ...reading.alternatives])
      .flatMap((passage) => [passage.citation, passage.response]);

    const malformed = [...new Set(cited)].filter(
      (citation) => citation && !parseCitation(citation) && !latinResponses.has(citation),
    );

    expect(malformed).toEqual([]);
  });

  test('each psalm has a response', () => {
    const withoutResponse = dates
      .flatMap((date) => setsOn(date, region))
      .flatMap((set) => set.readings.filter(({ kind }) => kind === 'psalm'))
      .flatMap((psalm) => [psalm, ...psalm.alternatives])
      .filter(({ response }) => !response);

    expect(withoutResponse).toEqual([]);
  });
});
