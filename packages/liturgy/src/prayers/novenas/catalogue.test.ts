import { expect, test } from 'vitest';
import { calendarDay } from '../../calendar';
import { addDays } from '../../dates';
import { bundledArtworkIds, isTraditionalPrayer } from '../traditional-prayers';
import { customaryStartOf, findNovena, novenas } from './catalogue';

test.each(novenas)('$id has nine days in each language', ({ en, es }) => {
  expect([en.days.length, es.days.length]).toEqual([9, 9]);
});

test('every prayer of a novena is in the book', () => {
  const prayerIds = novenas.flatMap((novena) => novena.prayerIds);

  expect(prayerIds.filter((id) => !isTraditionalPrayer(id))).toEqual([]);
});

test('a prayer that leads to a novena is said in it', () => {
  const lacking = novenas.filter(
    ({ id, prayerIds }) => isTraditionalPrayer(id) && !prayerIds.includes(id),
  );

  expect(lacking.map(({ id }) => id)).toEqual([]);
});

test('every painting of a novena is one that the phone keeps', () => {
  expect(novenas.filter(({ artworkId }) => !bundledArtworkIds.has(artworkId))).toEqual([]);
});

test.each([
  ['holy-spirit', /Pentecost/],
  ['divine-mercy', /Divine Mercy/],
  ['sacred-heart', /Sacred Heart/],
  ['christmas-novena', /Nativity/],
  ['for-the-faithful-departed', /Faithful Departed/],
  ['immaculate-conception', /Immaculate Conception/],
  ['our-lady-of-guadalupe', /Guadalupe/],
  ['saint-joseph', /Joseph/],
  ['saint-jude', /Jude/],
  ['saint-therese', /Child Jesus/],
])('%s customarily ends on the eve of its feast', (id, feast) => {
  const start = customaryStartOf(findNovena(id), '2026-01-07');

  expect(calendarDay(addDays(start, 9), 'us', 'en').celebrations[0].title).toMatch(feast);
});

test.each([
  ['2027-12-11', '2027-12-03'],
  ['2027-12-12', '2028-12-03'],
])('on %s the customary start for Guadalupe is %s', (today, start) => {
  expect(customaryStartOf(findNovena('our-lady-of-guadalupe'), today)).toBe(start);
});
