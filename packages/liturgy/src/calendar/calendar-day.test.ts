import { describe, expect, test } from 'vitest';
import { calendarDay } from './index';

const dayOn = (date, region = 'us') => calendarDay(date, region, 'en');
const idsOn = (date, region = 'us') => dayOn(date, region).celebrations.map(({ id }) => id);

test('a day comes with its season, celebrations and observances', () => {
  expect(dayOn('2025-12-25')).toEqual({
    date: '2025-12-25',
    weekday: 'thursday',
    season: 'christmas',
    season_week: 1,
    celebrations: [
      {
        id: 'nativity_of_the_lord',
        title: 'The Nativity of the Lord (Christmas)',
        colour: 'white',
        rank: 'primary liturgical days',
        rank_num: 1.2,
      },
    ],
    obligation: true,
    fast: false,
    abstinence: false,
    has_vigil: true,
  });
});

test.each(['2019-12-31', '2041-01-01', '2027-02-29', '2027/01-07', '2027-constructor', ''])(
  '"%s" is not in the calendar',
  (date) => {
    expect(dayOn(date)).toBeUndefined();
  },
);

describe('when celebrations meet', () => {
  test.each([
    [
      'the Annunciation waits until the Easter octave is over',
      '2024-04-08',
      'annunciation_of_the_lord',
    ],
    [
      'the Immaculate Conception moves off a Sunday of Advent',
      '2024-12-09',
      'immaculate_conception_of_the_blessed_virgin_mary',
    ],
    ['Joseph moves off a Sunday of Lent', '2023-03-20', 'joseph_spouse_of_mary'],
    ['Joseph moves to the Saturday before Holy Week', '2035-03-17', 'joseph_spouse_of_mary'],
    [
      'the Baptist moves to the day before the Sacred Heart',
      '2022-06-23',
      'nativity_of_john_the_baptist',
    ],
    ['the Baptist displaces the Immaculate Heart', '2028-06-24', 'nativity_of_john_the_baptist'],
    ['Peter and Paul displace the Immaculate Heart', '2030-06-29', 'peter_and_paul_apostles'],
    ['the feast of Thomas displaces the Immaculate Heart', '2038-07-03', 'thomas_apostle'],
    [
      'the Mother of the Church displaces another memorial',
      '2020-06-01',
      'mary_mother_of_the_church',
    ],
    ['the Baptism is on Monday after a late Epiphany', '2024-01-08', 'baptism_of_the_lord'],
    [
      'the Holy Family is on Friday when Christmas is a Sunday',
      '2022-12-30',
      'holy_family_of_jesus_mary_and_joseph',
    ],
    ['the Holy Cross displaces a Sunday', '2025-09-14', 'exaltation_of_the_holy_cross'],
    ['All Souls displaces a Sunday', '2025-11-02', 'commemoration_of_all_the_faithful_departed'],
    ['the Lateran displaces a Sunday', '2025-11-09', 'dedication_of_the_lateran_basilica'],
  ])('%s', (_rule, date, id) => {
    expect(idsOn(date)).toEqual([id]);
  });

  test('the Baptist moves to the day after Corpus Christi', () => {
    expect(idsOn('2038-06-25', 'general')).toEqual(['nativity_of_john_the_baptist']);
  });

  test('the Immaculate Heart and another obligatory memorial both become optional', () => {
    expect(dayOn('2026-06-13').celebrations).toMatchObject([
      { id: 'ordinary_time_10_saturday', rank: 'ferial' },
      { id: 'immaculate_heart_of_mary', rank: 'optional memorial' },
      { id: 'anthony_of_padua_priest', rank: 'optional memorial' },
      { id: 'saturday_memorial_of_mary', rank: 'optional memorial' },
    ]);
  });

  test('an optional memorial follows the weekday, which keeps its colour', () => {
    expect(dayOn('2026-01-13').celebrations).toMatchObject([
      { rank_num: 3.13, colour: 'green' },
      { rank_num: 3.14, colour: 'white' },
    ]);
  });

  test('a martyr in Lent is only commemorated, in violet', () => {
    expect(dayOn('2026-02-23').celebrations[1]).toMatchObject({
      id: 'polycarp_of_smyrna_bishop',
      rank: 'commemoration',
      colour: 'violet',
    });
  });
});

