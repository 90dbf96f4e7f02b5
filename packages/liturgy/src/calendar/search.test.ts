import fc from 'fast-check';
import { expect, test } from 'vitest';
import { datesBetween } from '../dates';
import { calendarRegions, languages } from '../vocabulary';
import { searchCalendar } from './search';

function search(typed: string, searcher = {}) {
  return searchCalendar(typed, { today: '2027-01-07', region: 'us', language: 'en', ...searcher });
}

test.each([
  ['When is St. Patrick’s?', 'patrick_of_ireland_bishop', '2027-03-17'],
  ['st patricks day', 'patrick_of_ireland_bishop', '2027-03-17'],
  ['ash wednesday', 'ash_wednesday', '2027-02-10'],
  ['when does lent start', 'ash_wednesday', '2027-02-10'],
  ['easter', 'easter_sunday', '2027-03-28'],
  ['easter 2028', 'easter_sunday', '2028-04-16'],
  ['easter 202', 'easter_sunday', '2027-03-28'],
  ['easter next year', 'easter_sunday', '2028-04-16'],
  ['pascua 2024', 'easter_sunday', '2024-03-31'],
  ['easter vigil', 'holy_saturday', '2027-03-27'],
  ['viernes santo', 'friday_of_the_passion_of_the_lord', '2027-03-26'],
  ['guadalupe', 'our_lady_of_guadalupe', '2028-12-12'],
  ['cuando es san jose', 'joseph_spouse_of_mary', '2027-03-19'],
  ['¿Cuándo es el Día de Muertos?', 'commemoration_of_all_the_faithful_departed', '2027-11-02'],
  ['corpus christi', 'most_holy_body_and_blood_of_christ', '2027-05-30'],
  ['candlemas', 'presentation_of_the_lord', '2027-02-02'],
  ['thanksgiving', 'thanksgiving_day', '2027-11-25'],
  ['all saints', 'all_saints', '2027-11-01'],
  ['christmas', 'nativity_of_the_lord', '2027-12-25'],
  ['tercer domingo de adviento', 'advent_3_sunday', '2027-12-12'],
  ['teresa of avila', 'teresa_of_jesus_of_avila_virgin', '2027-10-15'],
  ['pentec', 'pentecost_sunday', '2027-05-16'],
])('"%s" first finds %s, on %s', (typed, id, date) => {
  expect(search(typed)[0]).toMatchObject({ celebration: { id }, day: { date } });
});

test('today’s celebration is found today, and not next year', () => {
  expect(search('raymond of penyafort')[0].day.date).toBe('2027-01-07');
});

test('a result is titled in the reader’s language, whichever was typed', () => {
  expect(search('patrick', { language: 'es' })[0].celebration.title).toBe('San Patricio, obispo');
});

// In this year the Assumption is a Sunday, All Saints a Monday and January 1 a Saturday.
test.each(['holy days of obligation', 'next holy day', 'días de precepto'])(
  '"%s" lists the coming year’s weekdays of obligation',
  (typed) => {
    expect(search(typed).map(({ day }) => day.date)).toEqual(['2027-12-08', '2027-12-25']);
  },
);

test.each(['holy week', 'semana santa'])('"%s" lists all seven days', (typed) => {
  expect(search(typed).map(({ day }) => day.date)).toEqual(
    datesBetween('2027-03-21', '2027-03-27'),
  );
});

test('a date follows the region', () => {
  expect(search('ascension', { region: 'us-ascension-thursday' })[0].day.date).toBe('2027-05-06');
});

test('a celebration that the region does not keep is not found', () => {
  expect(search('thanksgiving', { region: 'general' })).toEqual([]);
});

test('a feast that meets a Sunday of Advent says what displaces it', () => {
  expect(search('guadalupe')[0].displacedOn).toMatchObject({
    date: '2027-12-12',
    celebrations: [{ id: 'advent_3_sunday' }],
  });
});

test('a displaced date that has passed is not mentioned', () => {
  expect(search('guadalupe', { today: '2027-12-13' })[0].displacedOn).toBeUndefined();
});

test('a saint who was not yet in the calendar is not called displaced', () => {
  expect(search('newman 2024')[0]).toMatchObject({
    day: { date: '2026-10-09' },
    displacedOn: undefined,
  });
});

test('a solemnity that leaves Holy Week says where it moved from', () => {
  expect(search('annunciation')[0]).toMatchObject({
    day: { date: '2027-04-05' },
    movedFrom: '2027-03-25',
    displacedOn: undefined,
  });
});

test.each(['epiphany', 'holy family', 'baptism of the lord', 'thanksgiving'])(
  '%s has no fixed date to be moved from',
  (typed) => {
    expect(search(typed)[0].movedFrom).toBeUndefined();
  },
);

test.each(['easter 2019', 'easter 2041', 'xyzzy'])('"%s" finds nothing', (typed) => {
  expect(search(typed)).toEqual([]);
});

test('any celebration is found by its own title', () => {
  const searchers = fc.record({
    region: fc.constantFrom(...calendarRegions),
    language: fc.constantFrom(...languages),
  });

  fc.assert(
    fc.property(searchers, fc.nat(), (searcher, place) => {
      const all = search('', searcher);
      const wanted = all[place % all.length];

      expect(search(wanted.celebration.title, searcher)).toContainEqual(wanted);
    }),
    { seed: 1, numRuns: 20 },
  );
});
