import { describe, expect, test } from 'vitest';
import { datesBetween } from '../dates';
import { calendarRegions, liturgicalColours } from '../vocabulary';
import { calendarDay, calendarRange } from './index';
import { ranks } from './ranks';

const solemnities = [
  'mary_mother_of_god',
  'epiphany_of_the_lord',
  'joseph_spouse_of_mary',
  'annunciation_of_the_lord',
  'easter_sunday',
  'ascension_of_the_lord',
  'pentecost_sunday',
  'most_holy_trinity',
  'most_holy_body_and_blood_of_christ',
  'most_sacred_heart_of_jesus',
  'nativity_of_john_the_baptist',
  'peter_and_paul_apostles',
  'assumption_of_the_blessed_virgin_mary',
  'all_saints',
  'our_lord_jesus_christ_king_of_the_universe',
  'immaculate_conception_of_the_blessed_virgin_mary',
  'nativity_of_the_lord',
];

const dates = datesBetween(calendarRange.first, calendarRange.last);
const yearOf = (date) => date.slice(0, 4);
const years = [...new Set(dates.map(yearOf))];

describe.each(calendarRegions)('in every year of the %s calendar', (region) => {
  const days = dates.map((date) => calendarDay(date, region, 'en'));
  const titlesIn = (language) =>
    dates
      .flatMap((date) => calendarDay(date, region, language).celebrations)
      .map(({ title }) => title);

  test.each(solemnities)('%s is kept once', (id) => {
    const kept = days.filter(({ celebrations }) => celebrations[0].id === id);

    expect(kept.map(({ date }) => yearOf(date))).toEqual(years);
  });

  test("a saint's feast gives way only to a higher celebration", () => {
    const feasts = days.filter(({ celebrations }) => celebrations[0].rank_num === ranks.feast);
    const feastDates = new Set(feasts.map(({ date }) => date.slice(5)));

    const onFeastDates = days.filter(({ date }) => feastDates.has(date.slice(5)));

    expect(
      onFeastDates.filter(({ celebrations }) => celebrations[0].rank_num > ranks.feast),
    ).toEqual([]);
  });

  test('every celebration has a colour', () => {
    const celebrations = days.flatMap((day) => day.celebrations);

    expect(celebrations.filter(({ colour }) => !liturgicalColours.includes(colour))).toEqual([]);
  });

  test("a day's first celebration has its lowest rank number", () => {
    const outranked = days.filter(({ celebrations: [own, ...options] }) =>
      options.some((option) => option.rank_num <= own.rank_num),
    );

    expect(outranked).toEqual([]);
  });

  test('nothing obligatory is listed as an option', () => {
    const options = days.flatMap(({ celebrations }) => celebrations.slice(1));

    expect(options.filter(({ rank_num }) => rank_num < ranks.optionalMemorial)).toEqual([]);
  });

  test('every Sunday is a day of obligation', () => {
    expect(days.filter((day) => day.weekday === 'sunday' && !day.obligation)).toEqual([]);
  });

  test.each(['en', 'es'])('no title in %s shows a raw key', (language) => {
    expect(titlesIn(language).filter((title) => /[_${}]|^[a-z]/.test(title))).toEqual([]);
  });

  test('no English is left in a Spanish title', () => {
    const english = /\b(saints?|blessed|the|of|and|day|priest|bishop|virgin|martyrs?)\b/i;

    expect(titlesIn('es').filter((title) => english.test(title))).toEqual([]);
  });
});