describe('ranks and colours', () => {
  test.each([
    ['the Baptism of the Lord', 2.5, '2026-01-11'],
    ['Monday of Holy Week', 1.2, '2026-03-30'],
    ['the Assumption', 1.3, '2026-08-15'],
    ['the Immaculate Conception', 1.3, '2026-12-08'],
  ])('%s ranks %d', (_name, rank, date) => {
    expect(dayOn(date).celebrations[0].rank_num).toBe(rank);
  });

  test.each([
    ['a weekday of Advent', 'violet', '2026-12-01'],
    ['a martyr of Advent', 'red', '2025-12-13'],
    ['Gaudete Sunday', 'rose', '2026-12-13'],
    ['Laetare Sunday', 'rose', '2026-03-15'],
    ['Holy Thursday', 'white', '2026-04-02'],
    ['Holy Saturday', 'white', '2026-04-04'],
    ['All Souls', 'white', '2026-11-02'],
  ])('%s is %s', (_name, colour, date) => {
    expect(dayOn(date).celebrations).toMatchObject([{ colour }]);
  });
});

describe('regions', () => {
  test.each([
    ['us', 'ascension_of_the_lord', '2026-05-17'],
    ['us-ascension-thursday', 'ascension_of_the_lord', '2026-05-14'],
    ['general', 'ascension_of_the_lord', '2026-05-14'],
    ['us', 'epiphany_of_the_lord', '2026-01-04'],
    ['general', 'epiphany_of_the_lord', '2026-01-06'],
    ['us', 'most_holy_body_and_blood_of_christ', '2026-06-07'],
    ['general', 'most_holy_body_and_blood_of_christ', '2026-06-04'],
  ])('%s keeps %s on %s', (region, id, date) => {
    expect(idsOn(date, region)).toEqual([id]);
  });

  test.each([
    ['day_of_prayer_for_the_unborn', '2026-01-22'],
    ['independence_day', '2026-07-04'],
    ['thanksgiving_day', '2026-11-26'],
  ])('only the United States has %s', (id, date) => {
    expect(idsOn(date, 'us')).toContain(id);
    expect(idsOn(date, 'general')).not.toContain(id);
  });

  test('the Day of Prayer for the unborn moves off a Sunday', () => {
    expect(idsOn('2023-01-23')[0]).toBe('day_of_prayer_for_the_unborn');
  });

  test("Thanksgiving is offered even on Saint Cecilia's memorial", () => {
    expect(idsOn('2029-11-22')).toEqual(['cecilia_of_rome_virgin', 'thanksgiving_day']);
  });
});

test('a saint is absent from the years before being inscribed', () => {
  expect(idsOn('2025-10-09')).not.toContain('john_henry_newman_priest');
  expect(idsOn('2026-10-09')).toContain('john_henry_newman_priest');
});

describe('obligation', () => {
  test.each([
    ['the Assumption on a Friday', '2025-08-15', 'us'],
    ['Christmas on a Saturday', '2027-12-25', 'us'],
    ['the Immaculate Conception on Monday the 8th', '2025-12-08', 'us'],
    ['Ascension Thursday', '2026-05-14', 'us-ascension-thursday'],
    ['Joseph in the general calendar', '2026-03-19', 'general'],
    ['the Assumption on a Saturday in the general calendar', '2026-08-15', 'general'],
  ])('%s binds', (_name, date, region) => {
    expect(dayOn(date, region).obligation).toBe(true);
  });

  test.each([
    ['Joseph', '2026-03-19'],
    ['Peter and Paul', '2027-06-29'],
    ['January 1 on a Monday', '2024-01-01'],
    ['the Assumption on a Saturday', '2026-08-15'],
    ['All Saints on a Monday', '2027-11-01'],
    ['a transferred Immaculate Conception', '2030-12-09'],
    ['Ash Wednesday', '2026-02-18'],
  ])('%s does not bind in the United States', (_name, date) => {
    expect(dayOn(date).obligation).toBe(false);
  });
});

test.each([
  ['Ash Wednesday is a day of fast and abstinence', '2026-02-18', true, true],
  ['Good Friday is a day of fast and abstinence', '2026-04-03', true, true],
  ['a Friday of Lent is a day of abstinence', '2026-02-20', false, true],
  ['a solemnity lifts the abstinence of a Lenten Friday', '2027-03-19', false, false],
  ['a Friday outside Lent is not marked', '2026-07-10', false, false],
])('%s', (_rule, date, fast, abstinence) => {
  expect(dayOn(date)).toMatchObject({ fast, abstinence });
});

test.each([
  ['2027-01-17', 'en', 'Second Sunday in Ordinary Time'],
  ['2026-08-26', 'en', 'Wednesday of the Twenty-First Week in Ordinary Time'],
  ['2026-09-13', 'es', 'XXIV Domingo del Tiempo Ordinario'],
  ['2026-04-02', 'es', 'Jueves Santo de la Cena del Señor'],
  ['2027-01-04', 'es', 'Santa Isabel Ana Seton, religiosa'],
])('%s in %s is titled "%s"', (date, language, title) => {
  expect(calendarDay(date, 'us', language).celebrations[0].title).toBe(title);
});
